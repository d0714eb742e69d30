import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import IconText from '../../../components/text/IconText';
import Text from '../../../components/text/Text';
import { useViewer } from '../../../lib/home';
import { capitalize, formatDate } from '../../../utils/format';
import { describeExtras, slotWithHours } from '../../shared/rooms/slotWords';
import BookingPill, { standingOf } from './BookingPill';
import CalendarButton from './CalendarButton';
import CoverCard from './CoverCard';

const BookingTicket = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const centre = useViewer().data?.centre;
  const { id, room, date, slot, note } = booking;
  const extras = describeExtras(booking);
  const change = booking.can_change && (
    <Button
      small
      fill
      icon="swap-horizontal"
      label={t('rooms.change.open')}
      onPress={() => navigation.navigate('BookingChange', { bookingId: id })}
    />
  );

  return (
    <CoverCard room={room}>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="heading" role="heading">
          {room.name}
        </Text>
        <BookingPill booking={booking} />
      </Row>
      <Stack gap="sm">
        <IconText icon="calendar-outline" variant="strong" color="text">
          {capitalize(formatDate(date, 'longDate'))}
        </IconText>
        <IconText icon="time-outline" variant="body">
          {slotWithHours(slot)}
        </IconText>
        {Boolean(extras) && (
          <IconText
            icon={booking.extras.length > 0 ? 'cafe-outline' : 'people-outline'}
            variant="body"
          >
            {extras}
          </IconText>
        )}
        {Boolean(note) && (
          <IconText icon="create-outline" variant="body" selectable>
            {note}
          </IconText>
        )}
        {booking.is_own && Boolean(centre?.address) && (
          <IconText icon="location-outline" variant="body" selectable>
            {centre.address}
          </IconText>
        )}
      </Stack>
      {booking.is_own && standingOf(booking) === 'confirmed' ? (
        <CalendarButton bookings={[booking]}>{change}</CalendarButton>
      ) : (
        change
      )}
    </CoverCard>
  );
};

export default BookingTicket;
