import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import IconButton from '../../../../components/buttons/IconButton';
import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import StatusPill from '../../../../components/pills/StatusPill';
import Tag from '../../../../components/pills/Tag';
import Text from '../../../../components/text/Text';
import { describeDates } from './closureWords';

const ClosureCard = ({ closure, onReview, onReopen }) => {
  const { t } = useTranslation();
  const tone = closure.room_name ? 'primary' : 'accent';
  return (
    <Card stripe={tone}>
      <Row align="flex-start">
        <Stack gap="xxs" fill>
          <Text variant="cardTitle">{describeDates(t, closure)}</Text>
          <Text color="secondary">{closure.reason}</Text>
        </Stack>
        <IconButton
          variant="secondary"
          icon="lock-open-outline"
          label={t('centre.closures.reopenNamed', { reason: closure.reason })}
          onPress={onReopen}
        />
      </Row>
      <Row wrap gap="sm">
        <Tag
          tone={tone}
          icon={closure.room_name ? 'easel-outline' : 'business-outline'}
          label={closure.room_name ?? t('centre.closures.allRooms')}
        />
        {closure.has_begun && <StatusPill tone="warning" label={t('centre.closures.underWay')} />}
      </Row>
      {closure.bookings_hit > 0 && (
        <Button
          small
          variant="danger"
          label={t('centre.closures.hit', { count: closure.bookings_hit })}
          onPress={onReview}
        />
      )}
    </Card>
  );
};

export default ClosureCard;
