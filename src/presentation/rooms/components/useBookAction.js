import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../../components/feedback/toast';
import { bookRoom } from '../../../lib/bookings';
import { isRefusal } from '../../../lib/core/errors';
import { useAction } from '../../../lib/core/useAction';

/**
 * Books an order, then leads to My bookings. `sent` is an order that has or may have gone through:
 * its slots can show as taken because of it, so it stays on offer and `run` sends it again as it was.
 */
export const useBookAction = (beforeLeaving) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [booked, setBooked] = useState(false);

  const action = useAction(bookRoom, {
    onSuccess: (bookings) => {
      setBooked(true);
      beforeLeaving?.();
      const [{ room, date }] = bookings;
      const count = bookings.length;
      showSuccess(
        t('rooms.booked', { count }),
        t('rooms.bookedDetail', { count, room: room.name, date }),
      );
      navigation.popTo('Tabs', { screen: 'Bookings', params: { period: 'upcoming' } });
    },
  });

  const isUnanswered = action.busy || (action.error && !isRefusal(action.error));
  const sent = booked || isUnanswered ? action.input : undefined;
  // The screen stays under the thumb while it slides away, so a success keeps the button busy.
  return {
    ...action,
    sent,
    busy: action.busy || booked,
    run: (order) => action.run(sent ?? order),
  };
};
