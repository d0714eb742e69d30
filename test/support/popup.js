import { randomUUID } from 'node:crypto';

import { dayFromToday, insert, one, sql } from '../../dev/lib/database.js';
import { createPerson } from '../../dev/lib/people.js';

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

export const mapFor = (person, event) => person.rpc('event_map', { p_event_id: event.id });

export const joinList = (person, event) =>
  person.rpc('join_waiting_list', { p_event_id: event.id });

/** A new client with an accepted application for `spot`. */
export const createExhibitor = async (staff, spot, args) => {
  const person = await createPerson();
  return { ...person, application: await accept(staff, await apply(person, spot, args)) };
};

/** Gives every free spot of an event to a new client without a login, each with an invoice. */
export const fillMarket = (event) =>
  sql(
    `with free as materialized (
       select s as spot, gen_random_uuid() as client from spots s where event_id = $1 and status = 'available'),
     clients as (
       insert into profiles (id, full_name, email, phone)
       select client, 'Exposant ' || (spot).label, client || '@example.test', '+262692445566' from free)
     select (spot).id, client from free`,
    [event.id],
  ).then((places) =>
    sql(
      `select (private.accept(private.add_application(client, s, 'Marque ' || label, 'Artisanat', '', '[]'))).invoice_id
       from json_to_recordset($1) place (id uuid, client uuid) join spots s using (id) order by "row", col`,
      [JSON.stringify(places)],
    ),
  );

/** Moves a market to 5 and 6 May 2040, unless `args` say otherwise. */
export const postponement = (event, args) => ({
  p_event_id: event.id,
  p_start_date: '2040-05-05',
  p_end_date: '2040-05-06',
  p_apply_deadline: '2040-04-28T18:00:00+04:00',
  p_reason: 'Cyclone alert',
  p_request_id: randomUUID(),
  ...args,
});

/** The arguments of `save_event` that leave an event as it is, but for `args`. */
export const eventEdit = (event, args) => ({
  p_event_id: event.id,
  p_title: event.title,
  p_description: event.description,
  p_start_date: event.start_date,
  p_end_date: event.end_date,
  p_apply_deadline: event.apply_deadline,
  p_request_id: randomUUID(),
  ...args,
});

export const alertKinds = async (person) =>
  (await person.rpc('home')).alerts.map(({ kind }) => kind);
