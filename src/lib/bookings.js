import { invoke, rpc, rpcOnce } from './core/calls';
import { usePagedRpc, useRpc } from './core/queries';

export const useBookings = (period) => usePagedRpc('my_bookings', { p_period: period });

export const useBooking = (id) => useRpc('booking_detail', { p_booking_id: id });

/** Books all of `dates` or none. `price` is the one that the client saw for a date. */
export const bookRoom = async ({ roomId, dates, slot, price }, write) => {
  const args = { p_room_id: roomId, p_slot: slot, p_price_cents: price.ht_cents };
  return dates.length === 1
    ? [await rpcOnce(write, 'book_room', { ...args, p_date: dates[0] })]
    : rpcOnce(write, 'book_room_dates', { ...args, p_dates: dates });
};

/** Only staff give a reason. */
export const cancelBooking = (bookingId, reason, write) => {
  write.lookUpWith(async () => {
    const booking = await rpc('booking_detail', { p_booking_id: bookingId });
    return booking.status === 'cancelled' && booking;
  });
  return invoke('cancellations', { action: 'cancel-booking', bookingId, reason });
};
