import { sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { closureArgs, staffBookingArgs, startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createRoom } from '../support/fixtures.js';
import { race } from '../support/race.js';

const THURSDAY = '2040-03-08';

let staff, client, room;

beforeEach(async () => {
  await startOnMonday();
  [staff, client, room] = await Promise.all([createStaff(), createPerson(), createRoom()]);
});

const agenda = (date = THURSDAY) => staff.rpc('staff_agenda', { p_date: date });
const bookFor = (date, args) =>
  staff.rpc('book_for_client', staffBookingArgs(client, room, date, args));

test('a day shows who booked each room, whether they paid, and what is left', async () => {
  const large = await createRoom({ name: 'Room B', capacity: 20 });
  await bookRoom(client, { room, date: THURSDAY, slot: 'PM' });
  const { invoice } = await bookRoom(client, { room: large, date: THURSDAY, slot: 'DAY' });
  await payInvoice(staff, invoice);

  expect((await agenda()).rooms).toMatchObject([
    {
      name: 'Room A',
      free_slots: ['AM'],
      bookings: [
        { slot: 'PM', client: { full_name: 'Camille Hoarau' }, invoice: { status: 'unpaid' } },
      ],
    },
    { name: 'Room B', free_slots: [], bookings: [{ slot: 'DAY', invoice: { status: 'paid' } }] },
  ]);
});

test('the week runs from Monday to Sunday and counts half-days', async () => {
  await bookRoom(client, { room, date: '2040-03-06' });
  await bookRoom(client, { room, date: '2040-03-07', slot: 'DAY' });
  await bookRoom(client, { room, date: THURSDAY });
  await staff.rpc('add_closure', closureArgs(THURSDAY, { p_end_date: '2040-03-09' }));
  const cancelled = await bookRoom(client, { room, date: '2040-03-11' });
  await client.rpc('cancel_booking', { p_booking_id: cancelled.id });

  expect((await agenda('2040-03-11')).week).toEqual({
    '2040-03-05': { booked: 0, free: 2 },
    '2040-03-06': { booked: 1, free: 1 },
    '2040-03-07': { booked: 2, free: 0 },
    '2040-03-08': { booked: 1, free: 0 },
    '2040-03-09': { booked: 0, free: 0 },
    '2040-03-10': { booked: 0, free: 2 },
    '2040-03-11': { booked: 0, free: 2 },
  });
  expect((await agenda()).rooms).toMatchObject([
    { closed: true, closure_reason: 'Cyclone alert', free_slots: [], bookings: [{ slot: 'AM' }] },
  ]);
});

test('the whole week holds each of its days', async () => {
  await bookRoom(client, { room, date: THURSDAY });
  await staff.rpc('add_closure', closureArgs('2040-03-09'));
  const [{ days }] = (await staff.rpc('staff_agenda', { p_date: THURSDAY, p_whole_week: true }))
    .rooms;

  expect(days).toHaveLength(7);
  for (const day of days) expect((await agenda(day.date)).rooms).toMatchObject([day]);
});

test('a hidden room shows only on the days when it is booked', async () => {
  await bookRoom(client, { room, date: THURSDAY });
  await sql('update rooms set active = false');

  expect((await agenda()).rooms).toMatchObject([{ active: false, free_slots: [] }]);
  expect((await agenda('2040-03-09')).rooms).toEqual([]);
});

test('a booking made by staff is the client’s, with their invoice and their e-mail', async () => {
  const booking = await bookFor(THURSDAY);

  expect((await client.rpc('my_bookings')).items).toMatchObject([
    { id: booking.id, invoice: { total_ttc_cents: 6510 } },
  ]);
  expect(await sql('select user_id from invoices')).toEqual([{ user_id: client.id }]);
  expect(
    await sql(`select recipient from private.outbox where kind = 'booking_confirmed'`),
  ).toEqual([{ recipient: client.email }]);
});

test('staff obey the same booking rule as clients', async () => {
  await bookFor(THURSDAY);
  await staff.rpc('add_closure', closureArgs('2040-03-09'));

  for (const [date, args, code] of [
    [THURSDAY, { p_slot: 'DAY' }, 'slot_taken'],
    [THURSDAY, { p_slot: 'PM', p_price_cents: 5000 }, 'price_changed'],
    ['2040-03-09', {}, 'room_closed'],
    ['2040-03-05', {}, 'date_out_of_window'],
  ]) {
    await expect(bookFor(date, args)).rejects.toMatchObject({ code });
  }
  expect(await agenda('2040-03-05')).toMatchObject({
    in_window: false,
    rooms: [{ free_slots: [] }],
  });
});

test('two staff who book one slot for each other at once get one booking', async () => {
  const colleague = await createStaff();
  const outcomes = await race([
    [staff, 'book_for_client', staffBookingArgs(colleague, room, THURSDAY)],
    [colleague, 'book_for_client', staffBookingArgs(staff, room, THURSDAY)],
  ]);
  expect(outcomes.filter(({ code }) => code)).toEqual([{ code: 'slot_taken' }]);
  expect(await countRows('bookings')).toBe(1);
});
