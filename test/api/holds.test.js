import { setClock, sql } from '../../dev/lib/database.js';
import { createPerson } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { startOnMonday } from '../support/centre.js';
import { countRows, createAccounts } from '../support/fixtures.js';
import { apply, createEvent, hold, statusOnMap, storedSpot, withdraw } from '../support/popup.js';
import { race } from '../support/race.js';

const at = (time) => setClock(`2040-03-05T${time}+04:00`);

let x;
let y;
let event;
let spots;
beforeEach(async () => {
  await startOnMonday();
  [x, y, event] = [await createPerson(), await createPerson(), await createEvent()];
  ({ spots } = event);
});

test('of 50 clients who pick one spot at once, one holds it', async () => {
  const people = await createAccounts(50);
  const outcomes = await race(
    people.map((person) => [person, 'hold_spot', { p_spot_id: spots.B3.id }]),
  );

  expect(outcomes.filter(({ code }) => code === 'spot_taken')).toHaveLength(49);
  const winner = people[outcomes.findIndex(({ result }) => result)];
  expect((await storedSpot(spots.B3)).held_by).toBe(winner.id);
});

test('a client who picks every spot at once ends with one hold', async () => {
  const outcomes = await race(
    Object.values(spots).map(({ id }) => [x, 'hold_spot', { p_spot_id: id }]),
  );
  expect(outcomes.filter(({ code }) => code)).toEqual([]);
  expect(await countRows(`spots where status = 'held'`)).toBe(1);
});

test('with no job running, a hold ends after 15 minutes and the next client has the spot', async () => {
  await hold(x, spots.B3);
  await at('10:14:59');
  await hold(x, spots.B3);
  await expect(hold(y, spots.B3)).rejects.toMatchObject({ code: 'spot_taken' });

  await at('10:15:01');
  expect(await statusOnMap(y, spots.B3)).toBe('available');
  await hold(y, spots.B3);
  await expect(apply(x, spots.B3)).rejects.toMatchObject({ code: 'spot_taken' });
  await x.rpc('release_spot', { p_event_id: event.id });
  expect((await storedSpot(spots.B3)).held_by).toBe(y.id);
});

test('a lapsed hold can still be submitted, and a submitted spot never expires', async () => {
  await hold(x, spots.B3);
  await hold(y, spots.A1);
  await at('11:00:00');
  await apply(x, spots.B3);

  await at('23:00:00');
  expect((await runJobs()).expireHolds).toEqual({ expired: 1 });
  expect(await storedSpot(spots.A1)).toMatchObject({ status: 'available', held_by: null });
  expect(await statusOnMap(y, spots.B3)).toBe('held');
  await expect(hold(y, spots.B3)).rejects.toMatchObject({ code: 'spot_taken' });
});

test('a hold moves, stays when the move is refused, and is released', async () => {
  await hold(y, spots.C1);
  await hold(x, spots.A1);
  await hold(x, spots.B3);
  await expect(hold(x, spots.C1)).rejects.toMatchObject({ code: 'spot_taken' });
  expect([await statusOnMap(y, spots.A1), await statusOnMap(y, spots.B3)]).toEqual([
    'available',
    'held',
  ]);

  expect((await x.rpc('release_spot', { p_event_id: event.id })).hold).toBeNull();
  expect(await statusOnMap(y, spots.B3)).toBe('available');
});

test('nothing tells a client who holds a spot', async () => {
  await hold(x, spots.B3);
  const seen = [
    await y.rpc('event_map', { p_event_id: event.id }),
    await y.rpc('open_events'),
    await hold(y, spots.B3).catch((error) => ({ ...error })),
  ];
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${x.id}|held_by|held_until`));

  const table = () => y.supabase.from('spots');
  expect((await table().select('held_by')).error.code).toBe('42501');
  expect((await table().select('id').eq('held_by', x.id)).error.code).toBe('42501');
});

test('a refresh carries the spots only when one has changed', async () => {
  const refresh = (version) =>
    y.rpc('event_map', { p_event_id: event.id, p_known_version: version });
  const { version } = await refresh();
  expect((await refresh(version)).spots).toBeNull();
  await hold(x, spots.B3);
  expect((await refresh(version)).spots).toHaveLength(12);
});

test('the list counts free spots and gives the lowest price among them', async () => {
  await sql(`update spots set price_cents = 2000 where label = 'A1'`);
  await createEvent({ status: 'closed' });
  const listed = async () => (await y.rpc('open_events')).items;
  expect(await listed()).toMatchObject([{ free_spots: 12, lowest_price: { ttc_cents: 2170 } }]);
  await hold(x, spots.A1);
  expect(await listed()).toMatchObject([{ free_spots: 11, lowest_price: { ttc_cents: 4883 } }]);
});

test('holds are limited to 120 an hour', async () => {
  await hold(x, spots.A1);
  await sql('update private.rate_windows set uses = 119');
  await hold(x, spots.A2);
  await expect(hold(x, spots.A3)).rejects.toMatchObject({
    code: 'rate_limited',
    details: { max: 120, minutes: 60 },
  });
  await at('11:00:00');
  expect((await hold(x, spots.A3)).hold.label).toBe('A3');
});

test('a client holds for 60 minutes in any 24 hours of an event, and can still apply', async () => {
  const holdAt = async (time, spot) => {
    await at(time);
    return new Date((await hold(x, spot)).hold.held_until);
  };
  for (const time of ['10:00:00', '10:15:00', '10:30:00']) await holdAt(time, spots.A1);
  await holdAt('10:40:00', spots.A2);
  await at('10:50:00');
  await x.rpc('release_spot', { p_event_id: event.id });
  expect(await holdAt('12:00:00', spots.A1)).toEqual(new Date('2040-03-05T12:10:00+04:00'));

  await expect(holdAt('23:00:00', spots.A1)).rejects.toMatchObject({ code: 'hold_limit' });
  await hold(x, (await createEvent()).spots.A1);
  await withdraw(x, await apply(x, spots.A1));
  await setClock('2040-03-06T10:05:00+04:00');
  expect(new Date((await hold(x, spots.A1)).hold.held_until)).toEqual(
    new Date('2040-03-06T10:10:00+04:00'),
  );
});

test('a hold ends at the deadline', async () => {
  await setClock('2040-03-25T17:58:00+04:00');
  expect(new Date((await hold(x, spots.A1)).hold.held_until)).toEqual(event.apply_deadline);
});
