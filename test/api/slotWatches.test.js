import { dayFromToday, setClock, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { closureArgs, startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createRoom } from '../support/fixtures.js';
import { delivered, subjectsFor } from '../support/mail.js';
import { cancel, move, slotArgs } from '../support/rooms.js';

const TUESDAY = '2040-03-13';

let holder, watcher, room, booking;

beforeEach(async () => {
  await startOnMonday();
  [holder, watcher, room] = await Promise.all([createPerson(), createPerson(), createRoom()]);
  booking = await bookRoom(holder, { room, date: TUESDAY, slot: 'DAY' });
  await watcher.rpc('watch_slot', slotArgs(room, TUESDAY));
});

const alertsOf = async (person) => (await person.rpc('home')).alerts;
const queuedAfterJob = async () => {
  await sql('select tell_slot_watchers()');
  return countRows(`private.outbox where kind = 'slot_freed'`);
};

test('those waiting for a slot that frees up get one e-mail and an alert, until one books it', async () => {
  const [second, wholeDay] = [await createPerson({ language: 'fr' }), await createPerson()];
  await second.rpc('watch_slot', slotArgs(room, TUESDAY));
  await wholeDay.rpc('watch_slot', slotArgs(room, TUESDAY, 'DAY'));
  expect(await alertsOf(watcher)).toEqual([]);

  await move(holder, booking, { p_slot: 'PM' });
  await sql('delete from private.outbox');
  const mails = [...(await delivered()), ...(await delivered())];
  expect([watcher, second, wholeDay].map(({ email }) => subjectsFor(mails, email))).toEqual([
    ['Now free: Room A, 13 March 2040'],
    ['Créneau libéré : Room A, le 13 mars 2040'],
    [],
  ]);
  expect(await alertsOf(watcher)).toMatchObject([
    { kind: 'slot_freed', params: { roomId: room.id, date: TUESDAY, slot: 'AM' } },
  ]);

  await sql('delete from private.outbox');
  const won = await bookRoom(second, { room, date: TUESDAY });
  expect([await alertsOf(watcher), await queuedAfterJob()]).toEqual([[], 0]);
  await cancel(second, won);
  expect([await alertsOf(second), await queuedAfterJob()]).toEqual([[], 1]);
});

test('an e-mail that has not left is taken back once the slot has gone again', async () => {
  await cancel(holder, booking);
  expect(await queuedAfterJob()).toBe(1);
  await bookRoom(holder, { room, date: TUESDAY });
  expect(await queuedAfterJob()).toBe(0);
});

test('a slot emptied by a closure is free only once the room reopens', async () => {
  const staff = await createStaff();
  const { id } = await staff.rpc('add_closure', closureArgs(TUESDAY));
  await cancel(staff, booking, 'Works');
  expect(await queuedAfterJob()).toBe(0);
  await staff.rpc('delete_closure', { p_closure_id: id });
  expect(await queuedAfterJob()).toBe(1);
});

test('a watch ends when its date can no longer be booked', async () => {
  await cancel(holder, booking);
  await setClock('2040-03-13T00:00:00+04:00');
  expect([await alertsOf(watcher), await queuedAfterJob()]).toEqual([[], 0]);
  expect(await countRows('private.slot_watches')).toBe(0);
});

test('the calendar shows each person their own bookings and watches alone', async () => {
  const tuesdayFor = async (person) => {
    const { days } = await person.rpc('room_availability', { p_room_id: room.id, p_from: TUESDAY });
    return [days[0].own, days[0].watched];
  };
  expect(await tuesdayFor(holder)).toEqual([{ DAY: booking.id }, undefined]);
  expect(await tuesdayFor(watcher)).toEqual([undefined, ['AM']]);
  await watcher.rpc('unwatch_slot', slotArgs(room, TUESDAY));
  expect(await tuesdayFor(watcher)).toEqual([undefined, undefined]);
});

test('a client watches at most 30 slots', async () => {
  const watch = async (days) => watcher.rpc('watch_slot', slotArgs(room, await dayFromToday(days)));
  for (let days = 1; days <= 30; days += 1) await watch(days);
  await expect(watch(31)).rejects.toMatchObject({ code: 'too_many_watches', details: { max: 30 } });
});
