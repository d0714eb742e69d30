import { setUpCentre } from '../../dev/demo/centre.js';
import { insert, setClock, sql } from '../../dev/lib/database.js';
import {
  activateFile,
  addPaperContract,
  addRequiredDocuments,
  createFile,
  draftFile,
  rejectFile,
  sampleImportRows,
} from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { addDocument } from '../../dev/lib/samples.js';
import { startOnMonday } from '../support/centre.js';
import { countRows } from '../support/fixtures.js';
import { CENTRE, delivered, subjectsFor } from '../support/mail.js';
import { race } from '../support/race.js';

let client;
let staff;
beforeEach(async () => {
  await setUpCentre();
  await startOnMonday();
  [client, staff] = [await createPerson(), await createStaff()];
});

const read = (person, { id }) => person.rpc('domiciliation_file', { p_file_id: id });
const alertKinds = async () => (await client.rpc('home')).alerts.map(({ kind }) => kind);
const emptyOutbox = () => sql('delete from private.outbox');

test('a rejected dossier goes again at today’s price, and staff see what is new', async () => {
  const [extract, id] = await addRequiredDocuments(client);
  const file = await createFile('submitted', { client }, { documents: [extract, id] });
  const target = { p_file_id: file.id };
  await rejectFile(staff, file, 'The extract is unreadable');
  expect(await alertKinds()).toEqual(['dossier_rejected']);

  await sql('update centre set domiciliation_monthly_cents = 4500');
  expect((await read(client, file)).price.ht_cents).toBe(4500);
  const { price } = await client.rpc('save_domiciliation_plan', { ...target, p_plan: 'yearly' });
  expect(price.ht_cents).toBe(39000);
  const clear = await addDocument(client, { type: 'registration_extract', name: 'Clear.pdf' });
  await client.rpc('save_domiciliation_documents', {
    ...target,
    p_document_ids: [clear.id, id.id],
  });
  await emptyOutbox();
  await client.rpcOnce('submit_domiciliation', { ...target, p_price_cents: price.ht_cents });

  expect((await read(staff, file)).resubmission).toMatchObject({
    reason: 'The extract is unreadable',
    changes: [
      { field: 'plan', from: 'monthly', to: 'yearly' },
      { field: 'price_cents', from: 3900, to: 39000 },
    ],
    added_documents: ['Clear.pdf'],
    removed_documents: ['Kbis.pdf'],
  });
  expect((await staff.rpc('staff_domiciliations')).items).toMatchObject([
    { is_resubmission: true },
  ]);
  expect(await alertKinds()).toEqual([]);
  expect(subjectsFor(await delivered(), CENTRE)).toEqual([
    'Dossier de domiciliation corrigé : Vanille Bourbon',
  ]);
});

test('two phones editing one dossier keep each other’s changes, unless they clash', async () => {
  const opened = await draftFile(client, { documents: [] });
  const save = (changes) =>
    client.rpcOnce('save_domiciliation_company', {
      p_file_id: opened.id,
      p_legal_name: opened.legal_name,
      p_legal_form: opened.legal_form,
      p_registration_no: opened.registration_no,
      p_manager_name: opened.manager_name,
      p_was: opened,
      ...changes,
    });
  await save({ p_legal_form: 'SARL' });
  expect(await save({ p_manager_name: 'Zoé' })).toMatchObject({
    legal_form: 'SARL',
    manager_name: 'Zoé',
  });
  await expect(save({ p_legal_form: 'EURL' })).rejects.toMatchObject({ code: 'edit_clash' });
});

test('one SIREN in two accounts warns staff alone, and only one of the two is activated', async () => {
  const rival = await createPerson({ full_name: 'Yanis Lebon' });
  const files = [
    await createFile('signed', { client, staff }),
    await createFile('signed', { client: rival, staff }, { number: '732829320' }),
  ];
  expect((await read(staff, files[0])).same_company).toMatchObject([
    { id: files[1].id, is_running: false, client: { full_name: 'Yanis Lebon' } },
  ]);
  expect((await read(client, files[0])).same_company).toEqual([]);

  const outcomes = await race(
    files.map(({ id }) => [staff, 'activate_domiciliation', { p_file_id: id }]),
  );
  expect(outcomes.map(({ code }) => code).sort()).toEqual(['company_already_domiciled', undefined]);
  expect(await countRows('invoices')).toBe(1);

  const [running, refused] = outcomes[0].code ? files.toReversed() : files;
  await staff.rpc('end_domiciliation', { p_file_id: running.id, p_reason: 'Sold' });
  expect((await activateFile(staff, refused)).status).toBe('active');
});

test('a termination and its withdrawal are each told once, to both sides', async () => {
  const target = { p_file_id: (await createFile('active', { client, staff })).id };
  await emptyOutbox();
  for (const change of ['give', 'give', 'withdraw', 'withdraw']) {
    await client.rpc(`${change}_domiciliation_notice`, target);
  }
  const mails = await delivered();
  expect(subjectsFor(mails, client.email)).toEqual([
    'Your notice is recorded: Vanille Bourbon',
    'Your notice is withdrawn: Vanille Bourbon',
  ]);
  expect(mails.find(({ to }) => to === client.email).text).toContain('will end on 4 June 2040');
  expect(subjectsFor(mails, CENTRE)).toEqual([
    'Préavis donné : Vanille Bourbon',
    'Résiliation annulée : Vanille Bourbon',
  ]);
});

test('a dossier ended before its activation is not said to have been domiciled', async () => {
  const { id } = await createFile('signed', { client, staff });
  await emptyOutbox();
  await staff.rpc('end_domiciliation', { p_file_id: id, p_reason: 'Never registered' });
  const [mail] = await delivered();
  expect(mail.subject).toBe('Domiciliation cancelled: Vanille Bourbon');
  expect(mail.text).toContain('before it began');
  expect(mail.text).not.toContain('no longer domiciled');
});

test('a search covers every tab, in any order and spelling, and pages on', async () => {
  const manager = 'Jean-René D’Eurveilher';
  const record = await insert('profiles', { full_name: manager, phone: '+262692445566' });
  await addPaperContract(staff, record, {
    legal_name: "L'Atelier Ti-Kaz",
    manager_name: manager,
    registration_no: '912345675',
  });
  await rejectFile(staff, await createFile('submitted', { client }, { name: 'Atelier Vacoa' }));
  await draftFile(await createPerson(), { name: 'Atelier secret', documents: [] });
  const search = (words, after) =>
    staff.rpc('staff_domiciliations', { p_queue: 'todo', p_search: words, p_after: after });
  const found = async (words) => (await search(words)).items.map((file) => file.legal_name);

  for (const words of ['jean rene', 'Eurveilher Jean', 'ti kaz', '06.92.44.55.66', '912 345 675']) {
    expect(await found(words)).toEqual(["L'Atelier Ti-Kaz"]);
  }
  expect(await found('atelier')).toEqual(["L'Atelier Ti-Kaz", 'Atelier Vacoa']);

  await staff.rpcOnce('import_clients', { p_rows: sampleImportRows(40) });
  const first = await search('societe');
  const rest = await search('societe', first.next);
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(40);
  expect(rest.next).toBeNull();
});

test('a client whose ID expires is asked once for a new one, which joins the dossier', async () => {
  const addId = (name, expiresOn) => addDocument(client, { type: 'id_card', name, expiresOn });
  const [extract] = await addRequiredDocuments(client);
  const old = await addId('Old.pdf', '2040-03-06');
  const file = await createFile('active', { client, staff }, { documents: [extract, old] });
  const send = ({ id }) =>
    client.rpcOnce('send_domiciliation_id', { p_file_id: file.id, p_document_id: id });
  await emptyOutbox();

  await setClock('2040-03-06T23:59:59+04:00');
  expect([await delivered(), await alertKinds()]).toEqual([[], []]);
  await setClock('2040-03-07T00:00:00+04:00');
  expect(subjectsFor([...(await delivered()), ...(await delivered())], client.email)).toEqual([
    'Please send a new ID document: Vanille Bourbon',
  ]);
  expect(await alertKinds()).toEqual(['id_expired']);

  await expect(send(old)).rejects.toMatchObject({ code: 'domiciliation_document_expired' });
  await expect(send(extract)).rejects.toMatchObject({ code: 'domiciliation_document_missing' });
  const fresh = await addId('New.pdf', '2050-01-01');
  const { documents } = await send(fresh);
  expect(documents.map(({ name }) => name)).toEqual(['New.pdf', 'Kbis.pdf', 'Old.pdf']);
  await expect(send(fresh)).rejects.toMatchObject({ code: 'id_not_needed' });
  expect(await alertKinds()).toEqual([]);
  expect(subjectsFor(await delivered(), CENTRE)).toEqual([
    'Nouvelle pièce d’identité : Vanille Bourbon',
  ]);
});

test('an ID seen at the desk is followed like one sent through the app', async () => {
  const { id } = await addPaperContract(staff, client);
  const record = (day) => staff.rpc('record_id_expiry', { p_file_id: id, p_expires_on: day });
  expect((await record('2040-03-04')).is_id_expired).toBe(true);
  expect(await delivered()).toHaveLength(1);
  expect((await record('2050-03-04')).is_id_expired).toBe(false);
  expect(await alertKinds()).toEqual([]);
});
