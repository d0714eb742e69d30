import { rpc, rpcOnce } from './core/calls';
import { useRpc } from './core/queries';
import { patchReply } from './core/replies';

export const useClosures = () => useRpc('staff_closures');

/** The bookings left standing in one closure, on some closed weekdays, or else on any closed day. */
export const useBookingsHit = (closureId, weekdays) =>
  useRpc('staff_bookings_hit', { p_closure_id: closureId, p_weekdays: weekdays });

export const addClosure = ({ roomId, startDate, endDate, slot, reason }, write) =>
  rpcOnce(write, 'add_closure', {
    p_room_id: roomId,
    p_start_date: startDate,
    p_end_date: endDate ?? startDate,
    p_slot: slot,
    p_reason: reason,
  });

/** Closes every room on `days`, each `{ date, reason }`. */
export const closeDays = (days, write) => rpcOnce(write, 'close_days', { p_days: days });

export const deleteClosure = (id) => rpc('delete_closure', { p_closure_id: id });

export const setOpenWeekdays = async ({ weekdays }, write) => {
  const saved = await rpc('set_open_weekdays', {
    p_weekdays: weekdays,
    p_seen: write.was.open_weekdays,
  });
  patchReply(write.cache, ['staff_closures'], (reply) => ({
    ...reply,
    open_weekdays: saved.open_weekdays,
  }));
  return saved;
};

export const honourBookings = (ids) => rpc('honour_bookings', { p_booking_ids: ids });

export const cancelBookingsHit = ({ ticked, spared }, reason, write) =>
  rpcOnce(write, 'cancel_bookings_hit', {
    p_booking_ids: ticked,
    p_honoured_ids: spared,
    p_reason: reason,
  });
