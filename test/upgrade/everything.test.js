import { sql } from '../../dev/lib/database.js';
import { signIn } from '../../dev/lib/people.js';
import { withProcessor } from '../../dev/processor/index.js';
import { bookRoom } from '../support/fixtures.js';
import { delivered } from '../support/mail.js';
import { ids, storedRows } from './support/release.js';

let people;
beforeEach(async () => {
  people = {};
  for (const who of ['staff', 'client', 'other'])
    people[ids[who]] = await signIn(`${who}@example.test`);
});

const only = (row, fields) =>
  Object.fromEntries(fields.split(' ').map((name) => [name, row[name]]));
const fromList = (rpc) => async (owner, id) =>
  (await owner.rpc(rpc)).items.find((item) => item.id === id);

test.each([
  [
    'invoices',
    (owner, id) => owner.rpc('invoice_detail', { p_invoice_id: id }),
    'number kind status lines total_ttc_cents issued_on due_date buyer',
  ],
  [
    'bookings',
    (owner, id) => owner.rpc('booking_detail', { p_booking_id: id }),
    'date slot status',
  ],
  ['applications', fromList('my_applications'), 'brand_name status'],
  ['documents', fromList('my_documents'), 'type name file_key expires_on'],
  ['threads', fromList('my_threads'), 'type subject status'],
  [
    'domiciliation_files',
    (owner, id) => owner.rpc('domiciliation_file', { p_file_id: id }),
    'legal_name registration_no status plan next_renewal',
  ],
])('each of the %s reads back as it was stored', async (table, read, fields) => {
  const rows = storedRows(`public.${table}`);
  expect(rows.length).toBeGreaterThan(2);
  for (const row of rows)
    expect(await read(people[row.user_id ?? ids.staff], row.id)).toMatchObject(only(row, fields));
});

test('no client, record or money is lost', async () => {
  for (const table of 'profiles rooms closures popup_events spots messages mail_notices payments refunds credit_notes'.split(
    ' ',
  )) {
    const kept = (await sql(`select id from ${table}`)).map(({ id }) => id);
    expect(kept.sort()).toEqual(
      storedRows(`public.${table}`)
        .map(({ id }) => id)
        .sort(),
    );
  }
});

test('Home and the staff queues count what 1.0.0 left', async () => {
  expect(await people[ids.client].rpc('home')).toMatchObject({
    profile: { id: ids.client, company_name: "L'Atelier Ti-Kaz" },
    unpaid_invoices: 6,
    unread_messages: 1,
    next_booking: { id: ids.unpaidBooking },
  });
  expect((await people[ids.staff].rpc('staff_home')).counts).toMatchObject({
    threads: 1,
    applications: 1,
    files: 2,
    refunds: 3,
  });
});

test('the numbers run on, and a booked slot stays taken', async () => {
  const slot = { room: { id: ids.room }, date: '2027-01-11' };
  await expect(bookRoom(people[ids.other], { ...slot, slot: 'DAY' })).rejects.toMatchObject({
    code: 'slot_taken',
  });
  expect((await bookRoom(people[ids.other], slot)).invoice.number).toBe('F-2026-00024');
});

test('a request answered by 1.0.0 is not performed again', async () => {
  const [{ request_id: requestId, result }] = storedRows('private.requests');
  const again = await people[ids.client].rpc('book_room_dates', {
    p_room_id: ids.room,
    p_slot: 'AM',
    p_dates: result.map(({ date }) => date),
    p_request_id: requestId,
  });
  expect(again.map(({ id }) => id)).toEqual(result.map(({ id }) => id));
});

test('every mail queued by 1.0.0 goes out whole, and none that it had finished with', async () => {
  const sent = (await withProcessor(() => delivered())).map(({ messageId }) =>
    messageId.slice(1, 37),
  );
  const outbox = storedRows('private.outbox');
  const kinds = (mails) => mails.map(({ kind }) => kind).sort();
  expect(kinds(outbox.filter(({ id }) => sent.includes(id)))).toEqual(
    kinds(outbox.filter((mail) => !mail.sent_at && !mail.abandoned_at)),
  );
});
