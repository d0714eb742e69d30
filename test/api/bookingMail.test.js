import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock, sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createRoom } from '../support/fixtures.js';
import { delivered, subjectsFor } from '../support/mail.js';
import { bookDates, cancel, move } from '../support/rooms.js';

const TUESDAY = '2040-03-13';

let client, room;

beforeEach(async () => {
  await setUpCentre();
  await startOnMonday();
  [client, room] = [await createPerson(), await createRoom()];
});

const calendarOf = ({ attachments }) =>
  attachments
    .find(({ contentType }) => contentType === 'text/calendar')
    .content.toString()
    .split(/\r?\n/);
const linesOf = (mail, names) =>
  calendarOf(mail).filter((line) => names.includes(line.split(':')[0]));
const remindersAfterJob = async () => {
  await sql('select remind_bookings()');
  return countRows(`private.outbox where kind = 'booking_reminder'`);
};

test.each([
  ['en', 'Booking changed: Room A, 14 March 2040', /€43\.40/],
  ['fr', 'Réservation modifiée : Room A, le 14 mars 2040', /43,40\s€/],
])(
  'confirming, changing and cancelling update one calendar event (%s)',
  async (language, subject, left) => {
    const person = await createPerson({ language });
    const booking = await bookRoom(person, { room, date: TUESDAY });
    await payInvoice(await createStaff(), booking.invoice);
    await move(person, booking, { p_date: '2040-03-14', p_slot: 'DAY' });
    await cancel(person, booking);
    await sql(`delete from private.outbox where kind not like 'booking%'`);

    const mails = await delivered();
    const uid = `UID:${booking.id}@varangue`;
    expect(
      mails.map((mail) => linesOf(mail, ['METHOD', 'UID', 'SEQUENCE', 'DTSTART', 'STATUS'])),
    ).toEqual([
      ['METHOD:PUBLISH', uid, 'SEQUENCE:0', 'DTSTART:20400313T040000Z', 'STATUS:CONFIRMED'],
      ['METHOD:PUBLISH', uid, 'SEQUENCE:1', 'DTSTART:20400314T040000Z', 'STATUS:CONFIRMED'],
      ['METHOD:CANCEL', uid, 'SEQUENCE:2', 'DTSTART:20400314T040000Z', 'STATUS:CANCELLED'],
    ]);
    expect(subjectsFor(mails, person.email)[1]).toBe(subject);
    expect(mails[1].text).toMatch(left);
  },
);

test('a series has one file with an event for each date, and a room’s name stays text', async () => {
  await sql(`update rooms set name = E'A; B\\rEND:VEVENT'`);
  await bookDates(client, room, ['2040-03-06', TUESDAY]);

  const [mail] = await delivered();
  expect(linesOf(mail, ['END'])).toEqual(['END:VEVENT', 'END:VEVENT', 'END:VCALENDAR']);
  expect(linesOf(mail, ['SUMMARY'])[0]).toBe('SUMMARY:A\\; B\\nEND:VEVENT');
  expect(mail.text).toContain('Starts within 48 hours: cannot be cancelled');
});

test('a series, which comes without PDFs, says when and how to pay unless it is free', async () => {
  const dates = [TUESDAY, '2040-03-20'];
  await bookDates(client, room, dates);
  await bookDates(client, await createRoom({ price_half_day_cents: 0 }), dates);

  const [owed, free] = await delivered();
  expect(owed.text).toMatch(/Each invoice is due on the day of its booking.*IBAN FR76/s);
  expect(free.text).not.toMatch(/due on|IBAN/);
});

test('one reminder goes out a day before free cancellation ends', async () => {
  await bookRoom(client, { room, date: TUESDAY });
  await setClock('2040-03-10T07:59:59+04:00');
  expect(await remindersAfterJob()).toBe(0);

  await setClock('2040-03-10T08:00:00+04:00');
  await bookRoom(client, { date: TUESDAY });
  await sql('delete from private.outbox');
  const mails = [...(await delivered()), ...(await delivered())];
  expect(subjectsFor(mails, client.email)).toEqual(['Reminder: Room A, 13 March 2040']);
  expect(mails[0].text).toContain('free of charge until 11 March 2040 at 08:00');
});

test('no reminder goes out for a booking since moved or cancelled, nor after the deadline', async () => {
  const moved = await bookRoom(client, { room, date: TUESDAY });
  const cancelled = await bookRoom(client, { date: TUESDAY });
  await bookRoom(client, { room, date: '2040-03-14' });
  await setClock('2040-03-10T09:00:00+04:00');
  expect(await remindersAfterJob()).toBe(2);

  await move(client, moved, { p_date: '2040-03-20' });
  await cancel(client, cancelled);
  expect(await remindersAfterJob()).toBe(0);
  await setClock('2040-03-12T08:00:01+04:00');
  expect(await remindersAfterJob()).toBe(0);
  await setClock('2040-03-17T08:00:00+04:00');
  expect(await remindersAfterJob()).toBe(1);
});
