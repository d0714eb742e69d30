import { randomUUID } from 'node:crypto';

import { setClock } from '../../dev/lib/database.js';

/** Stops the clock on Monday 5 March 2040, at 10:00 on Réunion. */
export const startOnMonday = () => setClock('2040-03-05T06:00:00Z');

export const roomArgs = (args) => ({
  p_name: 'Salle Mafate',
  p_capacity: 8,
  p_price_half_day_cents: 6000,
  p_price_day_cents: 10000,
  p_active: true,
  p_request_id: randomUUID(),
  ...args,
});

/** Closes every room for one day, unless `args` say otherwise. */
export const closureArgs = (date, args) => ({
  p_start_date: date,
  p_end_date: date,
  p_reason: 'Cyclone alert',
  p_request_id: randomUUID(),
  ...args,
});

export const staffBookingArgs = (client, room, date, args) => ({
  p_user_id: client.id,
  p_room_id: room.id,
  p_date: date,
  p_slot: 'AM',
  p_request_id: randomUUID(),
  ...args,
});
