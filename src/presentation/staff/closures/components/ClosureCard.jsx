import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import Card from '../../../../components/cards/Card';
import MenuRow from '../../../../components/cards/MenuRow';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import StatusPill from '../../../../components/pills/StatusPill';
import Tag from '../../../../components/pills/Tag';
import Text from '../../../../components/text/Text';
import { slotName } from '../../../shared/rooms/slotWords';
import { describeDates } from './closureWords';

const ONE_ROOM = { tone: 'primary', icon: 'easel-outline' };
const ALL_ROOMS = { tone: 'neutral', icon: 'lock-closed' };

const ClosureCard = ({ closure, onReview, onReopen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const look = closure.room_name ? ONE_ROOM : ALL_ROOMS;
  return (
    <Card stripe={look.tone}>
      <Stack gap="xxs">
        <Text variant="cardTitle">{describeDates(t, closure)}</Text>
        <Text color="secondary">{closure.reason}</Text>
      </Stack>
      <Row gap="sm">
        <Row wrap fill gap="sm">
          <Tag {...look} label={closure.room_name ?? t('staffRooms.closures.allRooms')} />
          {closure.slot !== 'DAY' && <Tag icon="time-outline" label={slotName(closure.slot)} />}
          {closure.has_begun && (
            <StatusPill tone="warning" label={t('staffRooms.closures.underWay')} />
          )}
        </Row>
        <Button
          small
          variant="secondary"
          label={t('staffRooms.closures.reopen')}
          aria-label={t('staffRooms.closures.reopenNamed', { reason: closure.reason })}
          onPress={onReopen}
        />
      </Row>
      {closure.markets.map(({ id, title }) => (
        <MenuRow
          key={id}
          icon="storefront-outline"
          tone="accent"
          label={title}
          detail={t('staffRooms.closures.market')}
          onPress={() => navigation.navigate('StaffEvent', { eventId: id })}
        />
      ))}
      {closure.bookings_hit > 0 && (
        <Button
          small
          variant="danger"
          label={t('staffRooms.closures.hit', { count: closure.bookings_hit })}
          onPress={onReview}
        />
      )}
      {closure.bookings_hit === 0 && closure.bookings_honoured > 0 && (
        <Button
          small
          variant="neutral"
          label={t('staffRooms.hits.honoured', { count: closure.bookings_honoured })}
          onPress={onReview}
        />
      )}
    </Card>
  );
};

export default ClosureCard;
