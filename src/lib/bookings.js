import { keepPreviousData } from '@tanstack/react-query';

import { REFRESH_EVERY } from '../constants/limits';
import { invoke, rpc, rpcOnce } from './core/calls';
import { usePagedRpc, useRpc } from './core/queries';
import { patchReply } from './core/replies';

export const useBookings = (period) =>
  usePagedRpc('my_bookings', { p_period: period, p_folded: true });

export const useBooking = (id) => useRpc('booking_detail', { p_booking_id: id });

export const useSeries = (id) => useRpc('booking_series', { p_series_id: id });

/** The calendar of `roomId`, or of the booking's own room, as if the booking were not in it. */
export const useBookingCalendar = (id, roomId) =>
  useRpc(
    'booking_availability',
    { p_booking_id: id, p_room_id: roomId },
    { refetchInterval: REFRESH_EVERY.calendar, placeholderData: keepPreviousData },
  );

/** `price` is the one that the person saw for a date. */
export const orderArgs = ({ roomId, slot, price, options }) => ({
  p_room_id: roomId,
  p_slot: slot,
  p_price_cents: price.ht_cents,
  p_vat_rate_bp: price.vat_rate_bp,
  p_options: options,
});

/** Books all of the order's dates or none. */
export const bookRoom = async ({ dates, ...order }, write) =>
  dates.length === 1
    ? [await rpcOnce(write, 'book_room', { ...orderArgs(order), p_date: dates[0] })]
    : rpcOnce(write, 'book_room_dates', { ...orderArgs(order), p_dates: dates });

export const moveBooking = async (order, write) => {
  const booking = write.was;
  const id = { p_booking_id: booking.id };
  const moved = await rpcOnce(write, 'move_booking', {
    ...id,
    ...orderArgs(order),
    p_date: order.dates[0],
    p_revision: booking.revision,
  });
  patchReply(write.cache, ['booking_detail', id], () => moved);
  return moved;
};

/** Cancels all of them or none. Only staff give a reason. */
export const cancelBookings = (bookings, reason, write) => {
  const ids = bookings.map(({ id }) => id);
  write.lookUpWith(async () => {
    const booking = await rpc('booking_detail', { p_booking_id: ids[0] });
    return booking.status === 'cancelled' && booking;
  });
  return invoke(
    'cancellations',
    ids.length === 1
      ? { action: 'cancel-booking', bookingId: ids[0], reason }
      : { action: 'cancel-bookings', bookingIds: ids, reason },
  );
};
