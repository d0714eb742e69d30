import { keepPreviousData } from '@tanstack/react-query';

import { REFRESH_EVERY } from '../constants/limits';
import { orderArgs } from './bookings';
import { rpcOnce } from './core/calls';
import { useRpc } from './core/queries';

/** A day's board, or its week's. While another loads, `week` stays but no board stands in for it. */
export const useAgenda = (date, wholeWeek) => {
  const query = useRpc(
    'staff_agenda',
    { p_date: date, p_whole_week: wholeWeek },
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

export const bookForClient = ({ client, dates: [date, ...moreDates], ...order }, write) =>
  rpcOnce(write, 'book_for_client', {
    ...orderArgs(order),
    p_user_id: client.id,
    p_date: date,
    p_more_dates: moreDates,
  });
