import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import Card from '../../../components/cards/Card';
import Row from '../../../components/layout/Row';
import IconBadge from '../../../components/pills/IconBadge';
import Text from '../../../components/text/Text';

/** One part of a file. `onEdit` adds the button that reopens its step. */
const FactsCard = ({ icon, title, onEdit, children }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <IconBadge icon={icon} tone="lagoon" size="sm" />
        <Text variant="cardTitle" role="heading" fill>
          {title}
        </Text>
        {Boolean(onEdit) && (
          <IconButton
            variant="secondary"
            icon="create-outline"
            label={t('domiciliation.review.edit', { part: title })}
            onPress={onEdit}
          />
        )}
      </Row>
      {children}
    </Card>
  );
};

export default FactsCard;
