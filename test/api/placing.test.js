import { insert, setClock, sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { startOnMonday } from '../support/centre.js';
import { countRows } from '../support/fixtures.js';
import { delivered, subjectsFor } from '../support/mail.js';
import {
  accept,
  apply,
  createEvent,
  createExhibitor,
  hold,
  mapFor,
  storedSpot,
} from '../support/popup.js';
import { race } from '../support/race.js';

let event, spots, staff;
beforeEach(async () => {
  await startOnMonday();
  [event, staff] = [await createEvent(), await createStaff()];
  ({ spots } = event);
  await sql(`update spots set price_cents = 6000 where label like 'C_'`);
});

const on = (name, args) => staff.rpc(name, { p_event_id: event.id, ...args });
const allocate = (spot, client) =>
  staff.rpcOnce('allocate_spot', {
    p_spot_id: spot.id,
    p_user_id: client.id,
    p_brand_name: 'Ti Kaz',
    p_category: 'Crafts',
  });
const moving = ({ application }, spot, args) => ({
  p_application_id: application.id,
  p_spot_id: spot.id,
  ...args,
});
const statusOf = async (spot) => (await storedSpot(spot)).status;

test('a client without a login is given a stall and its invoice, even past the deadline', async () => {
  const caller = await insert('profiles', {
    full_name: 'Marie Grondin',
    email: 'marie@example.test',
  });
  await setClock('2040-04-01T10:00:00+04:00');
  expect(await allocate(spots.B3, caller)).toMatchObject({
    status: 'accepted',
    invoice: { total_ttc_cents: 4883, due_date: '2040-04-04' },
  });
  expect(subjectsFor(await delivered(), caller.email)).toEqual(['Votre stand : Makers’ market']);

  const walkIn = await insert('profiles', { full_name: 'Paul Payet' });
  await expect(allocate(spots.A1, caller)).rejects.toMatchObject({ code: 'client_has_spot' });
  await expect(allocate(spots.B3, walkIn)).rejects.toMatchObject({ code: 'spot_taken' });
  expect((await allocate(spots.A1, walkIn)).status).toBe('accepted');
});

test('a blocked spot is refused to clients, keeps its note from them, and can be given', async () => {
  const client = await createPerson();
  await on('block_spots', { p_spot_ids: [spots.A1.id, spots.A2.id], p_note: 'Town hall' });
  await expect(hold(client, spots.A1)).rejects.toMatchObject({ code: 'spot_taken' });
  const map = await mapFor(client, event);
  expect(map.event).toMatchObject({ free_spots: 10, blocked_spots: 2 });
  expect(JSON.stringify(map)).not.toContain('Town hall');
  expect((await client.supabase.from('spots').select('block_note')).error.code).toBe('42501');

  await allocate(spots.A1, client);
  expect((await on('staff_event')).block_notes).toEqual({ [spots.A2.id]: 'Town hall' });
});

test('staff see who holds a spot, and release it', async () => {
  const client = await createPerson();
  await hold(client, spots.B3);
  expect((await on('staff_event')).holds_by_spot).toMatchObject({
    [spots.B3.id]: { client: { id: client.id }, is_offer: false },
  });
  await on('release_client', { p_user_id: client.id });
  await on('release_client', { p_user_id: client.id });
  expect(await statusOf(spots.B3)).toBe('available');
  expect(subjectsFor(await delivered(), client.email)).toEqual([
    'Your hold has ended: Makers’ market',
  ]);
});

test('a move keeps the price unless staff say otherwise, and carries the payment', async () => {
  const exhibitor = await createExhibitor(staff, spots.A1);
  await payInvoice(staff, exhibitor.application.invoice);
  await sql('delete from private.outbox');

  await staff.rpc('move_exhibitor', moving(exhibitor, spots.C1));
  expect(await staff.rpc('move_exhibitor', moving(exhibitor, spots.C1))).toMatchObject({
    spot: { label: 'C1', price_cents: 4500 },
    invoice: { status: 'paid', label: expect.stringContaining('Emplacement C1') },
  });
  expect([await statusOf(spots.A1), await statusOf(spots.C1)]).toEqual(['available', 'allocated']);
  expect(await delivered()).toMatchObject([
    { text: expect.stringContaining('spot A1 to spot C1') },
  ]);

  const repriced = (spot) =>
    staff.rpc('move_exhibitor', moving(exhibitor, spot, { p_keep_price: false }));
  expect((await repriced(spots.C2)).invoice).toMatchObject({
    total_ttc_cents: 6510,
    balance_cents: 1627,
  });
  expect((await exhibitor.rpc('home')).next_stall).toMatchObject({ label: 'C2' });
});

test('a move keeps its VAT rate with its price, and takes today’s with a new price', async () => {
  const exhibitor = await createExhibitor(staff, spots.A1);
  await sql('update centre set vat_rate_bp = 2000');
  const totalAt = async (spot, args) =>
    (await staff.rpc('move_exhibitor', moving(exhibitor, spot, args))).invoice.total_ttc_cents;
  expect(await totalAt(spots.C1)).toBe(4883);
  expect(await totalAt(spots.C2, { p_keep_price: false })).toBe(7200);
});

test('two exhibitors swap once, however many ask, and never with someone unseen', async () => {
  const exhibitor = await createExhibitor(staff, spots.A1);
  const applicant = { application: await apply(await createPerson(), spots.C1) };
  await hold(await createPerson(), spots.B1);
  for (const spot of [spots.C1, spots.B1]) {
    await expect(staff.rpc('move_exhibitor', moving(exhibitor, spot))).rejects.toMatchObject({
      code: 'map_changed',
    });
  }

  const outcomes = await race([
    [
      staff,
      'move_exhibitor',
      moving(exhibitor, spots.C1, { p_swap_with: applicant.application.id }),
    ],
    [
      staff,
      'move_exhibitor',
      moving(applicant, spots.A1, { p_swap_with: exhibitor.application.id }),
    ],
  ]);
  expect(outcomes.map(({ result }) => result.spot.label)).toEqual(['C1', 'A1']);
  expect([await statusOf(spots.A1), await statusOf(spots.C1)]).toEqual(['held', 'allocated']);
  expect(await countRows('credit_notes')).toBe(1);
});

test('review counts each category, and a decision names the next application', async () => {
  const elsewhere = await apply(await createPerson());
  await createExhibitor(staff, spots.A1);
  const reviewed = await apply(await createPerson(), spots.A2);
  const next = await apply(await createPerson(), spots.A3, { p_category: 'Art' });

  expect(await staff.rpc('staff_application', { p_application_id: reviewed.id })).toMatchObject({
    event: { start_date: '2040-04-04' },
    categories: [
      { category: 'Art', accepted: 0, pending: 1 },
      { category: 'Crafts', accepted: 1, pending: 0 },
    ],
  });
  expect((await accept(staff, reviewed)).next_id).toBe(next.id);
  expect((await accept(staff, next)).next_id).toBe(elsewhere.id);
  expect((await accept(staff, elsewhere)).next_id).toBeNull();
});
