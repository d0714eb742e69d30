import { setUpCentre } from '../../dev/demo/centre.js';
import { connections, setClock, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { startOnMonday } from '../support/centre.js';
import { countRows } from '../support/fixtures.js';
import { delivered, subjectsFor } from '../support/mail.js';
import {
  alertKinds,
  applicationFor,
  apply,
  createEvent,
  eventEdit,
  hold,
  joinList,
  mapFor,
  statusOnMap,
  storedSpot,
  withdraw,
} from '../support/popup.js';
import { race } from '../support/race.js';

// A market of two spots, both applied for, with three clients in line.
let event, A1, A2, staff, owners, applications, first, second, third, passerBy;
beforeEach(async () => {
  await startOnMonday();
  event = await createEvent({ rows: 1, cols: 2 });
  ({ A1, A2 } = event.spots);
  [staff, first, second, third, passerBy, ...owners] = await Promise.all([
    createStaff(),
    ...Array.from({ length: 6 }, () => createPerson()),
  ]);
  applications = [await apply(owners[0], A1), await apply(owners[1], A2)];
  for (const person of [first, second, third]) await joinList(person, event);
});

const on = (person, name, args) => person.rpc(name, { p_event_id: event.id, ...args });
const freeA1 = () => withdraw(owners[0], applications[0]);
const holderOf = async (spot) => (await storedSpot(spot)).held_by;
const placeOf = async (person) => (await mapFor(person, event)).waiting_place;
const places = () => Promise.all([first, second, third].map(placeOf));

test('a client joins only a full market, without a spot, and keeps their place', async () => {
  await joinList(first, event);
  expect(await places()).toEqual([1, 2, 3]);
  await expect(joinList(owners[0], event)).rejects.toMatchObject({ code: 'already_applied' });

  const other = await createEvent({ rows: 1, cols: 1 });
  await expect(joinList(passerBy, other)).rejects.toMatchObject({ code: 'spots_free' });
  await hold(passerBy, other.spots.A1);
  await expect(joinList(passerBy, other)).rejects.toMatchObject({ code: 'already_holding' });

  await on(second, 'leave_waiting_list');
  expect(await places()).toEqual([1, null, 2]);
});

test('a freed spot is held 24 hours for the first in line, who is told', async () => {
  await freeA1();
  const { hold: offer } = await mapFor(first, event);
  expect(offer).toMatchObject({ label: 'A1', is_offer: true });
  expect(new Date(offer.held_until)).toEqual(new Date('2040-03-06T10:00:00+04:00'));
  expect(await places()).toEqual([null, 1, 2]);
  expect(await alertKinds(first)).toEqual(['stall_offered']);
  await expect(on(first, 'leave_waiting_list')).rejects.toMatchObject({ code: 'offer_waiting' });

  const mails = await delivered();
  expect(mails).toMatchObject([{ to: first.email }]);
  expect(mails[0].text).toMatch(/Spot A1, at €45.00 .* until Tuesday,? 6 March 2040 at 10:00/);
});

test('with no job running, a passer-by never gets a freed spot, even after an offer lapses', async () => {
  const isRefused = async () => {
    for (const attempt of [hold, apply]) {
      await expect(attempt(passerBy, A1)).rejects.toMatchObject({ code: 'spot_taken' });
    }
  };
  await freeA1();
  await isRefused();

  await setClock('2040-03-06T10:00:00+04:00');
  await isRefused();
  await expect(apply(first, A1)).rejects.toMatchObject({ code: 'spot_taken' });
  expect(await alertKinds(second)).toEqual(['stall_offered']);

  await setClock('2040-03-09T10:00:00+04:00');
  expect((await passerBy.rpc('open_events')).items).toMatchObject([{ free_spots: 0 }]);
  expect(await holderOf(A1)).toBe(third.id);

  await setClock('2040-03-10T10:00:00+04:00');
  expect((await hold(passerBy, A1)).hold).toMatchObject({ is_offer: false });
  expect(await places()).toEqual([null, null, null]);
});

test('two spots freed at once go to the first two in line, whoever races for them', async () => {
  const outcomes = await race([
    ...applications.map(({ id }, at) => [
      owners[at],
      'withdraw_application',
      { p_application_id: id },
    ]),
    [passerBy, 'hold_spot', { p_spot_id: A1.id }],
    [third, 'submit_application', applicationFor(A2)],
  ]);
  expect(outcomes.map(({ code }) => code)).toEqual([
    undefined,
    undefined,
    'spot_taken',
    'spot_taken',
  ]);
  expect([await holderOf(A1), await holderOf(A2)].sort()).toEqual([first.id, second.id].sort());
});

test('declining or applying takes a client off the list for good', async () => {
  await freeA1();
  await on(first, 'release_spot');
  await withdraw(second, await apply(second, A1));
  expect(await holderOf(A1)).toBe(third.id);
  await withdraw(owners[1], applications[1]);
  expect(await statusOnMap(passerBy, A2)).toBe('available');
  expect((await delivered()).map(({ to }) => to)).toEqual([third.email]);

  await setClock('2040-03-05T20:00:00+04:00');
  const { hold: moved } = await hold(third, A2);
  expect(moved).toMatchObject({ label: 'A2', is_offer: true });
  expect(new Date(moved.held_until)).toEqual(new Date('2040-03-06T10:00:00+04:00'));
  await on(third, 'release_spot');
  expect(new Date((await hold(third, A1)).hold.held_until)).toEqual(
    new Date('2040-03-05T20:15:00+04:00'),
  );
});

test('a spot that staff add or unblock goes to the list, and so does a hold that lapses', async () => {
  const A3 = { p_row: 1, p_col: 3, p_label: 'A3', p_width_m: 3, p_depth_m: 2, p_price_cents: 4500 };
  await on(staff, 'save_spot', A3);
  await on(staff, 'save_spot', A3);
  const { spot_id: id } = (await mapFor(first, event)).hold;
  await on(staff, 'release_client', { p_user_id: first.id, p_block: true });
  expect(await places()).toEqual([1, 2, 3]);
  await on(staff, 'block_spots', { p_spot_ids: [id], p_blocked: false });
  await on(staff, 'release_client', { p_user_id: first.id });
  expect(await holderOf({ id })).toBe(second.id);
  expect(subjectsFor(await delivered(), first.email)).toEqual([
    'The spot offered to you is unavailable: Makers’ market',
    'You have left the waiting list: Makers’ market',
  ]);

  const other = await createEvent({ rows: 1, cols: 1 });
  await hold(passerBy, other.spots.A1);
  await joinList(first, other);
  await setClock('2040-03-05T10:15:00+04:00');
  await runJobs();
  expect(await holderOf(other.spots.A1)).toBe(first.id);
});

test('an offer ends at the deadline, and none goes out after it or once the event is closed', async () => {
  await setUpCentre();
  await setClock('2040-03-25T12:00:00+04:00');
  await freeA1();
  await on(staff, 'set_event_status', { p_status: 'closed' });
  expect(await places()).toEqual([1, 2, 3]);
  expect(subjectsFor(await delivered(), first.email)).toEqual([
    'Applications are closed: Makers’ market',
  ]);

  await on(staff, 'set_event_status', { p_status: 'open' });
  expect(await storedSpot(A1)).toMatchObject({
    held_by: first.id,
    held_until: event.apply_deadline,
  });
  await setClock('2040-03-25T18:00:00+04:00');
  await withdraw(owners[1], applications[1]);
  await runJobs();
  expect(await countRows('spots where held_by is not null')).toBe(0);

  await staff.rpc(
    'save_event',
    eventEdit(event, { p_apply_deadline: '2040-03-30T18:00:00+04:00' }),
  );
  expect([await holderOf(A1), await holderOf(A2)]).toEqual([second.id, third.id]);
});

test('staff see the list, and no client learns who is on it', async () => {
  await freeA1();
  expect((await on(staff, 'staff_waiting_list')).items).toMatchObject([
    { id: first.id, place: null, offer: { label: 'A1' } },
    { id: second.id, place: 1, offer: null },
    { id: third.id, place: 2, offer: null },
  ]);
  const seen = await Promise.all([
    mapFor(second, event),
    joinList(second, event),
    second.rpc('open_events'),
    second.rpc('home'),
    owners[1].rpc('my_application', { p_application_id: applications[1].id }),
  ]);
  expect(JSON.stringify(seen)).not.toMatch(
    new RegExp(`${first.id}|${third.id}|held_by|held_until`),
  );
});

test('a user deleted from the dashboard frees their spot and leaves the list', async () => {
  await sql('delete from auth.users where id = $1', [first.id]);
  await sql('delete from auth.users where id = $1', [owners[0].id]);
  expect(await holderOf(A1)).toBe(second.id);
  await sql('delete from auth.users where id = $1', [second.id]);
  expect(await holderOf(A1)).toBe(third.id);
});

test('a client whose deletion is under way holds nobody up, and loses no turn if it fails', async () => {
  const deletion = await connections().connect();
  await deletion.query(`begin; select from profiles where id = '${first.id}' for update`);
  try {
    await freeA1();
    await expect(hold(passerBy, A1)).rejects.toMatchObject({ code: 'spot_taken' });
  } finally {
    await deletion.query('rollback').finally(() => deletion.release());
  }
  expect((await mapFor(first, event)).hold).toMatchObject({ label: 'A1' });
});
