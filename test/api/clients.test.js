import { setUpCentre } from '../../dev/demo/centre.js';
import { sql } from '../../dev/lib/database.js';
import { createFile } from '../../dev/lib/domiciliation.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createAccount, createPerson, createStaff } from '../../dev/lib/people.js';
import { openThread } from '../../dev/lib/threads.js';
import { bookRoom, countRows, issueInvoice } from '../support/fixtures.js';
import { apply } from '../support/popup.js';
import { race } from '../support/race.js';

const search = async (staff, text) =>
  (await staff.rpc('search_clients', { p_search: text })).items.map((client) => client.full_name);

const staffArgs = ({ id }, isStaff) => ({ p_user_id: id, p_is_staff: isStaff });

test('search ignores accents, case and word order, in names, companies, e-mails and phones', async () => {
  const staff = await createStaff({ email: 'nadia@centre.test' });
  await createAccount({
    full_name: 'Élodie Ah-Hot',
    email: 'contact@letchis.test',
    company_name: 'Cœur de Réunion',
    phone: '+262692123456',
  });
  await createAccount({ full_name: 'Elodie Boyer', email: 'eb@example.test' });

  expect(await search(staff, 'ÉLODIE')).toEqual(['Élodie Ah-Hot', 'Elodie Boyer']);
  for (const text of [' hot  elo ', 'coeur de reunion', '@LETCHIS.', '0692 12 34 56']) {
    expect(await search(staff, text)).toEqual(['Élodie Ah-Hot']);
  }
});

test('search ignores punctuation, and reads any spelling of a phone number or SIREN', async () => {
  const staff = await createStaff({ email: 'nadia@centre.test' });
  const name = 'Jean-René D’Eurveilher';
  await createAccount({
    full_name: name,
    email: 'jr@example.test',
    company_name: "L'Atelier Ti-Kaz",
    phone: '+262692445566',
    siren: '732829320',
  });
  await createAccount({ full_name: '陈美玲', email: 'ml@example.test', phone: '+32470665544' });

  for (const text of [
    ...['jean rene', 'Eurveilher Jean', "d'eurveilher", 'rené-jean', 'ti kaz', 'tikaz'],
    ...['+262 692 44 55 66', '06.92.44.55.66', '00262692445566', '+262 (0)692-44-55-66'],
    ...['+262 692 4', '\u202D732 829 320\u202C', '732\u00A0829\u00A0320 00074'],
  ]) {
    expect([text, await search(staff, text)]).toEqual([text, [name]]);
  }
  for (const text of ['美玲', '0470 66 55 44', '+32 470 66 55 44']) {
    expect([text, await search(staff, text)]).toEqual([text, ['陈美玲']]);
  }
  expect(await search(staff, '06 92 66 55 44')).toEqual([]);
});

test('search text is only ever text', async () => {
  const staff = await createStaff();
  await createAccount({ full_name: 'Sean', company_name: 'O’Neil, 50% Bio' });
  await createAccount({ full_name: 'Liam', company_name: "O'Neil, 500 Bio" });

  expect(await search(staff, "O'Neil, 500%")).toEqual(['Liam']);
  for (const text of ['%', '_', '\\', 'S.an', 'S_an', 'S%an', "'); drop table profiles; --"]) {
    expect(await search(staff, text)).toEqual([]);
  }
});

test('pages list every namesake once', async () => {
  const staff = await createStaff();
  await Promise.all(Array.from({ length: 35 }, () => createAccount()));

  const first = await staff.rpc('search_clients', { p_search: 'hoarau' });
  const second = await staff.rpc('search_clients', { p_search: 'hoarau', p_after: first.next });
  expect([first.items.length, second.items.length, second.next]).toEqual([30, 5, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(35);
});

test('an unverified account is neither listed nor made staff', async () => {
  const [staff, stranger] = [await createStaff(), await createAccount()];
  await sql('update auth.users set email_confirmed_at = null where id = $1', [stranger.id]);

  expect(await search(staff, '')).toEqual(['Nadia Payet']);
  await expect(staff.rpc('set_staff', staffArgs(stranger, true))).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('staff access starts and stops at once, and the last staff account keeps it', async () => {
  const [staff, client] = [await createStaff(), await createPerson()];
  await expect(staff.rpc('set_staff', staffArgs(staff, false))).rejects.toMatchObject({
    code: 'last_staff',
  });

  await staff.rpc('set_staff', staffArgs(client, true));
  await client.rpc('set_staff', staffArgs(staff, false));
  await expect(search(staff, '')).rejects.toMatchObject({ code: 'staff_only' });
});

test('two staff who remove each other at once leave one', async () => {
  const [first, second] = [await createStaff(), await createStaff()];
  for (let round = 0; round < 10; round += 1) {
    await sql('update profiles set is_staff = true');
    await race([
      [first, 'set_staff', staffArgs(second, false)],
      [second, 'set_staff', staffArgs(first, false)],
    ]);
    expect(await countRows('profiles where is_staff')).toBe(1);
  }
});

test('a client’s page sums what they owe and lists their history, drafts aside', async () => {
  await setUpCentre();
  const [staff, client, other] = await Promise.all([createStaff(), createPerson(), createPerson()]);
  await bookRoom(other);
  const booking = await bookRoom(client);
  await issueInvoice(client, { dueInDays: -1 });
  await payInvoice(staff, await issueInvoice(client));
  await apply(client);
  await openThread(client);
  await createFile('submitted', { client, staff });
  await createFile('draft', { client, staff }, { name: 'Not sent', number: '912345675' });

  expect(await staff.rpc('staff_client', { p_user_id: client.id })).toMatchObject({
    email: client.email,
    roles: ['tenant'],
    owed: { count: 2, cents: 13020, overdue_cents: 6510 },
    bookings: [{ id: booking.id }],
    invoices: [{ status: 'paid' }, { overdue: true }, { kind: 'room' }],
    applications: [{ status: 'pending' }],
    files: [{ status: 'submitted' }],
    threads: [{ subject: 'Parking' }],
  });
});
