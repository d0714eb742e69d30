import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock, sql } from '../../dev/lib/database.js';
import {
  addRequiredDocuments,
  createFile,
  draftFile,
  rejectFile,
  submitFile,
} from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { addDocument } from '../../dev/lib/samples.js';

let client;
let staff;
beforeEach(async () => {
  await setUpCentre();
  await setClock('2040-11-30T10:00:00+04:00');
  [client, staff] = [await createPerson(), await createStaff()];
});

test('the server names a missing document, and another client’s does not count', async () => {
  const extract = await addDocument(client, { type: 'registration_extract' });
  const foreign = await addDocument(await createPerson(), { type: 'id_card' });
  await expect(
    submitFile(client, await draftFile(client, { documents: [extract, foreign] })),
  ).rejects.toMatchObject({
    code: 'domiciliation_document_missing',
    details: { type: 'id_card' },
  });
});

test('a document is valid through its expiry day, and an extract for three calendar months', async () => {
  const documents = [
    await addDocument(client, { type: 'registration_extract', name: 'Kbis.pdf' }),
    await addDocument(client, { type: 'id_card', name: 'Passport.pdf', expiresOn: '2041-02-27' }),
  ];
  const file = await draftFile(client, { documents });
  const blockersAt = async (instant) => {
    await setClock(`${instant}+04:00`);
    const { draft } = await client.rpc('domiciliation_file', { p_file_id: file.id });
    return draft.blockers.map(({ name }) => name);
  };

  expect(await blockersAt('2041-02-27T23:59:59')).toEqual([]);
  expect(await blockersAt('2041-02-28T23:59:59')).toEqual(['Passport.pdf']);
  await expect(submitFile(client, file)).rejects.toMatchObject({
    code: 'domiciliation_document_expired',
    details: { name: 'Passport.pdf' },
  });
  expect(await blockersAt('2041-03-01T00:00:00')).toEqual(['Kbis.pdf', 'Passport.pdf']);
  await expect(submitFile(client, file)).rejects.toMatchObject({
    code: 'domiciliation_document_too_old',
    details: { name: 'Kbis.pdf' },
  });
});

test('a file under review keeps its details and documents until it is rejected', async () => {
  const documents = await addRequiredDocuments(client);
  const file = await createFile('submitted', { client }, { documents });
  const remove = () => client.rpcOnce('delete_document', { p_document_id: documents[1].id });
  const changePlan = () =>
    client.rpc('save_domiciliation_plan', { p_file_id: file.id, p_plan: 'yearly' });
  await expect(remove()).rejects.toMatchObject({ message: 'Used in a domiciliation file' });
  await expect(changePlan()).rejects.toMatchObject({ code: 'domiciliation_status' });

  await rejectFile(staff, file);
  await remove();
  expect((await changePlan()).draft.blockers).toMatchObject([{ type: 'id_card' }]);
});

test('a file keeps the price that the client saw', async () => {
  const file = await draftFile(client, { plan: 'yearly' });
  expect(file.draft.plans.map(({ saving_cents: saving }) => saving)).toEqual([0, 7800]);
  const submitAt = (cents) =>
    client.rpcOnce('submit_domiciliation', { p_file_id: file.id, p_price_cents: cents });
  await expect(submitAt(100)).rejects.toMatchObject({ code: 'plan_price_changed' });
  await submitAt(39000);

  await sql('update centre set domiciliation_yearly_cents = 99000');
  expect((await staff.rpc('domiciliation_file', { p_file_id: file.id })).price.ht_cents).toBe(
    39000,
  );
});

test('one account files several companies, each once', async () => {
  const file = await draftFile(client, { number: '732 829 320 00074', documents: [] });
  expect(file.registration_no).toBe('73282932000074');
  await expect(draftFile(client, { number: '732829320' })).rejects.toMatchObject({
    code: 'company_already_filed',
  });
  await expect(draftFile(client, { number: '732 829 320 00079' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  await draftFile(client, { number: '912345675', documents: [] });
  expect((await client.rpc('my_domiciliations')).items).toHaveLength(2);
});

test('a La Poste SIRET is checked by its own key', async () => {
  const draft = (number) => draftFile(client, { number, documents: [] });
  await expect(draft('35600000009076')).rejects.toMatchObject({ code: 'invalid_input' });
  expect((await draft('35600000009075')).registration_no).toBe('35600000009075');
});

test('staff find a submitted file by name or number, and never a draft', async () => {
  await createFile('submitted', { client }, { name: 'Épices 100% péi' });
  await createFile('submitted', { client }, { name: 'Letchi 1000', number: '912345675' });
  const draft = await draftFile(await createPerson(), { name: 'Épices secrètes', documents: [] });
  const found = async (search) =>
    (await staff.rpc('staff_domiciliations', { p_search: search })).items.map(
      (file) => file.legal_name,
    );

  for (const search of ['EPICES', 'pei 100%', '732 829'])
    expect(await found(search)).toEqual(['Épices 100% péi']);
  await expect(staff.rpc('domiciliation_file', { p_file_id: draft.id })).rejects.toMatchObject({
    code: 'not_found',
  });
});
