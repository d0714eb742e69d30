import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SLOT_HOURS } from '../../../constants/terms';
import { capitalize, formatDate } from '../../../utils/format';
import { daysBetween } from '../../../utils/time';
import RoomBanner from './RoomBanner';

/** The next booking or, with none ahead, an invitation to make one. */
const NextBooking = ({ home: { next_booking: booking, featured_room: room, today } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!booking) {
    return (
      room && (
        <RoomBanner
          room={room}
          tag={t('home.invitation.tag')}
          title={t('home.invitation.title')}
          detail={t('home.invitation.detail', { amount: room.from_cents })}
          onPress={() => navigation.navigate('Rooms')}
        />
      )
    );
  }
  const nearDays = [t('home.today'), t('home.tomorrow')];
  const day =
    nearDays[daysBetween(today, booking.date)] ?? capitalize(formatDate(booking.date, 'longDay'));
  return (
    <RoomBanner
      room={booking.room}
      tag={t('home.nextBooking')}
      title={booking.room.name}
      detail={`${day} · ${SLOT_HOURS[booking.slot]}`}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
    />
  );
};

export default NextBooking;
