import { randomUUID } from 'node:crypto';

import { insert } from '../../dev/lib/database.js';

/** Coffee at 4.50 a person, offered in `rooms`, unless `fields` say otherwise. */
export const createExtra = (rooms, fields) =>
  insert('extras', {
    name: 'Coffee break',
    price_cents: 450,
    per_person: true,
    room_ids: rooms.map(({ id }) => id),
    ...fields,
  });

export const bookDates = (person, room, dates, args) =>
  person.rpcOnce('book_room_dates', { p_room_id: room.id, p_dates: dates, p_slot: 'AM', ...args });

/** Leaves the booking where it is, unless `args` say otherwise. */
export const moveArgs = (booking, args) => ({
  p_booking_id: booking.id,
  p_room_id: booking.room.id,
  p_date: booking.date,
  p_slot: booking.slot,
  p_request_id: randomUUID(),
  ...args,
});

export const move = (person, booking, args) => person.rpc('move_booking', moveArgs(booking, args));

export const cancel = (person, { id }, reason) =>
  person.rpc('cancel_booking', { p_booking_id: id, p_reason: reason });

export const slotArgs = (room, date, slot = 'AM') => ({
  p_room_id: room.id,
  p_date: date,
  p_slot: slot,
});
