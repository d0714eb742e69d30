import { one, setClock, sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { staffBookingArgs, startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createRoom } from '../support/fixtures.js';
import { bookDates, cancel, move } from '../support/rooms.js';

const DATES = ['2040-03-06', '2040-03-13', '2040-03-22', '2040-04-30'];

let staff, client, room;

beforeEach(async () => {
  await startOnMonday();
  [staff, client, room] = await Promise.all([createStaff(), createPerson(), createRoom()]);
});

const cancelAll = (bookings) =>
  client.invoke('cancellations', {
    action: 'cancel-bookings',
    bookingIds: bookings.map(({ id }) => id),
  });
const firstDates = async (from, to) =>
  (await one('select to_jsonb((private.bookable_dates())[$1:$2]) as dates', [from, to])).dates;

test('Upcoming gives a series once, with what it has left to pay, and holds cancellations apart', async () => {
  const series = await bookDates(client, room, DATES);
  const single = await bookRoom(client, { room, date: '2040-03-15' });
  await payInvoice(staff, series[0].invoice);
  await cancel(client, series[1]);

  expect(await client.rpc('my_bookings', { p_folded: true })).toMatchObject({
    items: [
      {
        id: series[0].id,
        series: {
          id: series[0].series_id,
          dates: [DATES[0], DATES[2], DATES[3]],
          total_ttc_cents: 19530,
          unpaid: [{ id: series[2].invoice.id }, { id: series[3].invoice.id }],
        },
      },
      { id: single.id, series: null },
    ],
    cancelled: [{ id: series[1].id }],
  });
});

test('a series is cancelled from a date on, all or none, with one e-mail', async () => {
  const series = await bookDates(client, room, DATES);
  await expect(cancelAll(series)).rejects.toMatchObject({ code: 'cancel_too_late' });
  await expect(cancelAll([series[3], await bookRoom(staff)])).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(await countRows('credit_notes')).toBe(0);

  await cancelAll(series.slice(2));
  await cancelAll(series.slice(2));
  const { items } = await client.rpc('booking_series', { p_series_id: series[0].series_id });
  expect(items.map(({ invoice }) => invoice.status)).toEqual(['unpaid', 'unpaid', 'void', 'void']);
  expect(await countRows(`private.outbox where kind = 'booking_cancelled'`)).toBe(1);
});

test('staff book several dates for a client as one series', async () => {
  const { series_id: id } = await staff.rpc(
    'book_for_client',
    staffBookingArgs(client, room, DATES[0], { p_more_dates: DATES.slice(1) }),
  );
  const { items } = await client.rpc('booking_series', { p_series_id: id });
  expect(items.map(({ date }) => date)).toEqual(DATES);
});

test('unpaid bookings still count once their day has passed', async () => {
  await sql('update centre set max_unpaid_bookings = 2');
  const [first] = await bookDates(client, room, DATES.slice(0, 2));
  await setClock('2040-04-01T06:00:00Z');
  await expect(bookRoom(client)).rejects.toMatchObject({ code: 'too_many_unpaid_bookings' });
  await payInvoice(staff, first.invoice);
  expect((await bookRoom(client)).status).toBe('confirmed');
});

test('a change cannot make one more unpaid booking than the centre allows', async () => {
  await sql('update centre set max_unpaid_bookings = 1');
  const free = await bookRoom(client, { room: await createRoom({ price_half_day_cents: 0 }) });
  const unpaid = await bookRoom(client, { room, date: DATES[1] });
  await move(client, unpaid, { p_slot: 'DAY' });
  await expect(move(client, free, { p_room_id: room.id })).rejects.toMatchObject({
    code: 'too_many_unpaid_bookings',
  });
});

test('a client books or moves at most 100 dates in any 24 hours', async () => {
  await sql('update centre set max_unpaid_bookings = 1000');
  const tooMany = async (call, until) => {
    const { code, details } = await call.catch((error) => error);
    expect([code, new Date(details.until)]).toEqual(['too_many_booked_dates', new Date(until)]);
  };
  await cancelAll(await bookDates(client, room, await firstDates(11, 50)));

  await setClock('2040-03-06T05:00:00Z');
  const [booking] = await bookDates(client, room, await firstDates(11, 69));
  await move(client, booking, { p_slot: 'PM' });
  await tooMany(move(client, booking, { p_slot: 'DAY' }), '2040-03-06T06:00:00Z');
  await bookRoom(await createPerson());

  // The first 40 have left the window, and the other 60 have not.
  await setClock('2040-03-06T06:00:00Z');
  const other = await createRoom();
  await tooMany(bookDates(client, other, await firstDates(1, 41)), '2040-03-07T05:00:00Z');
  await bookDates(client, other, await firstDates(1, 40));
  await tooMany(bookRoom(client), '2040-03-07T05:00:00Z');
});
