import { dayFromToday, insert, one } from '../../dev/lib/database.js';
import { createAccount } from '../../dev/lib/people.js';

export const createAccounts = (count) =>
  Promise.all(Array.from({ length: count }, () => createAccount()));

export const createRoom = (fields) =>
  insert('rooms', {
    name: 'Room A',
    capacity: 8,
    price_half_day_cents: 6000,
    price_day_cents: 10000,
    ...fields,
  });

/** Books a new room unless one is given, ten days ahead unless a date is. */
export const bookRoom = async (person, { room, date, slot = 'AM' } = {}) =>
  person.rpcOnce('book_room', {
    p_room_id: (room ?? (await createRoom())).id,
    p_date: date ?? (await dayFromToday(10)),
    p_slot: slot,
  });

export const issueInvoice = (
  person,
  { lines = [{ label: 'Service', qty: 1, unitCents: 6000 }], dueInDays = 30 } = {},
) =>
  one(`select * from private.issue_invoice($1, 'other', $2, private.today() + $3::int)`, [
    person.id,
    JSON.stringify(lines),
    dueInDays,
  ]);

export const countRows = async (from, values) =>
  (await one(`select count(*) from ${from}`, values)).count;
