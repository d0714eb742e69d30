import { setUpCentre } from '../../dev/demo/centre.js';
import { one, setClock, sql } from '../../dev/lib/database.js';
import { createFile, logMail, rejectFile } from '../../dev/lib/domiciliation.js';
import { startMailCatcher } from '../../dev/lib/mailCatcher.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { openThread, sendMessage } from '../../dev/lib/threads.js';
import { letters, resources } from '../../supabase/functions/jobs/mail/letters/index.js';
import { startOnMonday } from '../support/centre.js';
import { bookRoom, countRows, createRoom, issueInvoice } from '../support/fixtures.js';
import { issueMany } from '../support/invoices.js';
import { accept, apply } from '../support/popup.js';

const CENTRE = 'accueil@varangue.test';

/** The mails that reach the server while `work` runs. */
const delivered = async ({ work = runJobs, onMail, refuses } = {}) => {
  const mails = [];
  const keep = (mail) => {
    mails.push({ ...mail, to: mail.to.value[0].address });
    return onMail?.(mail);
  };
  const catcher = await startMailCatcher({ onMail: keep, refuses });
  await work().finally(catcher.stop);
  return mails;
};

const subjectsFor = (mails, address) =>
  mails.filter(({ to }) => to === address).map(({ subject }) => subject.replace(/\s/g, ' '));

beforeEach(async () => {
  await setUpCentre();
  await startOnMonday();
});

test('a weekly series is one mail, in the client’s language and Réunion time', async () => {
  const client = await createPerson({ language: 'fr' });
  await client.rpcOnce('book_room_dates', {
    p_room_id: (await createRoom()).id,
    p_dates: ['2040-03-06', '2040-03-13', '2040-04-03'],
    p_slot: 'PM',
  });

  const mails = await delivered();
  expect(subjectsFor(mails, client.email)).toEqual(['3 réservations confirmées : Room A']);
  const text = mails[0].text.replace(/\s+/g, ' ');
  expect(text).toContain('Le mardi 6 mars 2040, 13:30–18:00 Room A Facture F-2040-00001 : 65,10 €');
  expect(text).toContain('non annulable');
  expect(text).toContain('F-2040-00003 : 65,10 € TTC Annulation gratuite jusqu’au 1er avril 2040');
  expect(mails[0].from.value).toEqual([
    { name: 'Centre d’affaires du Barachois', address: CENTRE },
  ]);
});

test.each(['en', 'fr'])('every notice reaches its reader, whole, in %s', async (language) => {
  const [client, staff] = [await createPerson({ language }), await createStaff()];
  const reason = { p_reason: 'Works' };

  const booking = await bookRoom(client);
  await payInvoice(staff, booking.invoice);
  await staff.rpc('cancel_booking', { p_booking_id: booking.id, ...reason });
  await staff.rpc('reject_application', { p_application_id: (await apply(client)).id, ...reason });
  const stall = await accept(staff, await apply(client));
  await staff.rpc('cancel_allocation', { p_application_id: stall.id, ...reason });
  await openThread(client, { type: 'complaint', subject: 'Noise' });
  await sendMessage(staff, await openThread(client));
  await rejectFile(staff, await createFile('submitted', { client }, { number: '912345675' }));
  const file = await createFile('active', { client, staff });
  await logMail(staff, file);
  await client.rpc('give_domiciliation_notice', { p_file_id: file.id });
  await setClock('2040-03-28T06:00:00Z');
  await runJobs();
  await staff.rpc('end_domiciliation', { p_file_id: file.id, ...reason });

  const mails = await delivered();
  const kinds = await sql('select distinct kind from private.outbox where sent_at is not null');
  expect(kinds.map(({ kind }) => kind).sort()).toEqual(Object.keys(letters).sort());
  for (const { subject, text, html } of mails) {
    expect(subject + text + html).not.toMatch(
      /\{\{|undefined|null|NaN|\.(subject|opening|closing)/,
    );
  }
  expect(subjectsFor(mails, CENTRE)).toEqual([
    'Nouvelle candidature : Atelier Vacoa, Makers’ market',
    'Nouvelle candidature : Atelier Vacoa, Makers’ market',
    'Nouvelle réclamation : Noise',
    'Nouveau message : Parking',
    'Nouveau dossier de domiciliation : Vanille Bourbon',
    'Nouveau dossier de domiciliation : Vanille Bourbon',
    'Contrat signé : Vanille Bourbon',
    'Préavis donné : Vanille Bourbon',
  ]);
  const expected = {
    en: ['Booking cancelled: Room A, 15 March 2040', /will refund €65\.10/],
    fr: ['Réservation annulée : Room A, le 15 mars 2040', /vous remboursera 65,10\s€/],
  }[language];
  expect(subjectsFor(mails, client.email)).toHaveLength(15);
  expect(subjectsFor(mails, client.email)[2]).toBe(expected[0]);
  expect(mails[2].text).toMatch(expected[1]);
});

test('French and English mails have the same texts', () => {
  const keysOf = (words) =>
    Object.entries(words).map(([key, value]) =>
      typeof value === 'string' ? key : [key, keysOf(value)],
    );
  expect(keysOf(resources.fr)).toEqual(keysOf(resources.en));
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

  const mails = await delivered();
  expect(mails.map(({ to }) => to)).toEqual([CENTRE, client.email]);
  const [, reply] = mails;
  expect(reply.subject).toBe(`Reply from the centre: ${subject.replace('\r\n', ' ')}`);
  expect(reply.headers.has('bcc')).toBe(false);
  expect(reply.text).toContain('Hello <i>Zoé</i>,');
  expect(reply.text).toContain('> <img src=x>\n> &amp;');
  expect(reply.html).toContain('&lt;b&gt;Clim');
  expect(reply.html).not.toMatch(/<b>Clim|<i>|<img/);
});

test('an overdue invoice is reminded of once, and not if it is paid first', async () => {
  const [client, staff] = [await createPerson(), await createStaff()];
  const [late, settled] = [await issueInvoice(client), await issueInvoice(client)];
  await delivered();
  await setClock('2040-04-04T19:59:00Z');
  expect(await delivered()).toEqual([]);

  await setClock('2040-04-04T20:00:00Z');
  await runJobs();
  await payInvoice(staff, settled);
  expect(subjectsFor(await delivered(), client.email)).toEqual([
    `Invoice ${late.number} is overdue`,
    `Payment received: invoice ${settled.number}`,
  ]);

  await setClock('2040-04-20T06:00:00Z');
  expect(await delivered()).toEqual([]);
  expect(await countRows('private.outbox')).toBe(0);
});
