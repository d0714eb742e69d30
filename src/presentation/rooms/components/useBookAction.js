import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { bookRoom } from '../../../lib/bookings';
import { useAction } from '../../../lib/core/useAction';

/**
 * Books an order, then leads to My bookings. `sent` is an order that has or may have gone through:
 * its slots can show as taken because of it, so it stays on offer and `run` sends it again as it was.
 */
export const useBookAction = (roomId, beforeLeaving) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [booked, setBooked] = useState(false);

  const action = useAction(bookRoom, {
    key: `booking:${roomId}`,
    label: t('rooms.booking.title'),
    done: (bookings) => {
      const [{ room, date }] = bookings;
      const count = bookings.length;
      return [
        t('rooms.booked', { count }),
        t('rooms.bookedDetail', { count, room: room.name, date }),
      ];
    },
    onSuccess: () => {
      setBooked(true);
      beforeLeaving?.();
      navigation.popTo('Tabs', { screen: 'Bookings', params: { period: 'upcoming' } });
    },
  });

  const sent = booked || action.pending ? action.input : undefined;
  // The screen stays under the thumb while it slides away, so a success keeps the button busy.
  return {
    ...action,
    sent,
    busy: action.busy || booked,
    run: (order) => action.run(sent ?? order),
  };
};
