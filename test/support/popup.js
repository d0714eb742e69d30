import { randomUUID } from 'node:crypto';

import { dayFromToday, insert, one, sql } from '../../dev/lib/database.js';

/** An open event 30 days ahead, with `spots` by label: A1 to C4 at 45 euros unless told otherwise. */
export const createEvent = async ({ rows = 3, cols = 4, firstIndex = 1, ...fields } = {}) => {
  const event = await insert('popup_events', {
    title: 'Makers’ market',
    start_date: await dayFromToday(30),
    end_date: await dayFromToday(31),
    apply_deadline: `${await dayFromToday(20)}T18:00:00+04:00`,
    description: 'Two days under the veranda.',
    status: 'open',
    ...fields,
  });
  const spots = await sql(
    `insert into spots (event_id, label, "row", col, width_m, depth_m, price_cents)
     select $1, chr(65 + r) || c + 1, r + $4, c + $4, 3, 2, 4500
     from generate_series(0, $2 - 1) r, generate_series(0, $3 - 1) c returning *`,
    [event.id, rows, cols, firstIndex],
  );
  return { ...event, spots: Object.fromEntries(spots.map((spot) => [spot.label, spot])) };
};

export const hold = (person, spot) => person.rpc('hold_spot', { p_spot_id: spot.id });

export const applicationFor = (spot, args) => ({
  p_spot_id: spot.id,
  p_brand_name: 'Atelier Vacoa',
  p_category: 'Crafts',
  p_description: 'Woven baskets.',
  p_document_ids: [],
  p_request_id: randomUUID(),
  ...args,
});

/** Applies for B3 of a new event unless a spot is given. */
export const apply = async (person, spot, args) =>
  person.rpc('submit_application', applicationFor(spot ?? (await createEvent()).spots.B3, args));

export const accept = (staff, { id }) => staff.rpc('accept_application', { p_application_id: id });

export const withdraw = (person, { id }) =>
  person.rpc('withdraw_application', { p_application_id: id });

export const storedSpot = ({ id }) => one('select * from spots where id = $1', [id]);

/** A spot's status on the map as `person` sees it. */
export const statusOnMap = async (person, spot) =>
  (await person.rpc('event_map', { p_event_id: spot.event_id })).spots.find(
    ({ id }) => id === spot.id,
  ).status;
