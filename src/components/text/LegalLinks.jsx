import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import Button from '../buttons/Button';
import Row from '../layout/Row';

const PAGES = ['terms_url', 'privacy_url'];

/** Links to the centre's terms and privacy policy. One that the centre has not set is left out. */
const LegalLinks = ({ centre }) => {
  const { t } = useTranslation();
  const pages = PAGES.filter((page) => centre?.[page]);
  return (
    pages.length > 0 && (
      <Row wrap gap="xxs" justify="center">
        {pages.map((page) => (
          <Button
            key={page}
            role="link"
            variant="link"
            label={t(`account.legal.${page}`)}
            onPress={() => Linking.openURL(centre[page])}
          />
        ))}
      </Row>
    )
  );
};

export default LegalLinks;
