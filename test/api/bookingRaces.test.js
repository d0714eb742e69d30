import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { dayFromToday, one, sql } from '../../dev/lib/database.js';
import { createAccount, createStaff } from '../../dev/lib/people.js';
import { closureArgs, startOnMonday } from '../support/centre.js';
import { countRows, createAccounts, createRoom } from '../support/fixtures.js';
import { race } from '../support/race.js';

const booking = (person, room, date, slot) => [
  person,
  'book_room',
  { p_room_id: room.id, p_date: date, p_slot: slot, p_request_id: randomUUID() },
];

beforeEach(startOnMonday);

test('20 rounds of 50 simultaneous bookings: no overlap, deadlock, gap or repeat', async () => {
  const people = await createAccounts(50);
  const rooms = [await createRoom(), await createRoom(), await createRoom()];
  const slots = fc.sample(fc.constantFrom('AM', 'PM', 'DAY'), { seed: 974, numRuns: 1000 });

  let winners = 0;
  for (let round = 0; round < 20; round += 1) {
    const date = await dayFromToday(1 + round);
    const outcomes = await race(
      people.map((person, index) => booking(person, rooms[index % 3], date, slots.pop())),
    );
    expect(outcomes.filter(({ code }) => code && code !== 'slot_taken')).toEqual([]);
    winners += outcomes.filter(({ result }) => result).length;
  }

  const days = await sql(
    `select string_agg(slot::text, '+' order by slot) as slots from bookings group by room_id, date`,
  );
  expect(days).toHaveLength(60);
  expect(days.filter((day) => !['DAY', 'AM+PM'].includes(day.slots))).toEqual([]);
  expect(
    await countRows('bookings b join invoices i on (i.id, i.user_id) = (invoice_id, b.user_id)'),
  ).toBe(winners);
  expect((await sql('select number from invoices order by 1')).map(({ number }) => number)).toEqual(
    Array.from({ length: winners }, (_, index) => `F-2040-${String(index + 1).padStart(5, '0')}`),
  );
});

test('overlapping series sent in opposite orders leave one of them, whole', async () => {
  const [first, second] = await createAccounts(2);
  const dates = ['2040-03-06', '2040-03-13', '2040-03-20', '2040-03-27', '2040-04-03'];

  for (let round = 0; round < 20; round += 1) {
    const { id } = await createRoom();
    const series = (person, days) => [
      person,
      'book_room_dates',
      { p_room_id: id, p_dates: days, p_slot: 'AM', p_request_id: randomUUID() },
    ];
    const outcomes = await race([
      series(first, dates.slice(0, 4)),
      series(second, dates.slice(1).reverse()),
    ]);
    expect(outcomes.map(({ code }) => code).sort()).toEqual(['slot_taken', undefined]);
    expect(
      await one(
        'select count(*), count(distinct user_id) as people from bookings where room_id = $1',
        [id],
      ),
    ).toEqual({ count: 4, people: 1 });
    await sql(`update invoices set status = 'paid'`);
  }
});

test('a booking racing a closure is refused, or listed among the bookings hit', async () => {
  const [client, staff, room] = [await createAccount(), await createStaff(), await createRoom()];

  for (let round = 1; round <= 20; round += 1) {
    const date = await dayFromToday(round);
    const [booked, closed] = await race([
      booking(client, room, date, 'AM'),
      [staff, 'add_closure', closureArgs(date)],
    ]);
    expect(closed.result.bookings_hit).toBe(booked.code === 'room_closed' ? 0 : 1);
  }
});
