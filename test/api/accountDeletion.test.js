import { randomUUID } from 'node:crypto';

import { setUpCentre } from '../../dev/demo/centre.js';
import { dayFromToday, one, setClock, sql } from '../../dev/lib/database.js';
import { createFile } from '../../dev/lib/domiciliation.js';
import { payInvoice, recordPayment } from '../../dev/lib/payments.js';
import {
  createAccount,
  createPerson,
  createStaff,
  newClient,
  PASSWORD,
  signIn,
} from '../../dev/lib/people.js';
import { addDocument, samplePdf } from '../../dev/lib/samples.js';
import { runJobs } from '../../dev/lib/stack.js';
import { openThread, sendMessage } from '../../dev/lib/threads.js';
import { codeSentBy } from '../support/authCodes.js';
import { staffBookingArgs } from '../support/centre.js';
import { bookRoom, countRows, createRoom, issueInvoice } from '../support/fixtures.js';
import { CENTRE, delivered } from '../support/mail.js';
import { accept, apply, createEvent, hold } from '../support/popup.js';
import { beginAs, outcomeOf, race, untilBlocked } from '../support/race.js';
import { download } from '../support/storage.js';

const remove = (person, password = PASSWORD) =>
  person.invoke('account', { action: 'delete', password });

const storedKeys = async () =>
  (await sql('select name from storage.objects')).map(({ name }) => name).sort();

const attachment = async (sender, client) => [
  {
    name: 'Plan.pdf',
    key: await sender.upload('attachments', await samplePdf(), { clientId: client.id }),
  },
];

const payEverything = async (staff) => {
  for (const invoice of await sql(`select * from invoices where status = 'unpaid'`)) {
    await payInvoice(staff, invoice);
  }
};

const expectBlocked = async (person, blocker) => {
  const document = await addDocument(person);
  expect((await person.rpc('deletion_preview')).blockers).toMatchObject([blocker]);
  await expect(remove(person)).rejects.toMatchObject(blocker);
  expect(await download(person, document.file_key)).not.toBeNull();
};

const leaveFirstTerm = () =>
  sql(`update domiciliation_files set activated_on = activated_on - interval '1 year'`);

test('deletion needs the password, by either route', async () => {
  const client = await createPerson();
  await sql(`update auth.users set last_sign_in_at = last_sign_in_at - interval '3 minutes'`);
  await expect(remove(client, '')).rejects.toMatchObject({ code: 'invalid_input' });
  await expect(remove(client, 'Not the one 1')).rejects.toMatchObject({
    code: 'wrong_password',
    details: { tries_left: 4 },
  });
  await expect(client.rpc('delete_account')).rejects.toMatchObject({ code: 'password_required' });
  await remove(client);
  expect(await countRows('auth.users')).toBe(0);
});

test('a contract blocks deletion for three months, and so does a period not yet invoiced', async () => {
  await setUpCentre();
  await setClock('2027-03-10T06:00:00Z');
  const [client, staff] = [await createPerson(), await createStaff()];
  const { id } = await createFile('active', { client, staff });
  const catchUp = async () => {
    await sql('select advance_domiciliation($1)', [id]);
    await payEverything(staff);
  };

  await setClock('2027-06-09T19:59:00Z');
  await catchUp();
  await expectBlocked(client, { code: 'deletion_contract_term', details: { until: '2027-06-09' } });
  await setClock('2027-06-09T20:00:00Z');
  await expectBlocked(client, { code: 'deletion_period_begun', details: { since: '2027-06-10' } });
  await catchUp();
  await remove(client);
  expect(await countRows('invoices where user_id is null')).toBe(4);
});

test.each(['unpaid', 'processing'])('an invoice that is %s blocks deletion', async (status) => {
  const client = await createPerson();
  await sql('update invoices set status = $2 where id = $1', [
    (await issueInvoice(client)).id,
    status,
  ]);
  await expectBlocked(client, {
    code: 'deletion_unpaid_invoices',
    details: { count: 1, total_cents: 6510 },
  });
});

test('a part-paid invoice blocks deletion for its balance, and an overpaid one for the excess', async () => {
  const [client, staff] = [await createPerson(), await createStaff()];
  const invoice = await issueInvoice(client);
  await recordPayment(staff, [invoice], 4000);
  await expectBlocked(client, { code: 'deletion_unpaid_invoices', details: { total_cents: 2510 } });
  await recordPayment(staff, [invoice], 3000);
  await expectBlocked(client, { code: 'deletion_refund_owed', details: { total_cents: 490 } });
});

test('what a deleted account frees goes to those who wait, and its own waits end', async () => {
  await setUpCentre();
  const [client, next, staff] = [await createPerson(), await createPerson(), await createStaff()];
  const waitBehind = async (holder, waiter) => {
    const { room, date, slot } = await bookRoom(holder);
    await waiter.rpc('watch_slot', { p_room_id: room.id, p_date: date, p_slot: slot });
    const event = await createEvent({ rows: 1, cols: 1 });
    await apply(holder, event.spots.A1);
    await waiter.rpc('join_waiting_list', { p_event_id: event.id });
  };
  await waitBehind(client, next);
  await waitBehind(next, client);
  await payEverything(staff);
  await remove(client);
  await runJobs();

  expect(await countRows('spots where held_by = $1', [next.id])).toBe(1);
  expect(await sql(`select user_id from private.outbox where kind = 'slot_freed'`)).toEqual([
    { user_id: next.id },
  ]);
  for (const table of ['slot_watches', 'waiting_list']) {
    expect(await countRows(`private.${table} where user_id <> $1`, [next.id])).toBe(0);
  }
});

test('a refund blocks deletion until it is made', async () => {
  const [client, staff] = [await createPerson(), await createStaff()];
  const booking = await bookRoom(client);
  await payEverything(staff);
  await client.invoke('cancellations', { action: 'cancel-booking', bookingId: booking.id });
  await expectBlocked(client, { code: 'deletion_refund_owed', details: { total_cents: 6510 } });

  await sql(`update refunds set refunded_at = now(), method = 'transfer'`);
  await remove(client);
  expect(await countRows('profiles')).toBe(1);
});

test('the last staff account stays, even when two leave at once', async () => {
  const team = [await createStaff(), await createStaff()];
  const outcomes = await race(team.map((staff) => [staff, 'delete_account', {}]));
  expect(outcomes.filter(({ code }) => code)).toEqual([{ code: 'last_staff' }]);
  await expectBlocked(team[outcomes.findIndex(({ code }) => code)], { code: 'last_staff' });
});

test('bookings to come, stalls, applications and holds are listed, then released without a credit note', async () => {
  const [client, staff] = [await createPerson(), await createStaff()];
  const room = await createRoom();
  await setClock('2027-03-01T06:00:00Z');
  for (const date of ['2027-03-02', '2027-03-04', '2027-03-20'])
    await bookRoom(client, { room, date });
  await setClock('2027-03-03T06:00:00Z');
  await accept(staff, await apply(client));
  await apply(client);
  await hold(client, (await createEvent()).spots.A1);
  await payEverything(staff);

  expect(await client.rpc('deletion_preview')).toEqual({
    blockers: [],
    bookings: 2,
    refundable_bookings: 1,
    stalls: 1,
    applications: 1,
    contracts: 0,
  });
  await remove(client);
  expect(await sql(`select date from bookings where status = 'confirmed'`)).toEqual([
    { date: '2027-03-02' },
  ]);
  expect(await countRows(`spots where status <> 'available'`)).toBe(0);
  expect(await countRows(`invoices where status = 'paid'`)).toBe(4);
  expect(await countRows('credit_notes')).toBe(0);
});

test('documents and attachments go; invoices and the signed contract remain for staff', async () => {
  await setUpCentre();
  const [client, staff] = [await createPerson(), await createStaff()];
  const { id } = await createFile('active', { client, staff });
  await leaveFirstTerm();
  await createFile('approved', { client, staff }, { name: 'Unsigned', number: '912345675' });
  await apply(client, undefined, { p_document_ids: [(await addDocument(client)).id] });
  const thread = await openThread(client, { attachments: await attachment(client, client) });
  await sendMessage(staff, thread, 'Here is the plan', await attachment(staff, client));
  await client.upload('documents', await samplePdf());
  await payEverything(staff);
  const invoice = await one('select id from invoices');
  const pdf = await client.invoke('invoices', { action: 'pdf', invoiceId: invoice.id });
  const someoneElses = await addDocument(staff);
  expect((await client.rpc('deletion_preview')).contracts).toBe(1);

  await remove(client);

  const { data: files } = await staff.supabase.from('domiciliation_files').select();
  expect(files).toMatchObject([{ id, status: 'ended', user_id: null }]);
  const [file] = files;
  const kept = [
    pdf.key,
    file.contract_pdf_key,
    file.signature_key,
    file.signed_copy_key,
    ...[...file.documents, someoneElses].map((document) => document.file_key),
  ].filter(Boolean);
  expect(await storedKeys()).toEqual(kept.sort());
  await runJobs();
  for (const key of kept) expect(await download(staff, key)).not.toBeNull();
  expect((await staff.supabase.from('invoices').select('id')).data).toEqual([invoice]);
  for (const table of ['threads', 'messages', 'applications'])
    expect(await countRows(table)).toBe(0);
  expect(await sql('select id from documents')).toEqual([{ id: someoneElses.id }]);
});

test('neither bookings nor the replies kept for staff’s retries still speak of the client', async () => {
  const [client, staff] = [await createPerson({ full_name: 'Zélie Ah-Fat' }), await createStaff()];
  const booking = staffBookingArgs(client, await createRoom(), await dayFromToday(9), {
    p_options: { note: 'Zélie comes in a wheelchair' },
  });
  await staff.rpc('book_for_client', booking);
  await sendMessage(staff, await openThread(client), 'Get well soon, Zélie');
  await sendMessage(staff, await openThread(await createPerson()), 'For someone else');
  await staff.rpcOnce('import_clients', { p_rows: [{ full_name: 'Z', email: client.email }] });
  await payEverything(staff);
  const traces = (words) =>
    Promise.all(
      ['bookings where note', 'private.requests where result::text'].map((place) =>
        countRows(`${place} like $1`, [`%${words}%`]),
      ),
    );
  expect(await traces('Zélie')).toEqual([1, 3]);

  await remove(client);
  expect(await traces('Zélie')).toEqual([0, 0]);
  expect(await traces('For someone else')).toEqual([0, 1]);
  expect(await staff.rpc('book_for_client', booking)).toEqual({});
});

test('the old token reads and uploads nothing, and the address starts afresh', async () => {
  const [client, staff] = [await createPerson(), await createStaff()];
  const { email } = client;
  const invoice = await issueInvoice(client);
  await payEverything(staff);
  const { key } = await client.invoke('invoices', { action: 'pdf', invoiceId: invoice.id });
  await client.invoke('account', { action: 'check-password', password: PASSWORD });
  await remove(client);

  await expect(client.rpc('home')).rejects.toMatchObject({ code: 'session_ended' });
  await expect(client.upload('documents', await samplePdf())).rejects.toMatchObject({
    code: '403',
  });
  expect(await download(client, key)).toBeNull();
  expect((await client.supabase.from('centre').select()).data).toEqual([]);
  expect((await newClient().auth.refreshSession(client.session)).data.session).toBeNull();
  expect(await countRows('login_attempts where email = $1', [email])).toBe(0);

  const { auth } = newClient();
  const token = await codeSentBy(email, () => auth.signUp({ email, password: PASSWORD }));
  await auth.verifyOtp({ type: 'signup', email, token });
  // A late retry of the deletion succeeds, and leaves the new account alone.
  await remove(client);
  expect((await (await signIn(email)).supabase.from('invoices').select()).data).toEqual([]);
});

test('files left by a failure after the account went are removed by the jobs', async () => {
  const client = await createPerson();
  await addDocument(client);
  await openThread(client, { attachments: await attachment(client, client) });
  await client.rpc('delete_account');
  expect(await storedKeys()).toHaveLength(2);
  await runJobs();
  expect(await storedKeys()).toEqual([]);
});

test('what a departing staff member sent stays with the client', async () => {
  const [client, leaver] = [await createPerson(), await createStaff(), await createStaff()];
  const sent = await attachment(leaver, client);
  await sendMessage(leaver, await openThread(client), 'Here is the plan', sent);
  await remove(leaver);
  expect(await countRows('messages where from_staff')).toBe(1);
  expect(await download(client, sent[0].key)).not.toBeNull();
});

test('a phone that was signed out cannot delete the account', async () => {
  const client = await createPerson();
  await sql('delete from auth.sessions');
  await expect(remove(client)).rejects.toMatchObject({ code: 'session_ended' });
  expect(await countRows('profiles')).toBe(1);
});

test.each([
  ['in the app', remove],
  ['from the dashboard', ({ loginId }) => sql('delete from auth.users where id = $1', [loginId])],
])('an account deleted %s frees what it held, and the centre is told', async (_how, erase) => {
  await setUpCentre();
  const [client, staff] = [await createPerson({ full_name: 'Zélie Ah-Fat' }), await createStaff()];
  const { invoice } = await bookRoom(client);
  await accept(staff, await apply(client));
  await apply(client);
  const file = await createFile('active', { client, staff });
  await leaveFirstTerm();
  await sendMessage(staff, await openThread(client), 'Noted');
  await payEverything(staff);
  await erase(client);

  expect(await countRows(`spots where status <> 'available'`)).toBe(0);
  expect(await countRows(`bookings where status = 'confirmed'`)).toBe(0);
  expect(await sql('select status from domiciliation_files')).toEqual([{ status: 'ended' }]);
  expect(await sql('select kind from private.outbox')).toEqual([{ kind: 'account_deleted' }]);
  const [{ to, text }] = await delivered();
  expect(to).toBe(CENTRE);
  for (const words of [invoice.number, 'est libéré', 'est retirée', file.legal_name]) {
    expect(text).toContain(words);
  }
  expect(text).not.toContain('Zélie');
});

const bookingArgs = async () => ({
  p_room_id: (await createRoom()).id,
  p_date: await dayFromToday(5),
  p_slot: 'AM',
  p_request_id: randomUUID(),
});

/** The outcome of the second call, which starts once the first has answered and before it commits. */
const behind = async ([leader, ...leading], [follower, ...following]) => {
  const [first, second] = [await beginAs(leader), await beginAs(follower)];
  await first.rpc(...leading);
  const outcome = outcomeOf(second.rpc(...following));
  await untilBlocked(second);
  await first.end();
  return outcome.finally(second.end);
};

test('a booking just before a deletion blocks it, and any write just after finds the session ended', async () => {
  const early = await createAccount();
  expect(
    await behind([early, 'book_room', await bookingArgs()], [early, 'delete_account', {}]),
  ).toEqual({ code: 'deletion_unpaid_invoices' });

  for (const write of [
    ['book_room', await bookingArgs()],
    ['hold_spot', { p_spot_id: (await createEvent()).spots.A1.id }],
    ['open_thread', { p_type: 'message', p_subject: 'A', p_body: 'B', p_request_id: randomUUID() }],
    ['update_profile', { p_full_name: 'Late' }],
  ]) {
    const client = await createAccount();
    expect(await behind([client, 'delete_account', {}], [client, ...write])).toEqual({
      code: 'session_ended',
    });
  }
  expect(await countRows('invoices where user_id is null')).toBe(0);
});

test('a deletion gives way to staff who are half-way through cancelling a booking', async () => {
  const [client, staff] = [await createPerson(), await createStaff()];
  const booking = await bookRoom(client);
  await payEverything(staff);
  const [desk, phone] = [await beginAs(staff), await beginAs(client)];
  await desk.asOwner('select from bookings for no key update');
  const deletion = outcomeOf(phone.rpc('delete_account', {}));
  await untilBlocked(phone);

  await desk
    .rpc('cancel_booking', { p_booking_id: booking.id, p_reason: 'Works' })
    .finally(desk.end);
  expect(await deletion.finally(phone.end)).toEqual({ code: 'deletion_refund_owed' });
});
