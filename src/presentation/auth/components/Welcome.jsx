import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import Logo from '../../../components/brand/Logo';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';

const TALL_PHONE = 720;

/** The brand above the sign-in form: a full sign on a tall phone, one line on a short one. */
const Welcome = () => {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= TALL_PHONE;
  const Layout = isTall ? Stack : Row;
  const align = isTall ? 'center' : 'left';
  return (
    <Layout align="center" style={isTall && styles.tall}>
      <Logo size={isTall ? 'xl' : 'lg'} />
      <Stack gap={isTall ? 'xs' : 'xxs'} fill={!isTall}>
        <Text variant={isTall ? 'hero' : 'heading'} color="inverse" align={align} role="heading">
          {t('common.appName')}
        </Text>
        <Text variant={isTall ? 'body' : 'caption'} color="inverse" align={align}>
          {t('auth.tagline')}
        </Text>
      </Stack>
    </Layout>
  );
};

const styles = StyleSheet.create({ tall: { paddingVertical: space.xl } });

export default Welcome;
