import { setClock, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { startOnMonday } from '../support/centre.js';
import { countRows, createRoom } from '../support/fixtures.js';
import { invoiceNow } from '../support/invoices.js';
import { bookDates, createExtra, move } from '../support/rooms.js';

const TUESDAY = '2040-03-13';

let staff, client, room, coffee;

beforeEach(async () => {
  await startOnMonday();
  [staff, client, room] = await Promise.all([createStaff(), createPerson(), createRoom()]);
  coffee = await staff.rpcOnce('save_extra', {
    p_name: 'Coffee break',
    p_price_cents: 450,
    p_per_person: true,
    p_room_ids: [room.id],
  });
});

const book = async (options, args, date = TUESDAY) =>
  (await bookDates(client, room, [date], { p_options: options, ...args }))[0];
const coffeeFor = (people) => ({ extra_ids: [coffee.id], people });

test('60.00 with coffee for 8 at 4.50 gives 96.00, VAT of 8.16 and a total of 104.16', async () => {
  const { invoice } = await book(coffeeFor(8), { p_price_cents: 9600 });
  expect(await invoiceNow(invoice)).toMatchObject({
    lines: [
      { label: 'Location Room A, le 13/03/2040, matin', qty: 1, unitCents: 6000 },
      { label: 'Coffee break', qty: 8, unitCents: 450 },
    ],
    total_ht_cents: 9600,
    vat_cents: 816,
    total_ttc_cents: 10416,
  });
});

test('the head count, the note and the extras are checked', async () => {
  const elsewhere = await createExtra([await createRoom()]);
  for (const [options, code] of [
    [coffeeFor(9), 'too_many_people'],
    [coffeeFor(null), 'people_required'],
    [coffeeFor(0), 'invalid_input'],
    [coffeeFor(2.5), 'invalid_input'],
    [{ extra_ids: coffee.id }, 'invalid_input'],
    [[coffee.id], 'invalid_input'],
    [{ extra_ids: [elsewhere.id], people: 2 }, 'extra_unavailable'],
    [{ note: 'a'.repeat(501) }, 'text_too_long'],
  ]) {
    await expect(book(options)).rejects.toMatchObject({ code });
  }
  await expect(book(coffeeFor(8), { p_price_cents: 6000 })).rejects.toMatchObject({
    code: 'price_changed',
    details: { ttc_cents: 10416 },
  });
  expect(await countRows('bookings')).toBe(0);
});

test('a booking keeps its extras as they were sold, and adds others at today’s price', async () => {
  const booking = await book(coffeeFor(8));
  await staff.rpc('delete_extra', { p_extra_id: coffee.id });
  const projector = await createExtra([room], {
    name: 'Projector',
    price_cents: 1500,
    per_person: false,
  });
  const total = async (args) =>
    (await invoiceNow((await move(client, booking, args)).invoice)).total_ht_cents;

  expect(await total({ p_date: '2040-03-14' })).toBe(9600);
  expect(await total({ p_options: { extra_ids: [projector.id, coffee.id], people: 4 } })).toBe(
    9300,
  );
  await expect(total({ p_room_id: (await createRoom()).id })).rejects.toMatchObject({
    code: 'extra_unavailable',
  });
  expect(await total({ p_options: { extra_ids: [] } })).toBe(6000);
});

test('two colleagues edit an extra without undoing each other', async () => {
  const save = (args) =>
    staff.rpcOnce('save_extra', {
      p_extra_id: coffee.id,
      p_name: coffee.name,
      p_price_cents: 450,
      p_per_person: true,
      p_room_ids: [room.id],
      p_was: coffee,
      ...args,
    });
  await save({ p_price_cents: 500 });
  expect(await save({ p_name: 'Tea' })).toMatchObject({ name: 'Tea', price_cents: 500 });
  await expect(save({ p_price_cents: 600 })).rejects.toMatchObject({ code: 'edit_clash' });
  await expect(save({ p_price_cents: -1 })).rejects.toMatchObject({ code: 'invalid_input' });
  expect((await client.rpc('room_availability', { p_room_id: room.id })).extras).toEqual([
    { id: coffee.id, name: 'Tea', price_cents: 500, per_person: true },
  ]);
});

test('the agenda lists what is left to prepare today and tomorrow', async () => {
  await book(coffeeFor(2));
  await book(coffeeFor(8), { p_slot: 'PM' });
  await book({ note: 'U shape' }, {}, '2040-03-14');
  await book({ people: 3 }, { p_slot: 'PM' }, '2040-03-14');
  await book(coffeeFor(5), {}, '2040-03-15');
  await setClock('2040-03-13T13:00:00+04:00');

  expect((await staff.rpc('staff_agenda', { p_date: '2040-05-01' })).to_prepare).toMatchObject([
    { date: TUESDAY, slot: 'PM', people: 8, extras: [{ name: 'Coffee break' }] },
    { date: '2040-03-14', note: 'U shape' },
  ]);
});

test('a room never booked can be deleted, and leaves the extras that it offered', async () => {
  const spare = await createRoom();
  await sql('update extras set room_ids = room_ids || $1::uuid', [spare.id]);
  await client.rpc('cancel_booking', { p_booking_id: (await book()).id });

  await expect(staff.rpc('delete_room', { p_room_id: room.id })).rejects.toMatchObject({
    code: 'room_has_bookings',
  });
  await staff.rpc('delete_room', { p_room_id: spare.id });
  expect((await staff.rpc('staff_rooms')).items).toMatchObject([
    { id: room.id, can_delete: false },
  ]);
  expect((await staff.rpc('staff_extras')).items).toMatchObject([{ room_ids: [room.id] }]);
});
