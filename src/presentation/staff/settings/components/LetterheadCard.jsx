import { useTranslation } from 'react-i18next';

import Card from '../../../../components/cards/Card';
import Notice from '../../../../components/feedback/Notice';
import Divider from '../../../../components/layout/Divider';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import IconBadge from '../../../../components/pills/IconBadge';
import IconText from '../../../../components/text/IconText';
import Text from '../../../../components/text/Text';
import { formatRegistration } from '../../../../utils/identifiers';

/** The seller as invoices will name it, or why nothing can be sold yet. */
const LetterheadCard = ({ centre }) => {
  const { t } = useTranslation();
  if (!centre.has_seller_identity) {
    return (
      <Notice
        tone="warning"
        title={t('centre.settings.start.title')}
        text={t('centre.settings.start.text')}
      />
    );
  }
  return (
    <Card>
      <Row>
        <IconBadge solid icon="business" />
        <Text variant="section" fill>
          {centre.name}
        </Text>
      </Row>
      <Divider />
      <Stack gap="sm">
        <IconText icon="location-outline">{centre.address}</IconText>
        <IconText icon="ribbon-outline">{`${t('centre.settings.fields.siret')} ${formatRegistration(centre.siret)}`}</IconText>
      </Stack>
    </Card>
  );
};

export default LetterheadCard;
