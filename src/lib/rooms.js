import { REFRESH_EVERY } from '../constants/limits';
import { TERMS } from '../constants/terms';
import { rpc } from './core/calls';
import { useRpc } from './core/queries';
import { patchReply } from './core/replies';

export const HALVES = ['AM', 'PM'];
export const SLOTS = [...HALVES, 'DAY'];

export const slotPrice = (room, slot) => (slot === 'DAY' ? room.day_price : room.half_day_price);

export const useRooms = ({ date, slot, people, equipment }) =>
  useRpc('list_rooms', { p_date: date, p_slot: slot, p_people: people, p_equipment: equipment });

/** The whole booking window, so that turning a page or ticking a later week waits for nothing. */
export const useRoomCalendar = (roomId) =>
  useRpc(
    'room_availability',
    { p_room_id: roomId, p_days: TERMS.windowDays },
    { refetchInterval: REFRESH_EVERY.calendar, refetchOnMount: 'always' },
  );

export const useAlternatives = ({ roomId, date, slot, people }) =>
  useRpc('room_alternatives', { p_room_id: roomId, p_date: date, p_slot: slot, p_people: people });

export const setWatching = async ({ roomId, date, slot, isWatched }, write) => {
  await rpc(isWatched ? 'watch_slot' : 'unwatch_slot', {
    p_room_id: roomId,
    p_date: date,
    p_slot: slot,
  });
  const withWatch = ({ watched = [], ...day }) => ({
    ...day,
    watched: SLOTS.filter((each) => (each === slot ? isWatched : watched.includes(each))),
  });
  patchReply(write.cache, ['room_availability', { p_room_id: roomId }], (calendar) => ({
    ...calendar,
    days: calendar.days.map((day) => (day.date === date ? withWatch(day) : day)),
  }));
};
