import { randomUUID } from 'node:crypto';

import { one, setClock, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createRoom } from '../support/fixtures.js';
import { invoiceNow } from '../support/invoices.js';

const cancel = (person, { id }, reason) =>
  person.invoke('cancellations', { action: 'cancel-booking', bookingId: id, reason });

let client;
let room;
beforeEach(async () => {
  await startOnMonday();
  [client, room] = [await createPerson(), await createRoom()];
});

const order = (args) => ({ p_room_id: room.id, p_date: '2040-03-13', p_slot: 'AM', ...args });

test('after midnight on Réunion, the window and the invoice follow its date', async () => {
  await setClock('2027-01-07T20:30:00Z');
  const { bookable } = await client.rpc('room_availability', { p_room_id: room.id });
  expect(bookable).toEqual({ first: '2027-01-09', last: '2027-04-08' });

  for (const date of ['2027-01-08', '2027-04-09']) {
    await expect(bookRoom(client, { room, date })).rejects.toMatchObject({
      code: 'date_out_of_window',
    });
  }
  await bookRoom(client, { room, date: '2027-04-08' });
  expect((await bookRoom(client, { room, date: '2027-01-09' })).invoice).toMatchObject({
    number: 'F-2027-00002',
    issued_on: '2027-01-08',
    due_date: '2027-01-09',
  });
});

test('numbers start again with Réunion’s new year', async () => {
  const numberAt = async (instant, slot) => {
    await setClock(instant);
    return (await bookRoom(client, { room, date: '2041-01-10', slot })).invoice.number;
  };
  expect(await numberAt('2040-12-31T19:59:59Z', 'AM')).toBe('F-2040-00001');
  expect(await numberAt('2040-12-31T20:00:00Z', 'PM')).toBe('F-2041-00001');
});

test('a request sent again gets its first result, even once the slot is taken', async () => {
  const args = order({ p_request_id: randomUUID() });
  const replies = await Promise.all([1, 2, 3].map(() => client.rpc('book_room', args)));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect(await countRows('invoices')).toBe(1);
  await expect((await createPerson()).rpc('book_room', args)).rejects.toMatchObject({
    code: 'slot_taken',
    message: 'This slot was just taken',
  });
  expect((await client.rpc('my_profile')).roles).toEqual(['tenant']);
});

test('a price that the client did not see is never charged, nor one that they chose', async () => {
  await expect(client.rpcOnce('book_room', order({ p_price_cents: 1 }))).rejects.toMatchObject({
    code: 'price_changed',
    details: { ht_cents: 6000, ttc_cents: 6510 },
  });
  expect(await countRows('bookings')).toBe(0);
});

test('a client cannot write a price, a status or the staff flag', async () => {
  const { id, invoice } = await bookRoom(client, { room });
  const writes = [
    ['rooms', room.id, { price_half_day_cents: 1 }],
    ['bookings', id, { price_cents: 1 }],
    ['invoices', invoice.id, { status: 'paid' }],
    ['profiles', client.id, { is_staff: true }],
  ];
  for (const [table, rowId, change] of writes) {
    const { error } = await client.supabase.from(table).update(change).eq('id', rowId);
    expect([table, error?.code]).toEqual([table, '42501']);
  }
});

test('a series is booked whole or not at all, and each date is cancelled alone', async () => {
  const series = (dates) =>
    client.rpcOnce('book_room_dates', { p_room_id: room.id, p_dates: dates, p_slot: 'DAY' });
  await bookRoom(await createPerson(), { room, date: '2040-03-27', slot: 'PM' });
  await expect(series(['2040-03-13', '2040-03-20', '2040-03-27'])).rejects.toMatchObject({
    code: 'slot_taken',
    details: { date: '2040-03-27' },
  });

  const [first, second] = await series(['2040-03-20', '2040-03-13', '2040-03-13']);
  expect([first, second].map(({ date, invoice }) => [date, invoice.number])).toEqual([
    ['2040-03-13', 'F-2040-00002'],
    ['2040-03-20', 'F-2040-00003'],
  ]);
  await cancel(client, first);
  const { items } = await client.rpc('my_bookings');
  expect(items.map(({ status, invoice }) => [status, invoice.status])).toEqual([
    ['cancelled', 'void'],
    ['confirmed', 'unpaid'],
  ]);
});

test('unpaid bookings are capped, and a cancelled one gives its place back', async () => {
  await sql('update centre set max_unpaid_bookings = 2');
  const first = await bookRoom(client);
  await bookRoom(client);
  await expect(bookRoom(client)).rejects.toMatchObject({
    code: 'too_many_unpaid_bookings',
    details: { max: 2 },
  });
  await cancel(client, first);
  expect((await bookRoom(client)).status).toBe('confirmed');
});

test('cancelling is allowed at exactly 48 hours, once, and then only for staff', async () => {
  const morning = await bookRoom(client, { room, date: '2040-03-13', slot: 'AM' });
  const afternoon = await bookRoom(client, { room, date: '2040-03-13', slot: 'PM' });

  await setClock('2040-03-11T04:00:00Z');
  await Promise.all([cancel(client, morning), cancel(client, morning)]);
  expect(await sql('select number, invoice_id from credit_notes')).toEqual([
    { number: 'A-2040-00001', invoice_id: morning.invoice.id },
  ]);

  await setClock('2040-03-11T09:30:01Z');
  await expect(cancel(client, afternoon, 'Please')).rejects.toMatchObject({
    code: 'cancel_too_late',
  });
  const staff = await createStaff();
  await expect(cancel(staff, afternoon)).rejects.toMatchObject({ code: 'text_required' });
  await cancel(staff, afternoon, 'Flood');
  expect((await bookRoom(client, { room, date: '2040-03-13', slot: 'DAY' })).can_cancel).toBe(
    false,
  );
});

test('a booking keeps its price and buyer when the room and the profile change', async () => {
  const booking = await bookRoom(client, { room, date: '2040-03-13' });
  await sql(`update rooms set price_half_day_cents = 9900, active = false;
             update centre set vat_rate_bp = 2000; update profiles set full_name = 'Other'`);

  expect(await client.rpc('booking_detail', { p_booking_id: booking.id })).toMatchObject({
    price: { ht_cents: 6000, vat_cents: 510, ttc_cents: 6510 },
    can_book_again: false,
  });
  expect((await invoiceNow(booking.invoice)).buyer.name).toBe('Camille Hoarau');
  await expect(bookRoom(client, { room })).rejects.toMatchObject({ code: 'room_unavailable' });
});

test('upcoming and past bookings page in order, without loss or repeat', async () => {
  await sql('update centre set max_unpaid_bookings = 200');
  const { dates } = await one('select to_jsonb((private.bookable_dates())[1:40]) as dates');
  for (const slot of ['PM', 'AM']) {
    await client.rpcOnce('book_room_dates', { p_room_id: room.id, p_dates: dates, p_slot: slot });
  }
  await setClock(`${dates[20]}T06:00:00Z`);

  const all = async (period, after) => {
    const { items, next } = await client.rpc('my_bookings', { p_period: period, p_after: after });
    return [
      ...items.map(({ date, slot }) => date + slot),
      ...(next ? await all(period, next) : []),
    ];
  };
  const halves = dates.flatMap((date) => [`${date}AM`, `${date}PM`]);
  expect(await all('upcoming')).toEqual(halves.slice(40));
  expect(await all('past')).toEqual(halves.slice(0, 40).reverse());
});
