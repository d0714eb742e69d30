import fc from 'fast-check';

import { dayFromToday, one, setClock, sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { closureArgs, staffBookingArgs, startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createAccounts, createRoom } from '../support/fixtures.js';
import { invoiceNow } from '../support/invoices.js';
import { race } from '../support/race.js';
import { cancel, createExtra, move, moveArgs } from '../support/rooms.js';

const TUESDAY = '2040-03-13';
const WEDNESDAY = '2040-03-14';

let staff, client, room;

beforeEach(async () => {
  await startOnMonday();
  [staff, client, room] = await Promise.all([createStaff(), createPerson(), createRoom()]);
});

const book = (slot) => bookRoom(client, { room, date: TUESDAY, slot });
const bookAndPay = async (slot) => {
  const booking = await book(slot);
  await payInvoice(staff, booking.invoice);
  return booking;
};
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

test('a paid booking moves to another day at its own price, with nothing to pay or refund', async () => {
  const booking = await bookAndPay();
  await sql('update rooms set price_half_day_cents = 9000');
  const args = moveArgs(booking, { p_date: WEDNESDAY, p_price_cents: 6000 });
  const moved = await client.rpc('move_booking', args);

  expect(moved).toMatchObject({
    id: booking.id,
    date: WEDNESDAY,
    invoice: { status: 'paid', total_ttc_cents: 6510, balance_cents: 0, due_date: WEDNESDAY },
  });
  expect((await invoiceNow(booking.invoice)).status).toBe('void');
  expect(await client.rpc('move_booking', args)).toEqual(moved);
  expect([await countRows('invoices'), await countRows('refunds')]).toEqual([2, 0]);
  await bookRoom(await createPerson(), { room, date: TUESDAY });
});

test('a paid morning changed to the whole day leaves 43.40 to pay', async () => {
  const { invoice } = await move(client, await bookAndPay('AM'), { p_slot: 'DAY' });
  expect(invoice).toMatchObject({ status: 'unpaid', total_ttc_cents: 10850, balance_cents: 4340 });
});

test('a paid day changed to a morning leaves 43.40 to refund', async () => {
  const { invoice } = await move(client, await bookAndPay('DAY'), { p_slot: 'AM' });
  expect(invoice).toMatchObject({ status: 'paid', total_ttc_cents: 6510 });
  expect(await sql('select amount_cents, refunded_at from refunds')).toEqual([
    { amount_cents: 4340, refunded_at: null },
  ]);
});

test('a change that leaves the lines alone keeps the invoice, even in a renamed room', async () => {
  const booking = await book();
  await sql(`update rooms set name = 'Cilaos', price_half_day_cents = 1`);
  expect(await move(client, booking)).toMatchObject({ revision: 0 });
  expect(
    await move(client, booking, { p_options: { people: 5, note: ' U shape ' } }),
  ).toMatchObject({ people: 5, note: 'U shape', revision: 1, invoice: { id: booking.invoice.id } });
  expect(await countRows(`private.outbox where kind = 'booking_changed'`)).toBe(0);
});

test('a move obeys the booking rule, and a refusal leaves everything as it was', async () => {
  const booking = await bookAndPay();
  await bookRoom(await createPerson(), { room, date: TUESDAY, slot: 'PM' });
  await staff.rpc('add_closure', closureArgs(WEDNESDAY));
  const hidden = await createRoom({ active: false });
  const records = () =>
    sql('select * from bookings b join invoices i on i.id = invoice_id order by 1');
  const before = await records();

  for (const [args, code] of [
    [{ p_slot: 'DAY' }, 'slot_taken'],
    [{ p_slot: null }, 'invalid_input'],
    [{ p_date: WEDNESDAY }, 'room_closed'],
    [{ p_date: '2040-03-05' }, 'date_out_of_window'],
    [{ p_date: '2040-06-04' }, 'date_out_of_window'],
    [{ p_date: null }, 'date_out_of_window'],
    [{ p_room_id: hidden.id }, 'room_unavailable'],
    [{ p_date: '2040-03-15', p_price_cents: 5000 }, 'price_changed'],
    [{ p_date: '2040-03-15', p_vat_rate_bp: 2000 }, 'price_changed'],
    [{ p_date: '2040-03-15', p_revision: 1 }, 'booking_changed'],
  ]) {
    await refused(move(client, booking, args), code);
    await refused(move(staff, booking, args), code);
  }
  expect(await records()).toEqual(before);

  await cancel(client, booking);
  await refused(move(client, booking, { p_date: '2040-03-15' }), 'booking_cancelled');
  await refused(move(staff, booking, { p_date: '2040-03-15' }), 'booking_cancelled');
});

test('a client moves until exactly 48 hours before, and no move restores free cancellation', async () => {
  const booking = await book();
  await setClock('2040-03-11T04:00:00Z');
  const sooner = await move(client, booking, { p_date: '2040-03-12' });
  expect(sooner.can_cancel).toBe(false);
  await refused(move(client, sooner, { p_date: '2040-04-02' }), 'cancel_too_late');

  const later = await move(staff, await move(staff, sooner, { p_date: '2040-04-02' }), {
    p_date: '2040-04-09',
  });
  expect(later).toMatchObject({ can_cancel: false, cancel_until: sooner.cancel_until });
  await refused(cancel(client, later), 'cancel_too_late');
});

test('staff change a booking of today until it is over, but not into a slot that is', async () => {
  const booking = await book('PM');
  const other = await createRoom({ name: 'Room B' });
  await setClock('2040-03-13T14:00:00+04:00');
  const { days } = await staff.rpc('booking_availability', { p_booking_id: booking.id });
  expect(days[0]).toMatchObject({ date: TUESDAY, slots: { PM: 'free' } });

  await refused(move(staff, booking, { p_slot: 'AM' }), 'slot_over');
  const moved = await move(staff, booking, { p_room_id: other.id });
  await setClock('2040-03-13T18:00:00+04:00');
  await refused(move(staff, moved, { p_date: WEDNESDAY }), 'slot_over');
});

test('a booking keeps its own time on a closed day in a hidden room, but gains none', async () => {
  const booking = await book('DAY');
  await staff.rpc('add_closure', closureArgs(TUESDAY));
  const morning = await move(client, booking, { p_slot: 'AM' });
  await refused(move(client, morning, { p_slot: 'DAY' }), 'room_closed');

  await sql('update rooms set active = false');
  const { days } = await client.rpc('booking_availability', { p_booking_id: booking.id });
  expect(days.filter(({ slots }) => Object.values(slots).includes('free'))).toMatchObject([
    { date: TUESDAY, slots: { AM: 'free', PM: 'closed', DAY: 'closed' } },
  ]);
  await refused(move(client, morning, { p_date: WEDNESDAY }), 'room_unavailable');
});

test('of twenty clients moving to one slot at once, one moves and nineteen keep what they had', async () => {
  const people = await createAccounts(20);
  const bookings = [];
  for (const [index, person] of people.entries()) {
    const date = await dayFromToday(20 + index);
    bookings.push(await staff.rpc('book_for_client', staffBookingArgs(person, room, date)));
  }
  const outcomes = await race(
    people.map((person, index) => [
      person,
      'move_booking',
      moveArgs(bookings[index], { p_date: TUESDAY }),
    ]),
  );

  const losers = bookings.filter((_, index) => outcomes[index].code === 'slot_taken');
  expect(losers).toHaveLength(19);
  expect(
    await sql('select id, date, invoice_id from bookings where date <> $1 order by date', [
      TUESDAY,
    ]),
  ).toEqual(losers.map(({ id, date, invoice }) => ({ id, date, invoice_id: invoice.id })));
  expect(await countRows('credit_notes')).toBe(1);
});

test('two clients moving to each other’s rooms never deadlock', async () => {
  const people = [client, await createPerson()];
  let bookings = [await book('AM'), await bookRoom(people[1], { date: TUESDAY, slot: 'PM' })];

  for (let round = 0; round < 10; round += 1) {
    const outcomes = await race(
      people.map((person, index) => [
        person,
        'move_booking',
        moveArgs(bookings[index], { p_room_id: bookings[1 - index].room.id }),
      ]),
    );
    expect(outcomes.filter(({ code }) => code)).toEqual([]);
    bookings = outcomes.map(({ result }) => result);
  }
});

test('a move racing a cancellation leaves no live invoice and refunds the payment once', async () => {
  for (let round = 1; round <= 6; round += 1) {
    const booking = await bookAndPay();
    const calls = [
      [client, 'move_booking', moveArgs(booking, { p_date: WEDNESDAY })],
      [staff, 'cancel_booking', { p_booking_id: booking.id, p_reason: 'Leak' }],
    ];
    const outcomes = await race(round % 2 ? calls : calls.reverse());
    expect(outcomes.filter(({ code }) => code && code !== 'booking_cancelled')).toEqual([]);
    expect(await countRows(`invoices where status <> 'void'`)).toBe(0);
    expect(await one('select sum(amount_cents) from refunds')).toEqual({ sum: 6510 * round });
  }
});

test('through any changes, what was paid is on the one live invoice or owed back', async () => {
  const rooms = [room, await createRoom({ price_half_day_cents: 2550, price_day_cents: 4999 })];
  const coffee = await createExtra(rooms);
  const change = fc.record({
    p_room_id: fc.constantFrom(...rooms.map(({ id }) => id)),
    p_date: fc.constantFrom(TUESDAY, WEDNESDAY),
    p_slot: fc.constantFrom('AM', 'PM', 'DAY'),
    p_options: fc.record({
      extra_ids: fc.subarray([coffee.id]),
      people: fc.integer({ min: 1, max: 8 }),
    }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 2, maxLength: 5 }), async (changes) => {
      const booking = await bookAndPay('DAY');
      for (const args of changes) {
        const { invoice } = await move(client, booking, args);
        expect(invoice.paid_cents + invoice.refund_owed_cents).toBe(10850);
        expect(invoice.paid_cents + invoice.balance_cents).toBe(invoice.total_ttc_cents);
        expect(await countRows(`invoices where status <> 'void'`)).toBe(1);
      }
      await cancel(client, booking);
    }),
    { seed: 974, numRuns: 8 },
  );
});
