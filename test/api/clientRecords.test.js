import { randomUUID } from 'node:crypto';

import { setUpCentre } from '../../dev/demo/centre.js';
import { connections, dayFromToday, one, sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import {
  createPerson,
  createRecord,
  createStaff,
  newClient,
  PASSWORD,
  signIn,
} from '../../dev/lib/people.js';
import { addDocument, samplePdf } from '../../dev/lib/samples.js';
import { codeSentBy } from '../support/authCodes.js';
import { staffBookingArgs } from '../support/centre.js';
import { countRows, createRoom, issueInvoice } from '../support/fixtures.js';
import { delivered, subjectsFor } from '../support/mail.js';
import { beginAs, outcomeOf, race, untilBlocked } from '../support/race.js';
import { download } from '../support/storage.js';

const email = 'firmin@example.test';

const add = (staff, details) => staff.rpcOnce('add_client', { p_details: details });

const correct = (staff, { id }, details, was) =>
  staff.rpc('update_client', { p_user_id: id, p_details: details, p_was: was });

const bookFor = async (staff, client) =>
  staff.rpc('book_for_client', staffBookingArgs(client, await createRoom(), await dayFromToday(9)));

const signUp = (password = PASSWORD) =>
  codeSentBy(email, () => newClient().auth.signUp({ email, password }));

const verify = (token) => newClient().auth.verifyOtp({ type: 'signup', email, token });

const addUnverifiedLogin = (address) =>
  one('insert into auth.users (id, email) values (gen_random_uuid(), $1) returning id', [address]);

const beginVerifying = async ({ id }) => {
  const connection = await connections().connect();
  await connection.query('begin');
  return {
    pid: connection.processID,
    done: connection.query('update auth.users set email_confirmed_at = now() where id = $1', [id]),
    end: () => connection.query('commit').finally(() => connection.release()),
  };
};

test('a client added with a name alone is found, booked and invoiced; with an address, e-mailed', async () => {
  await setUpCentre();
  const staff = await createStaff();
  const silent = await add(staff, { full_name: ' Mme Lebon ' });
  const reachable = await add(staff, { full_name: 'Firmin Lebon', email: ' Firmin@Example.TEST' });
  for (const client of [silent, reachable]) await bookFor(staff, client);

  expect((await staff.rpc('search_clients', { p_search: 'lebon' })).items).toMatchObject([
    { full_name: 'Firmin Lebon', email, has_login: false },
    { full_name: 'Mme Lebon', email: null, has_login: false },
  ]);
  const { owed, invoices } = await staff.rpc('staff_client', { p_user_id: silent.id });
  expect(owed.cents).toBe(6510);
  const { key } = await staff.invoke('invoices', { action: 'pdf', invoiceId: invoices[0].id });
  expect(await download(staff, key)).not.toBeNull();
  expect((await delivered()).map(({ to }) => to)).toEqual([email]);
  await expect(
    staff.rpc('set_staff', { p_user_id: reachable.id, p_is_staff: true }),
  ).rejects.toMatchObject({ code: 'client_has_no_login' });
});

test('bad details are refused by name, and nothing but details can be set', async () => {
  const [staff, record] = [await createStaff(), await createRecord()];
  for (const [details, code, field] of [
    [{ full_name: ' ' }, 'text_required', 'full_name'],
    [{ email: 'a@b.re, c@d.re' }, 'invalid_input', 'email'],
    [{ phone: 'call me' }, 'invalid_input', 'phone'],
    [{ siren: '732829321' }, 'invalid_input', 'siren'],
    [{ email: staff.email.toUpperCase() }, 'email_in_use', 'email'],
  ]) {
    const refusal = { code, details: { field } };
    await expect(add(staff, { full_name: 'A', ...details })).rejects.toMatchObject(refusal);
    await expect(correct(staff, record, details)).rejects.toMatchObject(refusal);
  }
  await expect(correct(staff, record, { login_id: staff.id })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  expect(await add(staff, { full_name: 'A', login_id: staff.id })).toMatchObject({
    has_login: false,
  });
});

test('a verified sign-up finds everything under the record’s id; before that it sees nothing', async () => {
  await setUpCentre();
  const [staff, record] = [await createStaff(), await createRecord({ email })];
  const { invoice } = await bookFor(staff, record);
  const { key } = await staff.invoke('invoices', { action: 'pdf', invoiceId: invoice.id });

  const code = await signUp();
  const login = await one('select id from auth.users where email = $1', [email]);
  expect(await race([[login, 'home', {}]])).toMatchObject([
    { result: { profile: { id: login.id }, unpaid_invoices: 0, next_booking: null } },
  ]);

  await verify(code);
  const client = await signIn(email);
  expect(await client.rpc('home')).toMatchObject({
    profile: { id: record.id, email_verified: true },
    unpaid_invoices: 1,
  });
  expect(await countRows('profiles where email = $1', [email])).toBe(1);
  expect(await download(client, key)).not.toBeNull();
  expect((await addDocument(client)).file_key).toContain(record.id);
  await expect(
    client.upload('documents', await samplePdf(), { clientId: login.id }),
  ).rejects.toMatchObject({ code: '403' });
});

test('of two sign-ups racing for one record, one gets it and the other starts empty', async () => {
  const record = await createRecord({ email });
  // Auth keeps one login an address, so only the letter case can tell two apart.
  const logins = [await addUnverifiedLogin(email), await addUnverifiedLogin(email.toUpperCase())];
  const first = await beginVerifying(logins[0]);
  await first.done;
  const second = await beginVerifying(logins[1]);
  await untilBlocked(second);
  await Promise.all([first.end(), second.done, second.end()]);

  expect(await sql('select id, login_id from profiles order by created_at')).toEqual([
    { id: record.id, login_id: logins[0].id },
    { id: logins[1].id, login_id: logins[1].id },
  ]);
});

test('a record is not added beside a sign-up that is being verified', async () => {
  const desk = await beginAs(await createStaff());
  const verifying = await beginVerifying(await addUnverifiedLogin(email));
  await verifying.done;
  const adding = outcomeOf(
    desk.rpc('add_client', {
      p_details: { full_name: 'Firmin', email },
      p_request_id: randomUUID(),
    }),
  );
  await untilBlocked(desk);
  await verifying.end();
  expect(await adding.finally(desk.end)).toEqual({ code: 'email_in_use' });
});

test('of two people who sign up at an address, the first keeps no password, even if the app stops at the code', async () => {
  await createRecord({ email });
  await signUp('Squatter12345');
  expect((await verify(await signUp())).error).toBeNull();
  await expect(signIn(email, 'Squatter12345')).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

test('changing an address in Auth claims nothing', async () => {
  const [record, other] = [await createRecord({ email }), await createPerson()];
  await sql('update auth.users set email = $2, email_confirmed_at = now() where id = $1', [
    other.id,
    email,
  ]);
  expect(await other.rpc('my_profile')).toMatchObject({ id: other.id, email });
  expect(await countRows('profiles where id = $1 and login_id is null', [record.id])).toBe(1);
});

test('staff correct an address until it is claimed, and waiting e-mails follow it', async () => {
  await setUpCentre();
  const [staff, record] = [await createStaff(), await createRecord({ email: 'typo@example.test' })];
  await bookFor(staff, record);
  await correct(staff, record, { email });
  expect((await delivered()).map(({ to }) => to)).toEqual([email]);

  await verify(await signUp());
  await expect(correct(staff, record, { email: 'new@example.test' })).rejects.toMatchObject({
    code: 'client_has_login',
  });
});

test('staff and a client who edit at once keep each other’s changes, and the client is told', async () => {
  await setUpCentre();
  const [staff, client] = [await createStaff(), await createPerson({ email })];
  const was = await client.rpc('my_profile');
  const details = { full_name: was.full_name, phone: '+262692445566', billing_address: 'Cilaos' };
  await correct(staff, client, details, was);
  await correct(staff, client, details, was);

  await client.rpc('update_profile', { p_full_name: 'Camille Payet', p_phone: null, p_was: was });
  const billing = {
    p_company_name: null,
    p_billing_address: null,
    p_siren: '732829320',
    p_was: was,
  };
  expect(await client.rpc('update_billing', billing)).toMatchObject({
    ...details,
    full_name: 'Camille Payet',
    siren: '732829320',
  });
  await expect(correct(staff, client, { full_name: 'C. Hoarau' }, was)).rejects.toMatchObject({
    code: 'edit_clash',
    details: { stored: { full_name: 'Camille Payet' } },
  });

  const mails = await delivered();
  expect(subjectsFor(mails, email)).toEqual(['The centre has corrected your details']);
  expect(mails[0].text).toMatch(/Phone\n.*44.55.66\n\nBilling address\nCilaos/);
});

test('staff delete a record that owes and holds nothing, and its invoices stay', async () => {
  const staff = await createStaff();
  const [record, booked] = [await createRecord(), await createRecord()];
  const remove = ({ id }) => staff.rpc('delete_client', { p_user_id: id });
  const invoice = await issueInvoice(record);
  await payInvoice(staff, (await bookFor(staff, booked)).invoice);

  await expect(remove(record)).rejects.toMatchObject({ code: 'deletion_unpaid_invoices' });
  await expect(remove(booked)).rejects.toMatchObject({ code: 'client_has_commitments' });
  await expect(remove(await createPerson())).rejects.toMatchObject({ code: 'client_has_login' });
  expect(await countRows(`bookings where status = 'confirmed'`)).toBe(1);

  await payInvoice(staff, invoice);
  await remove(record);
  await remove(record);
  expect(await sql('select id from invoices where user_id is null')).toEqual([{ id: invoice.id }]);
});

test('an invitation that names a mistyped address does not follow the correction', async () => {
  await setUpCentre();
  const staff = await createStaff();
  const client = await add(staff, { full_name: 'Firmin Payet', email: 'frimin@example.test' });
  await staff.rpcOnce('invite_clients', {});
  await correct(staff, client, { email });
  await staff.rpcOnce('invite_clients', {});
  expect(await sql(`select recipient, data ->> 'email' as named from private.outbox`)).toEqual([
    { recipient: email, named: email },
  ]);
});
