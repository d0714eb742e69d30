import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock, sql } from '../../dev/lib/database.js';
import { createFile, logMail, rejectFile } from '../../dev/lib/domiciliation.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { openThread, sendMessage } from '../../dev/lib/threads.js';
import { letters, resources } from '../../supabase/functions/jobs/mail/letters/index.js';
import { startOnMonday } from '../support/centre.js';
import { bookRoom, createRoom } from '../support/fixtures.js';
import { CENTRE, delivered, subjectsFor } from '../support/mail.js';
import { accept, apply } from '../support/popup.js';

// Only Deno loads this. The letters are imported for their names, and the jobs function writes them.
jest.mock('../../supabase/functions/jobs/mail/letters/rooms/calendarFile.js', () => ({}));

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

test.each(['en', 'fr'])(
  'a client’s whole story reaches its reader, whole, in %s',
  async (language) => {
    const [client, staff] = [await createPerson({ language }), await createStaff()];
    const reason = { p_reason: 'Works' };

    const booking = await bookRoom(client);
    await payInvoice(staff, booking.invoice);
    await staff.rpc('cancel_booking', { p_booking_id: booking.id, ...reason });
    await staff.rpc('reject_application', {
      p_application_id: (await apply(client)).id,
      ...reason,
    });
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
    expect(subjectsFor(mails, client.email)).toHaveLength(16);
    expect(subjectsFor(mails, client.email)[2]).toBe(expected[0]);
    expect(mails.filter(({ to }) => to === client.email)[2].text).toMatch(expected[1]);
  },
);

test('French and English mails have the same texts', () => {
  const keysOf = (words) =>
    Object.entries(words).map(([key, value]) =>
      typeof value === 'string' ? key : [key, keysOf(value)],
    );
  expect(keysOf(resources.fr)).toEqual(keysOf(resources.en));
});

test('every kind of mail that the database queues has a letter', async () => {
  const queued = await sql(`
    select distinct (regexp_matches(prosrc, $$mail_(?:centre\\(|client\\([^']*,)\\s*'(\\w+)'$$, 'g'))[1] as kind
    from pg_proc where pronamespace::regnamespace::text in ('public', 'private')`);
  expect(queued.length).toBeGreaterThan(10);
  expect(queued.filter(({ kind }) => !(kind in letters))).toEqual([]);
});
