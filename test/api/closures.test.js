import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { dayFromToday, insert, setClock, sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { closureArgs, startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createRoom } from '../support/fixtures.js';
import { beginAs } from '../support/race.js';

const THURSDAY = '2040-03-08';
const FRIDAY = '2040-03-09';

let staff, client, room;

beforeEach(async () => {
  await startOnMonday();
  [staff, client, room] = await Promise.all([createStaff(), createPerson(), createRoom()]);
});

const close = (date, args) => staff.rpc('add_closure', closureArgs(date, args));
const idsOf = (rows) => rows.map(({ id }) => id).sort();
const hitIds = async (closure) =>
  idsOf((await staff.rpc('staff_bookings_hit', { p_closure_id: closure?.id })).items);
const cancel = (bookings, args) =>
  staff.rpcOnce('cancel_bookings_hit', {
    p_booking_ids: idsOf(bookings),
    p_reason: 'Cyclone',
    ...args,
  });

test('a closure covers its room from its first day to its last, until it is removed', async () => {
  const closure = await close(THURSDAY, { p_end_date: FRIDAY, p_room_id: room.id });
  for (const date of [THURSDAY, FRIDAY]) {
    await expect(bookRoom(client, { room, date })).rejects.toMatchObject({ code: 'room_closed' });
  }
  await bookRoom(client, { room, date: '2040-03-10' });
  await bookRoom(client, { date: THURSDAY });

  await staff.rpc('delete_closure', { p_closure_id: closure.id });
  await bookRoom(client, { room, date: THURSDAY });
  expect(await countRows('bookings')).toBe(3);
});

test('closing cancels nothing; staff cancel what they tick, and the rest stays findable', async () => {
  const paid = await bookRoom(client, { room, date: THURSDAY });
  const kept = await bookRoom(client, { room, date: THURSDAY, slot: 'PM' });
  const untouched = await bookRoom(client, { room, date: FRIDAY });
  await payInvoice(staff, paid.invoice);

  const closure = await close(THURSDAY);
  expect(await hitIds(closure)).toEqual(idsOf([paid, kept]));

  expect(await cancel([paid, untouched])).toEqual({ cancelled: 1 });
  expect(await sql('select invoice_id, reason from credit_notes')).toEqual([
    { invoice_id: paid.invoice.id, reason: 'Cyclone' },
  ]);
  expect(await sql('select amount_cents from refunds')).toEqual([{ amount_cents: 6510 }]);
  expect(await hitIds()).toEqual([kept.id]);
  expect(await staff.rpc('staff_closures')).toMatchObject({
    bookings_hit: 1,
    items: [{ id: closure.id, bookings_hit: 1 }],
  });
});

test('an honoured booking stays honoured, and closing Sundays lists only Sundays', async () => {
  const dropped = await bookRoom(client, { room, date: THURSDAY });
  const kept = await bookRoom(client, { room, date: THURSDAY, slot: 'PM' });
  const sunday = await bookRoom(client, { room, date: '2040-03-11' });
  await bookRoom(client, { room, date: FRIDAY });
  const closure = await close(THURSDAY);
  await close(FRIDAY);
  await cancel([dropped], { p_honoured_ids: [kept.id] });

  const { closed_weekdays: weekdays } = await staff.rpc('set_open_weekdays', {
    p_weekdays: [1, 2, 3, 4, 5, 6],
  });
  expect(idsOf((await staff.rpc('staff_bookings_hit', { p_weekdays: weekdays })).items)).toEqual([
    sunday.id,
  ]);
  expect(await cancel([kept, sunday])).toEqual({ cancelled: 1 });
  expect(await staff.rpc('staff_bookings_hit', { p_closure_id: closure.id })).toMatchObject({
    total: 0,
    items: [{ id: kept.id, honoured: true }],
  });
  expect((await staff.rpc('staff_home')).counts.on_closed_days).toBe(1);

  const flood = await close(THURSDAY, { p_reason: 'Flood' });
  expect(await staff.rpc('staff_bookings_hit', { p_closure_id: flood.id })).toMatchObject({
    total: 1,
    items: [{ id: kept.id, honoured: false, honoured_before: true }],
  });
});

test('a blocked half-day leaves the other half alone, and its note stays with staff', async () => {
  await bookRoom(client, { room, date: THURSDAY });
  const block = { p_room_id: room.id, p_slot: 'PM', p_reason: 'Mr Payet, at the desk' };
  expect(await close(THURSDAY, block)).toMatchObject({ bookings_hit: 0 });
  await close(FRIDAY, block);
  await close('2040-03-05', block);

  const calendar = await client.rpc('room_availability', { p_room_id: room.id, p_from: FRIDAY });
  expect(calendar.days[0].slots).toEqual({ AM: 'free', PM: 'closed', DAY: 'closed' });
  expect(JSON.stringify(calendar)).not.toContain('Payet');
  await expect(bookRoom(client, { room, date: FRIDAY, slot: 'DAY' })).rejects.toMatchObject({
    code: 'room_closed',
  });
  expect((await staff.rpc('staff_agenda', { p_date: '2040-03-05' })).rooms).toMatchObject([
    {
      closed: false,
      idle_slots: ['AM'],
      closures: [
        {
          slot: 'PM',
          line: { label: 'Location Room A, le 05/03/2040, après-midi', unitCents: 6000 },
        },
      ],
    },
  ]);
});

test('a closure names the others that would keep its time closed', async () => {
  await close(THURSDAY, { p_end_date: FRIDAY, p_reason: 'Works', p_room_id: room.id });
  await close(FRIDAY, { p_reason: 'Holiday' });
  await close(THURSDAY, { p_reason: 'Paint', p_room_id: (await createRoom()).id });
  const { items } = await staff.rpc('staff_closures');
  expect(Object.fromEntries(items.map(({ reason, overlaps }) => [reason, overlaps]))).toEqual({
    Works: ['Holiday'],
    Holiday: ['Works'],
    Paint: [],
  });
});

test('a closure of the whole centre points to the markets in it', async () => {
  const { id } = await insert('popup_events', {
    title: 'Market',
    start_date: THURSDAY,
    end_date: FRIDAY,
    apply_deadline: '2040-03-07T00:00:00Z',
    description: 'Crafts',
    status: 'open',
  });
  await close(THURSDAY, { p_room_id: room.id });
  await close(FRIDAY);
  expect((await staff.rpc('staff_closures')).items).toMatchObject([
    { markets: [] },
    { markets: [{ id }] },
  ]);
});

test('public holidays are closed together, once', async () => {
  await bookRoom(client, { room, date: '2040-05-01' });
  const days = ['2040-05-01', '2040-12-20'].map((date) => ({ date, reason: 'Holiday' }));
  const closeAll = () => staff.rpcOnce('close_days', { p_days: days });
  expect(await closeAll()).toEqual({ closed: 2, bookings_hit: 1 });
  expect(await closeAll()).toEqual({ closed: 0, bookings_hit: 0 });
});

test('two colleagues who each close a weekday close both', async () => {
  const seen = [1, 2, 3, 4, 5, 6, 7];
  await staff.rpc('set_open_weekdays', { p_weekdays: [1, 2, 3, 4, 5, 6], p_seen: seen });
  expect(
    await staff.rpc('set_open_weekdays', { p_weekdays: [1, 2, 3, 4, 5, 7], p_seen: seen }),
  ).toMatchObject({ open_weekdays: [1, 2, 3, 4, 5], closed_weekdays: [6] });
});

test('closing at midday spares the morning that has already been used', async () => {
  await bookRoom(client, { room, date: THURSDAY });
  const afternoon = await bookRoom(client, { room, date: THURSDAY, slot: 'PM' });
  await setClock('2040-03-08T13:00:00+04:00');

  expect(await hitIds(await close(THURSDAY))).toEqual([afternoon.id]);
});

test('dates, reasons and weekdays are checked', async () => {
  for (const [date, args, code] of [
    ['2040-03-04', {}, 'closure_dates'],
    [null, {}, 'closure_dates'],
    [FRIDAY, { p_end_date: THURSDAY }, 'closure_dates'],
    [FRIDAY, { p_end_date: '2042-03-06' }, 'closure_dates'],
    [FRIDAY, { p_reason: ' ' }, 'text_required'],
    [FRIDAY, { p_room_id: randomUUID() }, 'not_found'],
  ]) {
    await expect(close(date, args)).rejects.toMatchObject({ code });
  }
  for (const weekdays of [[], [0], [1, 8], null]) {
    await expect(staff.rpc('set_open_weekdays', { p_weekdays: weekdays })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  }
});

test('the bookings hit and the agenda’s free half-days agree with the booking rule', async () => {
  const rooms = [room, await createRoom()];
  for (let day = 1; day <= 12; day += 1) {
    await bookRoom(client, { room: rooms[day % 2], date: await dayFromToday(day) });
  }
  const closures = fc.array(
    fc.record({
      from: fc.nat(13),
      length: fc.nat(3),
      slot: fc.constantFrom('AM', 'PM', 'DAY'),
      roomId: fc.constantFrom(null, ...rooms.map(({ id }) => id)),
    }),
    { maxLength: 3 },
  );
  const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 4 });

  await fc.assert(
    fc.asyncProperty(closures, weekdays, async (ranges, open) => {
      await sql('delete from closures');
      await staff.rpc('set_open_weekdays', { p_weekdays: open });
      for (const { from, length, slot, roomId } of ranges) {
        await close(await dayFromToday(from), {
          p_end_date: await dayFromToday(from + length),
          p_room_id: roomId,
          p_slot: slot,
        });
      }
      expect(await hitIds()).toEqual(
        idsOf(await sql('select id from bookings where private.is_closed(room_id, date, slot)')),
      );

      const { week } = await staff.rpc('staff_agenda', { p_date: THURSDAY });
      for (const [date, { free }] of Object.entries(week)) {
        expect(free).toBe(
          await countRows(
            `rooms, unnest('{AM,PM}'::slot[]) half
             where not private.is_closed(id, $1, half) and not private.is_taken(id, $1, half)`,
            [date],
          ),
        );
      }
    }),
    { seed: 974, numRuns: 15 },
  );
});

describe.each([
  ['add_closure', () => closureArgs(THURSDAY)],
  ['set_open_weekdays', () => ({ p_weekdays: [1, 2, 3] })],
])('a booking that races %s', (name, args) => {
  const closing = (transaction) => transaction.rpc(name, args());
  const booking = (transaction) =>
    transaction.rpc('book_room', {
      p_room_id: room.id,
      p_date: THURSDAY,
      p_slot: 'AM',
      p_request_id: randomUUID(),
    });

  /** Sends the second call while the first is uncommitted, and gives the second's outcome. */
  const overlap = async ([leader, first], [follower, second]) => {
    const [ahead, behind] = [await beginAs(leader), await beginAs(follower)];
    await first(ahead);
    let isOver = false;
    const outcome = second(behind)
      .catch((error) => ({ code: error.hint }))
      .finally(() => (isOver = true));
    while (!isOver && (await countRows('pg_locks where not granted')) === 0);
    await ahead.end();
    return outcome.finally(behind.end);
  };

  test('is among the bookings hit when it came first', async () => {
    expect(await overlap([client, booking], [staff, closing])).toMatchObject({ bookings_hit: 1 });
    expect(await hitIds()).toHaveLength(1);
  });

  test('is refused when it came second', async () => {
    expect(await overlap([staff, closing], [client, booking])).toEqual({ code: 'room_closed' });
  });
});
