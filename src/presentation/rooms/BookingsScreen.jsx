import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/buttons/IconButton';
import SegmentedTabs from '../../components/inputs/SegmentedTabs';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import { useBookings } from '../../lib/bookings';
import BookingCard from './components/BookingCard';
import CancelBookingDialog from './components/CancelBookingDialog';

const PERIODS = ['upcoming', 'past'];

const BookingsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const period = PERIODS.find((name) => name === route.params?.period) ?? PERIODS[0];
  const bookings = useBookings(period);
  const [cancelling, setCancelling] = useState(null);
  const add = {
    icon: 'add',
    label: t('rooms.bookings.add'),
    onPress: () => navigation.navigate('Rooms'),
  };

  return (
    <Screen
      title={t('rooms.bookings.title')}
      action={<IconButton variant="primary" {...add} />}
      toolbar={
        <SegmentedTabs
          options={PERIODS.map((value) => ({ value, label: t(`rooms.bookings.${value}.tab`) }))}
          value={period}
          onChange={(value) => navigation.setParams({ period: value })}
        />
      }
    >
      <QueryList
        key={period}
        query={bookings}
        renderItem={(booking) => (
          <BookingCard
            booking={booking}
            onOpen={() => navigation.navigate('Booking', { bookingId: booking.id })}
            onCancel={() => setCancelling(booking)}
          />
        )}
        empty={{
          icon: 'calendar-outline',
          title: t(`rooms.bookings.${period}.emptyTitle`),
          text: t(`rooms.bookings.${period}.emptyText`),
          action: add,
        }}
      />
      {cancelling && (
        <CancelBookingDialog booking={cancelling} onClose={() => setCancelling(null)} />
      )}
    </Screen>
  );
};

export default BookingsScreen;
