import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/buttons/IconButton';
import SegmentedTabs from '../../components/inputs/SegmentedTabs';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import { useBookings } from '../../lib/bookings';
import BookingCard from './components/BookingCard';
import CancelBookingDialog from './components/CancelBookingDialog';
import CancelledFold from './components/CancelledFold';
import SeriesCard from './components/SeriesCard';
import Watches from './components/Watches';
import { useScrollToBooked } from './components/useScrollToBooked';

const PERIODS = ['upcoming', 'past'];
const FOLD = { id: 'fold' };

const byStart = (a, b) => Date.parse(a.starts_at) - Date.parse(b.starts_at);

/** Cancelled bookings fold away, but one cancelled from this list stays where it was. */
const arrange = ({ items = [], cancelled = [] } = {}, touchedIds) => {
  const kept = cancelled.filter(({ id }) => touchedIds.includes(id));
  return {
    listed: kept.length > 0 ? [...items, ...kept].sort(byStart) : items,
    folded: cancelled.filter((booking) => !kept.includes(booking)),
  };
};

const BookingsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const period = PERIODS.find((name) => name === route.params?.period) ?? PERIODS[0];
  const bookedId = route.params?.booked;
  const bookings = useBookings(period);
  const [cancelling, setCancelling] = useState(null);
  const [touchedIds, setTouchedIds] = useState([]);
  const [isUnfolded, setUnfolded] = useState(false);
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setTouchedIds([]);
        navigation.setParams({ booked: undefined });
      }),
    [navigation],
  );

  const { listed, folded } = arrange(bookings.data, touchedIds);
  const fold = folded.length > 0 && !bookings.hasNextPage && (
    <CancelledFold
      count={folded.length}
      isOpen={isUnfolded}
      onToggle={() => setUnfolded(!isUnfolded)}
    />
  );
  const hasFoldRow = fold && (listed.length > 0 || isUnfolded);
  const items = hasFoldRow ? [...listed, FOLD, ...(isUnfolded ? folded : [])] : listed;
  const scrolling = useScrollToBooked(bookings, items, bookedId);

  const renderItem = (booking) => {
    if (booking === FOLD) return fold;
    if (booking.series) return <SeriesCard booking={booking} isNew={booking.id === bookedId} />;
    const cancel = () => {
      setTouchedIds([...touchedIds, booking.id]);
      setCancelling(booking);
    };
    return <BookingCard booking={booking} isNew={booking.id === bookedId} onCancel={cancel} />;
  };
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
          onChange={(value) => navigation.setParams({ period: value, booked: undefined })}
        />
      }
    >
      <QueryList
        key={period}
        {...scrolling}
        query={{ ...bookings, data: bookings.data && { items } }}
        header={bookings.data?.watches?.length > 0 && <Watches watches={bookings.data.watches} />}
        renderItem={renderItem}
        empty={{
          icon: 'calendar-outline',
          title: t(`rooms.bookings.${period}.emptyTitle`),
          text: t(`rooms.bookings.${period}.emptyText`),
          action: add,
          children: fold,
        }}
      />
      {cancelling && (
        <CancelBookingDialog booking={cancelling} onClose={() => setCancelling(null)} />
      )}
    </Screen>
  );
};

export default BookingsScreen;
