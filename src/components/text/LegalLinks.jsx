import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { size, space } from '../../constants/theme';
import Touchable from '../buttons/Touchable';
import Row from '../layout/Row';
import Text from './Text';

const PAGES = ['terms_url', 'privacy_url'];

/** Links to the centre's terms and privacy policy. One that the centre has not set is left out. */
const LegalLinks = ({ centre }) => {
  const { t } = useTranslation();
  const pages = PAGES.filter((page) => centre?.[page]);
  return (
    pages.length > 0 && (
      <Row wrap gap="xxs" justify="center">
        {pages.map((page) => (
          <Touchable
            key={page}
            role="link"
            onPress={() => Linking.openURL(centre[page])}
            style={styles.link}
          >
            <Text variant="caption" color="primary">
              {t(`account.legal.${page}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    )
  );
};

const styles = StyleSheet.create({
  link: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.sm },
});

export default LegalLinks;
