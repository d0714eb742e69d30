import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import { useBookingCalendar } from '../../lib/bookings';
import { dayAndSlot, dotted } from '../shared/rooms/slotWords';
import CalendarView from './order/CalendarView';
import ChangeOrder from './order/ChangeOrder';

const BookingChangeScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const [roomId, setRoomId] = useState();
  const query = useBookingCalendar(bookingId, roomId);
  const booking = query.data?.booking;
  const leave = () => navigation.popTo('Booking', { bookingId });

  return (
    <Screen
      title={t('rooms.change.title')}
      subtitle={booking && dotted(dayAndSlot(booking), booking.room.name)}
    >
      <CalendarView
        query={query}
        refused={{
          title: t('rooms.change.unavailable'),
          action: { label: t('rooms.change.back'), onPress: leave },
        }}
      >
        <ChangeOrder query={query} roomId={roomId} onRoom={setRoomId} onDone={leave} />
      </CalendarView>
    </Screen>
  );
};

export default BookingChangeScreen;
