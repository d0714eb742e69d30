import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { startOnMonday } from '../support/centre.js';
import { countRows } from '../support/fixtures.js';
import {
  accept,
  apply,
  createEvent,
  eventEdit,
  hold,
  statusOnMap,
  withdraw,
} from '../support/popup.js';

const TERMS = { p_width_m: 2.5, p_depth_m: 2, p_price_cents: 3000 };

let staff;
beforeEach(async () => {
  await startOnMonday();
  staff = await createStaff();
});

const on = ({ id }, name, args) => staff.rpc(name, { p_event_id: id, ...args });
const generate = (event, args) =>
  on(event, 'generate_spots', { p_rows: 2, p_cols: 3, ...TERMS, ...args });
const setStatus = (event, status) => on(event, 'set_event_status', { p_status: status });
const saveEvent = (args) =>
  staff.rpcOnce('save_event', {
    p_title: 'Night market',
    p_description: '',
    p_start_date: '2040-04-06',
    p_end_date: '2040-04-07',
    p_apply_deadline: '2040-03-30T18:00:00+04:00',
    ...args,
  });

test('an event opens once the centre has an identity and the map has spots', async () => {
  const event = await saveEvent();
  await expect(setStatus(event, 'open')).rejects.toMatchObject({ code: 'seller_identity_missing' });
  await setUpCentre();
  await expect(setStatus(event, 'open')).rejects.toMatchObject({ code: 'map_empty' });

  await generate(event, { p_aisle_every: 2 });
  expect((await setStatus(event, 'open')).phase).toBe('open');
  const { spots } = await on(event, 'staff_event');
  expect(spots.map(({ label, col }) => `${label}@${col}`).join(' ')).toBe(
    'A1@1 A2@2 A3@4 B1@1 B2@2 B3@4',
  );
});

test('dates, sizes, labels and the number of spots are checked', async () => {
  const event = await saveEvent();
  await generate(event, { p_rows: 20, p_cols: 20 });
  const saveSpot = (args) =>
    on(event, 'save_spot', { p_row: 1, p_col: 1, p_label: 'Z9', ...TERMS, ...args });
  for (const [code, attempt] of [
    ['invalid_input', () => saveEvent({ p_end_date: '2040-04-05' })],
    ['invalid_input', () => saveEvent({ p_apply_deadline: '2040-04-07T20:00:00Z' })],
    ['invalid_input', () => saveSpot({ p_width_m: 0.4 })],
    ['invalid_input', () => saveSpot({ p_price_cents: -1 })],
    ['spot_label_taken', () => saveSpot({ p_label: ' b2 ' })],
    ['too_many_spots', () => saveSpot({ p_row: 21 })],
    ['too_many_spots', () => generate(event, { p_rows: 21, p_cols: 20 })],
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code });
  }
  expect(await countRows('spots')).toBe(400);
});

test('a spot that is held, applied for or allocated stays on the map', async () => {
  const event = await createEvent();
  const { A1, A2, A3 } = event.spots;
  const remove = ({ id }) => staff.rpc('remove_spot', { p_spot_id: id });
  const applicant = await createPerson();
  await hold(await createPerson(), A1);
  const pending = await apply(applicant, A2);
  await accept(staff, await apply(await createPerson(), A3));

  for (const spot of [A1, A2, A3]) {
    await expect(remove(spot)).rejects.toMatchObject({ code: 'spot_in_use' });
  }
  await expect(generate(event)).rejects.toMatchObject({ code: 'map_in_use' });
  await expect(on(event, 'delete_event')).rejects.toMatchObject({ code: 'event_has_applications' });

  await setClock('2040-03-05T10:15:00+04:00');
  await withdraw(applicant, pending);
  await Promise.all([remove(A1), remove(A2)]);
  expect(await countRows('spots')).toBe(10);
  expect((await applicant.rpc('my_applications')).items[0].spot).toMatchObject({
    id: null,
    label: 'A2',
  });
});

test('a copied map has every spot free', async () => {
  const earlier = await createEvent();
  await accept(staff, await apply(await createPerson(), earlier.spots.B3));
  const event = await saveEvent();
  await on(event, 'copy_spots', { p_from_event_id: earlier.id });
  await expect(on(event, 'copy_spots', { p_from_event_id: event.id })).rejects.toMatchObject({
    code: 'map_empty',
  });
  expect((await on(event, 'staff_event')).event).toMatchObject({ total_spots: 12, free_spots: 12 });
});

test('closing an event ends its holds and keeps its applications', async () => {
  const event = await createEvent();
  const client = await createPerson();
  await hold(client, event.spots.A1);
  const pending = await apply(await createPerson(), event.spots.A2);
  await setStatus(event, 'closed');

  expect(await statusOnMap(staff, event.spots.A1)).toBe('available');
  await expect(apply(client, event.spots.A1)).rejects.toMatchObject({ code: 'event_closed' });
  expect((await accept(staff, pending)).status).toBe('accepted');
});

test('an event reads Draft until it has been opened, and is never edited into the past', async () => {
  const draft = await saveEvent();
  expect([draft.phase, (await setStatus(draft, 'closed')).phase]).toEqual(['draft', 'draft']);
  const live = await createEvent();
  const past = {
    p_start_date: '2040-03-03',
    p_end_date: '2040-03-04',
    p_apply_deadline: '2040-03-01',
  };
  await expect(staff.rpc('save_event', eventEdit(live, past))).rejects.toMatchObject({
    code: 'event_in_past',
  });
  expect((await setStatus(live, 'closed')).phase).toBe('closed');
});

test('an edit of an event or a spot changes only what the person changed', async () => {
  const event = await saveEvent({ p_hours: '9:00–18:00', p_required_documents: ['id_card'] });
  const edit = (args) => staff.rpc('save_event', eventEdit(event, { p_was: event, ...args }));
  await edit({ p_end_date: '2040-04-08' });
  expect(await edit({ p_title: 'Day market' })).toMatchObject({
    title: 'Day market',
    end_date: '2040-04-08',
    hours: '9:00–18:00',
    required_documents: ['id_card'],
  });
  await expect(edit({ p_title: 'Fair' })).rejects.toMatchObject({ code: 'edit_clash' });

  await generate(event);
  const firstSpot = async () => (await on(event, 'staff_event')).spots[0];
  const was = await firstSpot();
  const editSpot = (args) =>
    on(event, 'save_spot', { p_row: 1, p_col: 1, p_label: 'A1', ...TERMS, p_was: was, ...args });
  await editSpot({ p_price_cents: 9000 });
  await editSpot({ p_width_m: 4 });
  expect(await firstSpot()).toMatchObject({ price_cents: 9000, width_m: 4 });
  await expect(editSpot({ p_price_cents: 100 })).rejects.toMatchObject({ code: 'edit_clash' });
  await staff.rpc('remove_spot', { p_spot_id: was.id });
  await expect(editSpot({ p_depth_m: 4 })).rejects.toMatchObject({ code: 'map_changed' });
});

test('several spots are priced, sized or removed together, all or none', async () => {
  const event = await createEvent();
  const row = (letter) => ({ p_spot_ids: [1, 2, 3, 4].map((n) => event.spots[letter + n].id) });
  await hold(await createPerson(), event.spots.B2);
  await on(event, 'update_spots', { ...row('A'), p_price_cents: 7000 });
  await on(event, 'update_spots', { ...row('A'), p_width_m: 4.5 });
  await on(event, 'remove_spots', row('C'));
  await expect(on(event, 'remove_spots', row('B'))).rejects.toMatchObject({
    code: 'spot_in_use',
    details: { label: 'B2' },
  });
  expect(await countRows('spots')).toBe(8);
  expect(await countRows('spots where (price_cents, width_m, depth_m) = (7000, 4.5, 2)')).toBe(4);
});

test('a landmark never shares a place with a spot, and is copied with the map', async () => {
  const [earlier, event] = [await createEvent(), await saveEvent()];
  const place = { p_row: 0, p_col: 1 };
  await on(earlier, 'set_landmark', { ...place, p_kind: 'entrance' });
  for (const attempt of [
    () => on(earlier, 'set_landmark', { p_row: 1, p_col: 1, p_kind: 'stage' }),
    () => on(earlier, 'save_spot', { ...place, p_label: 'Z9', ...TERMS }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code: 'map_changed' });
  }
  await on(event, 'copy_spots', { p_from_event_id: earlier.id });
  await on(earlier, 'set_landmark', place);
  expect((await on(earlier, 'event_map')).landmarks).toEqual([]);
  expect((await on(event, 'event_map')).landmarks).toEqual([{ row: 0, col: 1, kind: 'entrance' }]);
});
