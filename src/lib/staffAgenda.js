import { keepPreviousData } from '@tanstack/react-query';

import { REFRESH_EVERY } from '../constants/limits';
import { rpcOnce } from './core/calls';
import { useRpc } from './core/queries';

/** A day's board. While another day loads, `week` stays but the last board never stands in for it. */
export const useAgenda = (date) => {
  const query = useRpc(
    'staff_agenda',
    { p_date: date },
    {
      enabled: Boolean(date),
      placeholderData: keepPreviousData,
      refetchInterval: REFRESH_EVERY.calendar,
    },
  );
  return {
    ...query,
    data: query.isPlaceholderData ? undefined : query.data,
    week: query.data?.week,
  };
};

export const bookForClient = ({ client, room, date, slot, price }, write) =>
  rpcOnce(write, 'book_for_client', {
    p_user_id: client.id,
    p_room_id: room.id,
    p_date: date,
    p_slot: slot,
    p_price_cents: price.ht_cents,
  });
