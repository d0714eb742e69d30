import { randomUUID } from 'node:crypto';

import { setUpCentre } from '../../dev/demo/centre.js';
import { shiftClock, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { samplePicture } from '../../dev/lib/samples.js';
import { runJobs } from '../../dev/lib/stack.js';
import { roomArgs } from '../support/centre.js';
import { bookRoom, countRows } from '../support/fixtures.js';

let staff;

beforeEach(async () => {
  staff = await createStaff();
});

const save = (args) => staff.rpc('save_room', roomArgs(args));

const uploadPhoto = async () => {
  const key = `${randomUUID()}.jpg`;
  await staff.supabase.storage
    .from('room-photos')
    .upload(key, samplePicture(), { contentType: 'image/jpeg' });
  return key;
};

test('a room can be prepared without the seller’s identity, but not published', async () => {
  const { id } = await save({ p_active: false });
  await expect(save({ p_room_id: id })).rejects.toMatchObject({ code: 'seller_identity_missing' });

  await setUpCentre();
  expect(await save({ p_room_id: id })).toMatchObject({ id, active: true });
});

test('a new price, a new name or a retired room leaves bookings and invoices as they are', async () => {
  await setUpCentre();
  const [client, room] = [await createPerson(), await save()];
  await bookRoom(client, { room });
  const records = () =>
    sql('select to_jsonb(b) as booking, to_jsonb(i) as invoice from bookings b, invoices i');
  const before = await records();

  await save({
    p_room_id: room.id,
    p_name: 'Cilaos',
    p_price_half_day_cents: 9000,
    p_active: false,
  });
  expect(await records()).toEqual(before);
  expect((await client.rpc('my_bookings')).items).toMatchObject([
    { status: 'confirmed', price_cents: 6000 },
  ]);
  await expect(bookRoom(client, { room, slot: 'PM' })).rejects.toMatchObject({
    code: 'room_unavailable',
  });
  expect((await staff.rpc('staff_rooms')).items).toMatchObject([{ name: 'Cilaos', active: false }]);
});

test('an edit keeps a colleague’s change, and is refused where both changed one field', async () => {
  await setUpCentre();
  const was = await save();
  const edit = (args) => save({ p_room_id: was.id, p_was: was, ...args });
  await edit({ p_price_day_cents: 12000, p_active: false });

  expect(await edit({ p_name: 'Cilaos' })).toMatchObject({
    name: 'Cilaos',
    price_day_cents: 12000,
    active: false,
  });
  await expect(edit({ p_price_day_cents: 11000 })).rejects.toMatchObject({ code: 'edit_clash' });
});

test('every field is checked, and equipment is tidied', async () => {
  await setUpCentre();
  for (const [args, code] of [
    [{ p_name: ' ' }, 'text_required'],
    [{ p_description: 'a'.repeat(501) }, 'text_too_long'],
    [{ p_capacity: 0 }, 'invalid_input'],
    [{ p_price_day_cents: -500 }, 'invalid_input'],
    [{ p_price_half_day_cents: null }, 'invalid_input'],
    [{ p_equipment: ['a'.repeat(41)] }, 'text_too_long'],
    [{ p_equipment: [...'abcdefghijklmnopqrstu'] }, 'invalid_input'],
    [{ p_photo_url: 'never-sent.jpg' }, 'file_missing'],
    [{ p_room_id: randomUUID() }, 'not_found'],
  ]) {
    await expect(save(args)).rejects.toMatchObject({ code });
  }
  expect((await save({ p_equipment: ['Wi-Fi', ' Écran 55" ', 'Wi-Fi '] })).equipment).toEqual([
    'Wi-Fi',
    'Écran 55"',
  ]);
});

test('a replaced photo is removed once it is a week old, and the present one stays', async () => {
  await setUpCentre();
  const { id } = await save({ p_photo_url: await uploadPhoto() });
  const { photo_url: name } = await save({ p_room_id: id, p_photo_url: await uploadPhoto() });

  await runJobs();
  expect(await countRows('storage.objects')).toBe(2);
  await shiftClock('8 days');
  await runJobs();
  expect(await sql('select name from storage.objects')).toEqual([{ name }]);
});
