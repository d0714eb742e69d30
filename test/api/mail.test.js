import { setTimeout as sleep } from 'node:timers/promises';

import { setUpCentre } from '../../dev/demo/centre.js';
import { one, setClock, sql } from '../../dev/lib/database.js';
import { createPerson, createRecord, createStaff } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { openThread, sendMessage } from '../../dev/lib/threads.js';
import { startOnMonday } from '../support/centre.js';
import { bookRoom, issueInvoice } from '../support/fixtures.js';
import { issueMany } from '../support/invoices.js';
import { CENTRE, delivered, subjectsFor } from '../support/mail.js';

beforeEach(async () => {
  await setUpCentre();
  await startOnMonday();
});

test('with the server down a booking succeeds, and its mails go out in order on its return', async () => {
  const client = await createPerson();
  await client.rpc('cancel_booking', { p_booking_id: (await bookRoom(client)).id });
  expect((await runJobs()).sendDueMail).toEqual({ waiting: expect.any(String) });
  await setClock('2040-03-08T06:00:00Z');
  await runJobs();

  expect(subjectsFor(await delivered(), client.email)).toEqual([
    'Booking confirmed: Room A, 15 March 2040',
    'Booking cancelled: Room A, 15 March 2040',
  ]);
  expect(await delivered()).toEqual([]);
});

test('a mail that the server failed to keep is sent again with the same Message-ID', async () => {
  await bookRoom(await createPerson());
  const [first] = await delivered({ onMail: () => Promise.reject(new Error('Disk full')) });
  expect(await delivered()).toEqual([]);

  await setClock('2040-03-05T06:01:00Z');
  const { id } = await one('select id from private.outbox');
  expect(first.messageId).toBe(`<${id}@varangue.test>`);
  expect((await delivered()).map(({ messageId }) => messageId)).toEqual([first.messageId]);
});

test('jobs running together send each mail once', async () => {
  const client = await createPerson();
  for (let count = 0; count < 12; count += 1) await issueInvoice(client);

  const mails = await delivered({ work: () => Promise.all([runJobs(), runJobs(), runJobs()]) });
  expect(mails).toHaveLength(12);
  expect(new Set(mails.map(({ messageId }) => messageId)).size).toBe(12);
});

test('of 40 claims at the same moment, no two lease the same mail', async () => {
  await issueMany(await createPerson(), 40);
  const together = (query) => Promise.all(Array.from({ length: 40 }, () => one(query)));
  // Opens the connections, so that the claims really start together.
  await together('select pg_sleep(0.05)');
  const claims = await together(`select claim_mail() ->> 'id' as id`);
  expect(new Set(claims.map(({ id }) => id)).size).toBe(40);
});

test('a refused address holds up nobody, and is given up after 12 tries', async () => {
  const [gone, client] = [await createPerson(), await createPerson()];
  await issueInvoice(gone);
  await issueInvoice(client);
  const refuses = [gone.email];
  expect((await delivered({ refuses })).map(({ to }) => to)).toEqual([client.email]);

  for (let day = 10; day < 22; day += 1) {
    await setClock(`2040-03-${day}T06:00:00Z`);
    await delivered({ refuses });
  }
  expect(await sql('select attempts from private.outbox where abandoned_at is not null')).toEqual([
    { attempts: 12 },
  ]);
});

test('what people typed stays text in the subject, the headers and the page', async () => {
  const subject = '<b>Clim</b> {{body}} $t(greeting)\r\nBcc: thief@example.test';
  const client = await createPerson({ full_name: '<i>Zoé</i>' });
  await sendMessage(
    await createStaff(),
    await openThread(client, { subject }),
    '<img src=x>\n&amp;',
  );

  const mails = await delivered({ asTyped: true });
  expect(mails.map(({ to }) => to)).toEqual([CENTRE, client.email]);
  const [, reply] = mails;
  expect(reply.subject).toBe(`Reply from the centre: ${subject.replace('\r\n', ' ')}`);
  expect(reply.headers.has('bcc')).toBe(false);
  expect(reply.text).toContain('Hello <i>Zoé</i>,');
  expect(reply.text).toContain('> <img src=x>\n> &amp;');
  expect(reply.html).toContain('&lt;b&gt;Clim');
  expect(reply.html).not.toMatch(/<b>Clim|<i>|<img/);
});

test('one person’s flood holds up nobody, not even a mail being retried', async () => {
  const [flooder, retried, client] = await Promise.all([1, 2, 3].map(() => createPerson()));
  await bookRoom(retried);
  await delivered({ refuses: [retried.email] });
  await issueMany(flooder, 120);
  await bookRoom(client);
  await setClock('2040-03-05T06:01:00Z');

  const claimed = [];
  while (claimed.length < 4)
    claimed.push((await one(`select claim_mail() ->> 'recipient' as "to"`)).to);
  expect(claimed).toEqual([retried.email, flooder.email, client.email, flooder.email]);
});

test('a server that takes a mail and hangs up gets it again only after a wait', async () => {
  const [cutOff, client] = [await createPerson(), await createPerson()];
  await bookRoom(cutOff);
  await bookRoom(client);

  const mails = await delivered({
    onMail: ({ to }, { hangUp }) => to === cutOff.email && hangUp(),
    work: async () => {
      for (let run = 0; run < 5; run += 1) await runJobs();
    },
  });
  expect(mails.map(({ to }) => to)).toEqual([cutOff.email, client.email]);
  expect(
    await sql('select attempts, next_attempt_at from private.outbox where sent_at is null'),
  ).toEqual([{ attempts: 1, next_attempt_at: new Date('2040-03-05T06:01:00Z') }]);
});

test('a server that answers after 11 seconds gets one copy', async () => {
  await bookRoom(await createPerson());
  expect(await delivered({ onMail: () => sleep(11_000) })).toHaveLength(1);
  await setClock('2040-03-05T07:00:00Z');
  expect(await delivered()).toEqual([]);
});

test('news that has waited 30 days for a mail server is dropped', async () => {
  await openThread(await createPerson());
  await setClock('2040-04-04T06:01:00Z');
  expect(await delivered()).toEqual([]);
});

test('only a client without a login is told how to get into the app', async () => {
  await issueInvoice(await createRecord({ email: 'caller@example.test', language: 'en' }));
  await issueInvoice(await createPerson());
  expect((await delivered()).map(({ text }) => text.includes('create your account'))).toEqual([
    true,
    false,
  ]);
});
