import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { useBookingsHit } from '../../../lib/staffClosures';
import BookingHitCard from './components/BookingHitCard';
import DecisionBar from './components/DecisionBar';
import { weekdayName } from './components/closureWords';

/** The bookings that stand on closed days. Those ticked are cancelled, and the others honoured. */
const BookingsHitScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const closureId = route.params?.closureId;
  const weekdays = route.params?.weekdays?.split(',').map(Number);
  const hits = useBookingsHit(closureId, weekdays);
  const [ticks, setTicks] = useState({});

  const { items = [], total, reason } = hits.data ?? {};
  const waiting = items.filter((booking) => !booking.honoured);
  const isTicked = (booking) => ticks[booking.id] ?? !booking.honoured_before;
  const idsOf = (ticked) =>
    waiting.filter((booking) => isTicked(booking) === ticked).map(({ id }) => id);

  return (
    <Screen
      title={t('staffRooms.hits.title')}
      subtitle={reason ?? weekdays?.map((weekday) => weekdayName(weekday)).join(', ')}
      footer={
        <DecisionBar
          ticked={idsOf(true)}
          spared={idsOf(false)}
          scope={closureId ?? weekdays ?? 'all'}
        />
      }
    >
      <QueryList
        query={hits}
        extraData={ticks}
        header={
          total > 0 && (
            <Notice
              tone="warning"
              title={t('staffRooms.closures.standing', { count: total })}
              text={
                total > waiting.length
                  ? t('staffRooms.hits.firstOnly', { shown: waiting.length })
                  : t('staffRooms.hits.text')
              }
            />
          )
        }
        renderItem={(booking) => (
          <BookingHitCard
            booking={booking}
            ticked={isTicked(booking)}
            onToggle={(ticked) => setTicks({ ...ticks, [booking.id]: ticked })}
            onOpen={() => navigation.navigate('Booking', { bookingId: booking.id })}
          />
        )}
        empty={{
          icon: 'checkmark-done',
          tone: 'success',
          title: t('staffRooms.hits.empty.title'),
          text: t('staffRooms.hits.empty.text'),
          action: { label: t('common.done'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
};

export default BookingsHitScreen;
