import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Logo from '../../../components/brand/Logo';
import IconButton from '../../../components/buttons/IconButton';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';

/** The roof of each screen that follows sign-in. */
const StepTitle = ({ title }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack style={styles.step}>
      <Row justify="space-between">
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        <Logo />
      </Row>
      <Text variant="title" color="inverse" role="heading">
        {title}
      </Text>
    </Stack>
  );
};

const styles = StyleSheet.create({ step: { paddingHorizontal: space.xs } });

export default StepTitle;
