import { keepPreviousData } from '@tanstack/react-query';

import { REFRESH_EVERY } from '../constants/limits';
import { useRpc } from './core/queries';

export const SLOTS = ['AM', 'PM', 'DAY'];

export const slotPrice = (room, slot) => (slot === 'DAY' ? room.day_price : room.half_day_price);

export const useRooms = ({ date, slot, people }) =>
  useRpc('list_rooms', { p_date: date, p_slot: slot, p_people: people });

/** The 30 days that hold `date`, or the first 30. */
export const useRoomAvailability = (roomId, date) =>
  useRpc(
    'room_availability',
    { p_room_id: roomId, p_containing: date },
    { refetchInterval: REFRESH_EVERY.calendar, placeholderData: keepPreviousData },
  );

export const useAlternatives = ({ roomId, date, slot, people }) =>
  useRpc('room_alternatives', { p_room_id: roomId, p_date: date, p_slot: slot, p_people: people });

export const useWeeklyPreview = ({ roomId, date, slot }) =>
  useRpc('weekly_preview', { p_room_id: roomId, p_date: date, p_slot: slot });
