import { rpc, rpcOnce } from './core/calls';
import { useRpc } from './core/queries';

export const useClosures = () => useRpc('staff_closures');

/** The bookings left standing in one closure, or on any closed day when there is no id. */
export const useBookingsHit = (closureId) =>
  useRpc('staff_bookings_hit', { p_closure_id: closureId });

export const addClosure = ({ roomId, startDate, endDate, reason }, write) =>
  rpcOnce(write, 'add_closure', {
    p_room_id: roomId,
    p_start_date: startDate,
    p_end_date: endDate ?? startDate,
    p_reason: reason,
  });

export const deleteClosure = (id) => rpc('delete_closure', { p_closure_id: id });

export const setOpenWeekdays = ({ weekdays }) => rpc('set_open_weekdays', { p_weekdays: weekdays });

export const cancelBookingsHit = (bookingIds, reason, write) =>
  rpcOnce(write, 'cancel_bookings_hit', { p_booking_ids: bookingIds, p_reason: reason });
