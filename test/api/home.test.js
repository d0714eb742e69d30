import { setClock, shiftClock } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { openThread } from '../../dev/lib/threads.js';
import { bookRoom, issueInvoice } from '../support/fixtures.js';
import { apply, createEvent, hold } from '../support/popup.js';

test('the next booking moves on when its slot ends', async () => {
  const client = await createPerson();
  await setClock('2027-03-01T08:00:00+04:00');
  for (const slot of ['PM', 'AM']) await bookRoom(client, { date: '2027-03-09', slot });

  const nextAt = async (time) => {
    await setClock(`2027-03-09T${time}:00+04:00`);
    return (await client.rpc('home')).next_booking?.slot;
  };
  expect([await nextAt('12:29'), await nextAt('12:30'), await nextAt('18:00')]).toEqual([
    'AM',
    'PM',
    undefined,
  ]);
});

test('an alert is only its owner’s, and goes when it is settled or lapses', async () => {
  const [client, staff] = [await createPerson(), await createStaff()];
  const late = await issueInvoice(client, { dueInDays: -1 });
  await issueInvoice(client, { dueInDays: 1 });
  await hold(client, (await createEvent()).spots.A1);
  const kinds = async (person) => (await person.rpc('home')).alerts.map(({ kind }) => kind);

  expect(await kinds(client)).toEqual(['hold', 'overdue']);
  expect(await kinds(staff)).toEqual([]);
  await payInvoice(staff, late);
  await shiftClock('15 minutes');
  expect(await client.rpc('home')).toMatchObject({ alerts: [], unpaid_invoices: 1 });
});

test('Staff home counts what waits in each queue', async () => {
  const [client, staff] = [await createPerson(), await createStaff()];
  await openThread(client);
  await openThread(client);
  await apply(client);
  await issueInvoice(client, { dueInDays: -1 });
  const booking = await bookRoom(client);
  await payInvoice(staff, booking.invoice);
  await client.invoke('cancellations', { action: 'cancel-booking', bookingId: booking.id });

  expect(await staff.rpc('staff_home')).toMatchObject({
    setup: { identity: false, room: true },
    counts: { threads: 2, applications: 1, files: 0, refunds: 1, overdue: 1, bookings: 0 },
  });
});
