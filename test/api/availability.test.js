import fc from 'fast-check';

import { insert } from '../../dev/lib/database.js';
import { createPerson } from '../../dev/lib/people.js';
import { startOnMonday } from '../support/centre.js';
import { bookRoom, createRoom } from '../support/fixtures.js';

const SLOTS = ['AM', 'PM', 'DAY'];
const TUESDAY = '2040-03-13';

const close = (room, date) =>
  insert('closures', { room_id: room.id, start_date: date, end_date: date, reason: 'Works' });

const names = (rooms) => rooms.map(({ name }) => name);

let client;
beforeEach(async () => {
  await startOnMonday();
  client = await createPerson();
});

test('the calendar and the booking rule agree with a plain model of half-days', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...SLOTS, 'cancel'), { minLength: 3, maxLength: 6 }),
      async (moves) => {
        const [person, room] = [await createPerson(), await createRoom()];
        const held = [];
        const isFree = (slot) =>
          !held.some((other) => other.slot === slot || [slot, other.slot].includes('DAY'));

        for (const move of moves) {
          if (move !== 'cancel') {
            const outcome = await bookRoom(person, { room, date: TUESDAY, slot: move }).catch(
              (error) => error,
            );
            expect(outcome.code).toBe(isFree(move) ? undefined : 'slot_taken');
            if (outcome.id) held.push(outcome);
          } else if (held.length > 0) {
            await person.rpc('cancel_booking', { p_booking_id: held.shift().id });
          }
          const { days } = await client.rpc('room_availability', {
            p_room_id: room.id,
            p_from: TUESDAY,
          });
          expect(SLOTS.map((slot) => days[0].slots[slot] === 'free')).toEqual(SLOTS.map(isFree));
        }
      },
    ),
    { seed: 974, numRuns: 12 },
  ));

test('three pages of 30 days cover the window, and name nobody', async () => {
  const [room, other] = [await createRoom(), await createPerson()];
  const { id } = await bookRoom(other, { room, date: TUESDAY });
  const pages = await Promise.all(
    [undefined, '2040-04-05', '2040-06-03'].map((date) =>
      client.rpc('room_availability', { p_room_id: room.id, p_containing: date }),
    ),
  );
  expect(pages.map(({ days }) => [days[0].date, days.at(-1).date, days.length])).toEqual([
    ['2040-03-06', '2040-04-04', 30],
    ['2040-04-05', '2040-05-04', 30],
    ['2040-05-05', '2040-06-03', 30],
  ]);
  expect(JSON.stringify(pages)).not.toMatch(new RegExp(`${other.id}|${id}|Camille`));
  expect(pages[0].days[1].cancel_until).toMatchObject({ AM: null, PM: expect.any(String) });
});

test('the filters keep the rooms that are free and big enough', async () => {
  await createRoom({ name: 'Small', capacity: 4 });
  await createRoom({ name: 'Free', capacity: 8 });
  await createRoom({ name: 'Retired', capacity: 9, active: false });
  await bookRoom(client, {
    room: await createRoom({ name: 'Booked', capacity: 10 }),
    date: TUESDAY,
  });
  await close(await createRoom({ name: 'Closed', capacity: 12 }), TUESDAY);
  const found = async (filters) => names((await client.rpc('list_rooms', filters)).items);

  expect(await found({})).toEqual(['Small', 'Free', 'Booked', 'Closed']);
  expect(await found({ p_date: TUESDAY, p_slot: 'AM', p_people: 8 })).toEqual(['Free']);
  expect(await found({ p_date: TUESDAY, p_people: 8 })).toEqual(['Free', 'Booked']);
  expect(await found({ p_slot: 'DAY', p_people: 10 })).toEqual(['Booked', 'Closed']);
  expect(await found({ p_date: '2040-03-05' })).toEqual([]);
});

test('the equipment filter keeps the rooms that have all of it', async () => {
  await createRoom({ name: 'Both', equipment: ['wifi', 'projector', 'Piano'] });
  await createRoom({ name: 'One', equipment: ['wifi'] });
  await createRoom({ equipment: ['wifi', 'projector', 'screen'], active: false });

  const { items, equipment } = await client.rpc('list_rooms', {
    p_equipment: ['projector', 'wifi'],
  });
  expect([names(items), equipment.sort()]).toEqual([['Both'], ['Piano', 'projector', 'wifi']]);
});

test('alternatives are rooms as big on that day, and the nearest free days', async () => {
  const room = await createRoom();
  await createRoom({ name: 'Smaller', capacity: 6 });
  await createRoom({ name: 'Bigger', capacity: 20 });
  await bookRoom(client, { room: await createRoom({ name: 'Busy' }), date: TUESDAY, slot: 'DAY' });
  await bookRoom(client, { room, date: '2040-03-14' });
  await close(room, '2040-03-11');
  const args = { p_room_id: room.id, p_date: TUESDAY, p_slot: 'AM' };

  const { rooms, dates } = await client.rpc('room_alternatives', args);
  expect([names(rooms), dates]).toEqual([['Bigger'], ['2040-03-12', '2040-03-15', '2040-03-16']]);
  const forFive = await client.rpc('room_alternatives', { ...args, p_people: 5 });
  expect(names(forFive.rooms)).toEqual(['Smaller', 'Bigger']);
});

test('the weekly preview marks clashes, and its total is the sum of the invoices', async () => {
  const room = await createRoom({ price_half_day_cents: 1300 });
  await bookRoom(client, { room, date: '2040-03-20' });
  await close(room, '2040-04-03');
  const args = { p_room_id: room.id, p_slot: 'AM' };

  const { weeks, totals } = await client.rpc('weekly_preview', { ...args, p_date: TUESDAY });
  expect(weeks.at(-1).date).toBe('2040-05-29');
  expect(weeks.slice(0, 4).map(({ state }) => state)).toEqual(['free', 'taken', 'free', 'closed']);

  const dates = weeks.filter(({ state }) => state === 'free').map(({ date }) => date);
  const booked = await client.rpcOnce('book_room_dates', { ...args, p_dates: dates });
  const billed = booked.reduce((sum, { invoice }) => sum + invoice.total_ttc_cents, 0);
  expect([totals[dates.length].ttc_cents, billed]).toEqual([14110, 14110]);
});
