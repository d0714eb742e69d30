import { randomUUID } from 'node:crypto';

import { setUpCentre } from '../../dev/demo/centre.js';
import { insert, one, setClock, sql } from '../../dev/lib/database.js';
import { sampleImportRows, sampleSiren } from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff, newClient, PASSWORD } from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { countRows } from '../support/fixtures.js';
import { delivered } from '../support/mail.js';
import { race } from '../support/race.js';

let staff;
const on = (day) => setClock(`${day}T00:00:00+04:00`);
beforeEach(async () => {
  await setUpCentre();
  await on('2041-01-09');
  staff = await createStaff();
});

const importRows = (rows) => staff.rpcOnce('import_clients', { p_rows: rows });
const contract = (serial, changes) => ({ ...sampleImportRows(1, serial)[0], ...changes });
const holders = async () =>
  Object.fromEntries(
    (
      await sql(`select legal_name, coalesce(email, full_name) as holder
                 from domiciliation_files join profiles p on p.id = user_id`)
    ).map((row) => [row.legal_name, row.holder]),
  );
const renewOn = async (day) => {
  await on(day);
  await sql(
    'select advance_domiciliation(id::uuid) from jsonb_array_elements_text(due_domiciliations()) id',
  );
};

test('150 companies come in at once, and are next invoiced on 31 January and 28 February at their own price', async () => {
  const rows = sampleImportRows(150).map((row) => ({ ...row, next_renewal: '2041-01-31' }));
  const preview = await staff.rpc('preview_import', { p_rows: rows });
  expect([preview.clients, preview.contracts, await countRows('profiles')]).toEqual([150, 150, 1]);

  expect(await importRows(rows)).toEqual(preview);
  await runJobs();
  expect([await countRows('invoices'), await countRows('private.outbox')]).toEqual([0, 0]);
  expect(await one(`select * from profiles where full_name = 'Gérant 7'`)).toMatchObject({
    login_id: null,
    company_name: null,
    siren: null,
    roles: ['domiciled'],
  });

  for (const day of ['01-30', '01-31', '01-31', '02-27', '02-28', '02-28'])
    await renewOn(`2041-${day}`);
  expect(await countRows('invoices')).toBe(300);
  expect(
    await sql(`select service_date, total_ht_cents from invoices
               where buyer ->> 'company_name' = 'Société 7' order by position`),
  ).toEqual([
    { service_date: '2041-01-31', total_ht_cents: 3007 },
    { service_date: '2041-02-28', total_ht_cents: 3007 },
  ]);
  expect(await sql('select distinct next_renewal from domiciliation_files')).toEqual([
    { next_renewal: '2041-03-31' },
  ]);
  expect(await countRows(`private.outbox where kind = 'invoice_issued'`)).toBe(300);
});

test('the same file adds nothing: at the same moment, or months later when a contract has ended', async () => {
  const rows = [
    contract(1, { next_renewal: '2041-01-31' }),
    contract(2, { email: null, phone: null }),
    { full_name: 'Zoé Lebon' },
    { full_name: 'Loïc Técher', phone: '+262692405060' },
  ];
  const call = (who) => [
    who,
    'import_clients',
    { p_rows: JSON.stringify(rows), p_request_id: randomUUID() },
  ];
  const outcomes = await race([call(staff), call(await createStaff())]);
  expect(outcomes.map(({ result }) => [result.clients, result.contracts]).sort()).toEqual([
    [0, 0],
    [4, 2],
  ]);

  const { id } = await one(`select id from domiciliation_files where legal_name = 'Société 2'`);
  await staff.rpc('end_domiciliation', { p_file_id: id, p_reason: 'Moved' });
  await on('2041-06-01');
  expect((await importRows(rows)).rows.map(({ status }) => status)).toEqual(Array(4).fill('known'));
  expect([await countRows('profiles'), await countRows('domiciliation_files')]).toEqual([6, 2]);
});

test('a row finds its client by e-mail, else SIREN, else name and phone, and overwrites nothing', async () => {
  await createPerson({ email: 'by.email@example.test' });
  await createPerson({ email: 'by.siren@example.test', siren: sampleSiren(2) });
  await insert('profiles', { full_name: 'Anaïs Rivière', phone: '+262692000003' });
  await createPerson({ email: 'namesake@example.test', full_name: 'Jean Payet' });
  await newClient().auth.signUp({ email: 'unverified@example.test', password: PASSWORD });
  const stored = () => sql('select id, full_name, email, phone, company_name from profiles');
  const before = await stored();

  const report = await importRows([
    contract(1, { email: 'By.Email@example.test' }),
    contract(2),
    contract(3, { full_name: 'RIVIERE Anais' }),
    contract(4, { full_name: 'Jean Payet', email: null, phone: null }),
    contract(5, { email: 'unverified@example.test' }),
  ]);
  expect(report.rows.map((row) => row.matched_by)).toEqual([
    'email',
    'siren',
    'name',
    undefined,
    undefined,
  ]);
  expect(await holders()).toMatchObject({
    'Société 1': 'by.email@example.test',
    'Société 2': 'by.siren@example.test',
    'Société 3': 'Anaïs Rivière',
    'Société 4': 'Jean Payet',
  });
  expect(await stored()).toEqual(expect.arrayContaining(before));
});

test('rows of one person make one client, and a shared company never joins two people', async () => {
  await importRows([contract(1)]);
  const anais = { full_name: 'Anaïs Rivière', phone: '+262692102030' };
  const report = await importRows([
    contract(1, { email: 'partner@example.test', full_name: 'Partner' }),
    contract(2, { email: 'partner@example.test', full_name: 'Partner' }),
    contract(3, { ...anais, email: null }),
    contract(4, { ...anais, email: 'anais@example.test' }),
    contract(5, { ...anais, email: 'anais@example.test', phone: null }),
  ]);
  expect(report).toMatchObject({ clients: 2, contracts: 4 });
  expect(await holders()).toEqual({
    'Société 1': 'gerant1@example.test',
    'Société 2': 'partner@example.test',
    'Société 3': 'anais@example.test',
    'Société 4': 'anais@example.test',
    'Société 5': 'anais@example.test',
  });
});

test('a row at fault names its field and cause, and the others still come in', async () => {
  const faults = [
    [{ next_renewal: '2041-01-08' }, 'renewal_past', 'next_renewal'],
    [{ next_renewal: '2410-01-31' }, 'renewal_too_far', 'next_renewal'],
    [{ next_renewal: '03/02/2041' }, 'invalid_input', 'next_renewal'],
    [{ activated_on: '2040-02-30' }, 'invalid_input', 'activated_on'],
    [{ activated_on: '2041-01-10' }, 'contract_not_begun', 'activated_on'],
    [{ registration_no: '911111111' }, 'invalid_input', 'registration_no'],
    [{ registration_no: sampleSiren(1) }, 'company_repeated', 'registration_no'],
    [{ price_cents: 39.5 }, 'invalid_input', 'price_cents'],
    [{ plan: 'weekly' }, 'invalid_input', 'plan'],
    [{ company_name: null }, 'text_required', 'company_name'],
    [{ full_name: ' ' }, 'text_required', 'full_name'],
    [{ email: 'nobody' }, 'invalid_input', 'email'],
  ];
  const { rows } = await importRows([
    contract(1),
    ...faults.map(([changes], index) => contract(index + 2, changes)),
  ]);
  expect(rows.slice(1).map(({ fault }) => [fault.code, fault.details.field])).toEqual(
    faults.map((fault) => fault.slice(1)),
  );
  expect([await countRows('profiles'), await countRows('domiciliation_files')]).toEqual([2, 1]);
});

test('renewals count from the next one when it is not an anniversary of the start', async () => {
  await importRows([contract(1, { activated_on: '2039-06-03', next_renewal: '2041-03-15' })]);
  const { id } = await one('select id from domiciliation_files');
  expect((await staff.rpc('domiciliation_file', { p_file_id: id })).notice_ends_on).toBe(
    '2041-03-14',
  );
  await renewOn('2041-04-20');
  expect(await sql('select service_date from invoices order by position')).toEqual([
    { service_date: '2041-03-15' },
    { service_date: '2041-04-15' },
  ]);
  expect(await one('select activated_on, next_renewal from domiciliation_files')).toEqual({
    activated_on: '2039-06-03',
    next_renewal: '2041-05-15',
  });
});

test('2,000 rows are taken, 2,001 are not, and contracts wait for the centre’s identity', async () => {
  await expect(importRows(sampleImportRows(2001))).rejects.toMatchObject({ code: 'too_many_rows' });
  expect(await importRows(sampleImportRows(2000))).toMatchObject({
    clients: 2000,
    contracts: 2000,
  });
  await sql('update centre set siret = null');
  await expect(importRows([contract(3000)])).rejects.toMatchObject({
    code: 'seller_identity_missing',
  });
});

test('staff invite each address once, and one client again another day', async () => {
  await importRows([
    contract(1),
    contract(2, { email: null }),
    { full_name: 'Zoé', email: 'zoe@example.test' },
  ]);
  const invite = (args) => staff.rpcOnce('invite_clients', args);
  expect(await staff.rpc('invitation_counts')).toEqual({ to_invite: 2, invited: 0 });
  expect([await invite(), await invite()]).toEqual([{ count: 2 }, { count: 0 }]);

  const mails = await delivered();
  expect(mails.map(({ to }) => to).sort()).toEqual(['gerant1@example.test', 'zoe@example.test']);
  expect(mails.find(({ to }) => to.startsWith('gerant')).text).toMatch(
    /Société 1[^]*avec l’adresse gerant1@example\.test/,
  );
  const zoe = { p_user_id: (await one(`select id from profiles where full_name = 'Zoé'`)).id };
  await expect(invite(zoe)).rejects.toMatchObject({ code: 'not_invitable' });
  await on('2041-01-10');
  expect(await invite(zoe)).toEqual({ count: 1 });
});
