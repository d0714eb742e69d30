import fc from 'fast-check';

import { setUpCentre } from '../../dev/demo/centre.js';
import { insert, setClock, sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { closureArgs } from '../support/centre.js';
import { bookRoom, createRoom, issueInvoice } from '../support/fixtures.js';
import { voidInvoice } from '../support/invoices.js';
import { accept, apply, createEvent } from '../support/popup.js';

let client;
let staff;
beforeEach(async () => {
  await setUpCentre();
  await setClock('2027-02-20T06:00:00Z');
  [client, staff] = [await createPerson(), await createStaff()];
});

const figuresOn = async (day) => {
  await setClock(`${day}T06:00:00Z`);
  return staff.rpc('staff_figures');
};

test('revenue is by activity over 12 months, and a credit note counts in its own month', async () => {
  await bookRoom(client);
  const other = await issueInvoice(client, {
    lines: [{ label: 'Badge', qty: 1, unitCents: 2500 }],
  });
  // Midnight on Réunion.
  await setClock('2027-02-28T20:00:00Z');
  await voidInvoice(other);

  const { revenue } = await figuresOn('2027-03-15');
  expect(revenue).toHaveLength(12);
  expect(revenue.slice(-2)).toEqual([
    { month: '2027-02-01', ht_cents: { room: 6000, stall: 0, domiciliation: 0, other: 2500 } },
    { month: '2027-03-01', ht_cents: { room: 0, stall: 0, domiciliation: 0, other: -2500 } },
  ]);
  expect((await figuresOn('2028-02-29')).revenue[0]).toEqual(revenue.at(-1));
});

test('occupancy is of open half-days, from the month of a room’s first booking', async () => {
  const room = await createRoom();
  await createRoom({ name: 'Hidden', active: false });
  await bookRoom(client, { room, date: '2027-03-01', slot: 'DAY' });
  await bookRoom(client, { room, date: '2027-03-02' });
  await bookRoom(client, { room, date: '2027-03-15' });
  const cancelled = await bookRoom(client, { room, date: '2027-03-03' });
  await client.rpc('cancel_booking', { p_booking_id: cancelled.id });
  await sql(`update centre set open_weekdays = '{1,2,3,4,5}' where id = 1`);
  await insert('closures', {
    start_date: '2027-03-09',
    end_date: '2027-03-09',
    slot: 'PM',
    reason: 'Travaux',
  });

  expect((await figuresOn('2027-03-14')).occupancy.year).toEqual([
    { id: room.id, name: 'Room A', open: [4, 3, 4, 4, 4, 0, 0], booked: [2, 1, 0, 0, 0, 0, 0] },
  ]);
});

test('reopening early leaves closed the days that have passed', async () => {
  await bookRoom(client, { date: '2027-02-22' });
  const { id } = await staff.rpc(
    'add_closure',
    closureArgs('2027-03-01', { p_end_date: '2027-03-31' }),
  );
  await setClock('2027-03-30T06:00:00Z');
  await staff.rpc('delete_closure', { p_closure_id: id });
  await staff.rpc('delete_closure', { p_closure_id: id });

  expect((await staff.rpc('staff_closures')).items).toEqual([]);
  expect((await figuresOn('2027-03-30')).occupancy.month[0].open).toEqual([0, 2, 0, 0, 0, 0, 0]);
  expect((await bookRoom(client, { date: '2027-03-31' })).status).toBe('confirmed');
});

test('occupancy agrees with the calendar’s rules, half-day by half-day', async () => {
  const room = await createRoom();
  await sql('update centre set max_unpaid_bookings = 100 where id = 1');
  const slot = fc.constantFrom('AM', 'PM', 'DAY');
  const dayOf = (offset) => new Date(Date.UTC(2027, 1, 21 + offset)).toISOString().slice(0, 10);
  for (const [index, booked] of fc.sample(slot, { seed: 974, numRuns: 25 }).entries()) {
    await bookRoom(client, { room, date: dayOf(2 * index), slot: booked });
  }
  const closure = fc.tuple(fc.nat(50), fc.nat(9), slot, fc.constantFrom(room.id, null));

  await fc.assert(
    fc.asyncProperty(
      fc.array(closure, { maxLength: 6 }),
      fc.subarray([1, 2, 3, 4, 5, 6, 7]),
      fc.nat(20),
      async (closures, weekdays, late) => {
        await sql('delete from closures');
        await sql('update centre set open_weekdays = $1 where id = 1', [weekdays]);
        for (const [start, length, closed, roomId] of closures) {
          await insert('closures', {
            start_date: dayOf(start),
            end_date: dayOf(start + length),
            slot: closed,
            room_id: roomId,
            reason: 'Travaux',
          });
        }
        const [{ open, booked }] = (await figuresOn(dayOf(30 + late))).occupancy.month;
        expect(open.map((count, day) => ({ open: count, booked: booked[day] }))).toEqual(
          await sql(
            `select count(*) filter (where is_open) as open,
             count(*) filter (where is_open and private.is_taken($1, day, slot)) as booked
           from generate_series(0, 29) n, unnest('{AM,PM}'::slot[]) slot,
             lateral (select private.today() - n) d (day), lateral (select not private.is_closed($1, day, slot)) o (is_open)
           group by extract(isodow from day) order by extract(isodow from day)`,
            [room.id],
          ),
        );
      },
    ),
    { seed: 974, numRuns: 30 },
  );
});

test('a market’s fill and takings leave out what was credited, and outlive an exhibitor’s account', async () => {
  const event = await createEvent({ rows: 1, cols: 4 });
  const people = [client, await createPerson(), await createPerson()];
  const applications = [];
  for (const [index, person] of people.entries()) {
    applications.push(await accept(staff, await apply(person, Object.values(event.spots)[index])));
  }
  await staff.rpc('cancel_allocation', {
    p_application_id: applications[2].id,
    p_reason: 'Désistement',
  });
  const { markets, revenue } = await figuresOn('2027-06-01');
  expect(markets).toMatchObject([{ id: event.id, spots: 4, sold: 2, ht_cents: 9000 }]);
  expect(revenue.at(-5).ht_cents.stall).toBe(9000);

  await sql('delete from auth.users where id = $1', [client.id]);
  expect((await figuresOn('2027-06-01')).markets).toEqual(markets);
});

test('domiciled companies are those before, plus arrivals, less departures that have happened', async () => {
  for (const [index, [status, start, end]] of [
    ['ended', '2024-01-01', '2026-03-31'],
    ['ended', '2024-01-01', '2026-04-01'],
    ['active', '2025-06-01', '2027-03-31'],
    ['ended', '2027-02-01', '2027-03-02'],
    ['suspended', '2027-02-28'],
    ['ended', null, '2027-03-01'],
  ].entries()) {
    await insert('domiciliation_files', {
      user_id: client.id,
      legal_name: 'Ti-Kaz',
      legal_form: 'SAS',
      registration_no: `10000000${index}`,
      manager_name: 'Camille',
      status,
      activated_on: start,
      ends_on: end,
    });
  }
  const { domiciled } = await figuresOn('2027-03-15');
  expect([domiciled[0], ...domiciled.slice(-2)]).toEqual([
    { month: '2026-04-01', arrivals: 0, departures: 1, companies: 1 },
    { month: '2027-02-01', arrivals: 2, departures: 0, companies: 3 },
    { month: '2027-03-01', arrivals: 0, departures: 1, companies: 2 },
  ]);
});

test('what is left to pay is grouped by days late, beside the refunds owed', async () => {
  const invoices = [];
  for (const daysLate of [0, 1, 30, 31, 90, 91, 91]) {
    invoices.push(await issueInvoice(client, { dueInDays: 100 - daysLate }));
  }
  await staff.rpcOnce('record_payment', {
    p_invoice_ids: [invoices[1].id],
    p_amount_cents: 510,
    p_method: 'cash',
  });
  await payInvoice(staff, invoices[6]);
  await voidInvoice(invoices[6]);

  expect(await figuresOn('2027-05-31')).toMatchObject({
    owed: [
      { to_days: 0, count: 1, cents: 6510 },
      { to_days: 30, count: 2, cents: 12510 },
      { to_days: 60, count: 1, cents: 6510 },
      { to_days: 90, count: 1, cents: 6510 },
      { from_days: 91, count: 1, cents: 6510 },
    ],
    refunds_owed_cents: 6510,
  });
});
