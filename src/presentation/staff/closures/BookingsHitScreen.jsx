import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Notice from '../../../components/feedback/Notice';
import BottomBar from '../../../components/layout/BottomBar';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import ReasonSheet from '../../../components/modals/ReasonSheet';
import { useOnline } from '../../../lib/core/connection';
import { cancelBookingsHit, useBookingsHit } from '../../../lib/staffClosures';
import { toggled } from '../../../utils/toggled';
import BookingHitCard from './components/BookingHitCard';

/** The bookings that stand on closed days, all ticked for cancelling until staff spare some. */
const BookingsHitScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const closureId = route.params?.closureId;
  const hits = useBookingsHit(closureId);
  const online = useOnline();
  const [spared, setSpared] = useState([]);
  // Fixed when the sheet opens: a refresh behind it must not add a booking that nobody saw.
  const [cancelling, setCancelling] = useState(null);

  const { items = [], total, reason } = hits.data ?? {};
  const ticked = items.map(({ id }) => id).filter((id) => !spared.includes(id));

  return (
    <Screen
      title={t('staffRooms.hits.title')}
      subtitle={reason}
      footer={
        items.length > 0 && (
          <BottomBar>
            <Button
              variant="danger"
              label={t('staffRooms.hits.cancel', { count: ticked.length })}
              disabled={ticked.length === 0 || !online}
              onPress={() => setCancelling(ticked)}
            />
          </BottomBar>
        )
      }
    >
      <QueryList
        query={hits}
        extraData={spared}
        header={
          items.length > 0 && (
            <Notice
              tone="warning"
              title={t('staffRooms.closures.standing', { count: total })}
              text={
                total > items.length
                  ? t('staffRooms.hits.firstOnly', { shown: items.length })
                  : t('staffRooms.hits.text')
              }
            />
          )
        }
        renderItem={(booking) => (
          <BookingHitCard
            booking={booking}
            ticked={ticked.includes(booking.id)}
            onToggle={() => setSpared(toggled(spared, booking.id))}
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
      {cancelling && (
        <ReasonSheet
          title={t('staffRooms.hits.cancel', { count: cancelling.length })}
          consequence={t('staffRooms.hits.consequence')}
          confirmLabel={t('staffRooms.hits.confirm')}
          initialReason={reason ?? ''}
          draftKey={`bookings-hit:${closureId ?? 'all'}`}
          perform={(typed, write) => cancelBookingsHit(cancelling, typed, write)}
          done={({ cancelled }) => t('staffRooms.hits.cancelled', { count: cancelled })}
          onClose={() => setCancelling(null)}
        />
      )}
    </Screen>
  );
};

export default BookingsHitScreen;
