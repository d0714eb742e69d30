import fc from 'fast-check';

import { sql } from '../../lib/database.js';

// The chance that a room is used on a day is the product of these three.
const BY_ROOM = { mafate: 0.95, vanille: 0.8, lagon: 0.6, varangue: 0.4, fournaise: 0.22 };
const FROM_SUNDAY = [0.1, 0.7, 1, 0.8, 1, 0.75, 0.35];
const FROM_JANUARY = [0.6, 0.65, 0.8, 0.85, 0.75, 0.95, 0.7, 0.6, 1, 1.05, 1.1, 0.8];
const SLOTS = ['AM', 'DAY', 'PM', 'DAY', 'DAY'];
const DAY_MS = 86_400_000;

/** Books and invoices the seven days before the server's today, around what is already booked. */
export const fillPastWeek = (rooms, regulars, daysAgo) => {
  const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed: daysAgo, numRuns: 35 });
  const wanted = [7, 6, 5, 4, 3, 2, 1].flatMap((back) => {
    const day = new Date(Date.now() - (daysAgo + back) * DAY_MS);
    const demand = FROM_SUNDAY[day.getDay()] * FROM_JANUARY[day.getMonth()];
    return Object.entries(BY_ROOM).flatMap(([room, share]) => {
      const roll = rolls.pop();
      if (roll >= 10_000 * share * demand) return [];
      const [slot, client] = [SLOTS, regulars].map((items) => items[roll % items.length]);
      return { back, slot, room_id: rooms[room].id, user_id: client.id };
    });
  });
  return sql(
    `insert into bookings (room_id, user_id, date, slot, price_cents, invoice_id)
     select room_id, user_id, day, slot, cents, (private.issue_invoice(user_id, 'room', jsonb_build_array(
       jsonb_build_object('label', private.booking_label(name, day, slot), 'qty', 1, 'unitCents', cents)),
       private.today(), day)).id
     from json_to_recordset($1) wanted (back int, slot slot, room_id uuid, user_id uuid) join rooms on id = room_id,
       lateral (select private.today() - back as day,
         case slot when 'DAY' then price_day_cents else price_half_day_cents end as cents) terms
     where not private.is_taken(room_id, day, slot) and not private.is_closed(room_id, day, slot)`,
    [JSON.stringify(wanted)],
  );
};
