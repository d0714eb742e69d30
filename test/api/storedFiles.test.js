import { randomUUID } from 'node:crypto';

import { setUpCentre } from '../../dev/demo/centre.js';
import { one, shiftClock, sql } from '../../dev/lib/database.js';
import { approveFile, createFile } from '../../dev/lib/domiciliation.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { addDocument, samplePdf } from '../../dev/lib/samples.js';
import { runJobs } from '../../dev/lib/stack.js';
import { beginAs } from '../support/race.js';
import { download, storeAsServer } from '../support/storage.js';

let client;
let staff;

beforeEach(async () => {
  await setUpCentre();
  [client, staff] = [await createPerson(), await createStaff()];
});

const upload = async () => client.upload('documents', await samplePdf());
const remove = ({ id }) => client.rpcOnce('delete_document', { p_document_id: id });
const storedKeys = async () =>
  (await sql('select name from storage.objects')).map(({ name }) => name);
const keysToRemove = async () => (await one('select unused_files() as keys')).keys;
const saving = (key) => ({
  p_type: 'other',
  p_name: 'Bail',
  p_file_key: key,
  p_request_id: randomUUID(),
});

test('staff read a submitted file for as long as its dossier lasts, and no longer', async () => {
  const dossier = await createFile('submitted', { client, staff });
  const [extract, id] = dossier.documents;
  const unsent = await addDocument(client);
  expect(await download(staff, unsent.file_key)).toBeNull();
  expect(await download(staff, id.file_key)).not.toBeNull();

  await client.rpcOnce('delete_domiciliation', { p_file_id: dossier.id });
  expect(await download(staff, id.file_key)).toBeNull();
  expect(await download(client, id.file_key)).not.toBeNull();

  await remove(id);
  await remove(unsent);
  expect(await download(client, id.file_key)).toBeNull();
  await runJobs();
  expect(await storedKeys()).toEqual([extract.file_key]);
});

test('a dossier keeps its evidence after the client deletes the documents', async () => {
  const { documents } = await createFile('active', { client, staff });
  for (const document of documents) await remove(document);
  await shiftClock('400 days');
  await runJobs();
  for (const { file_key: key } of documents) expect(await download(staff, key)).not.toBeNull();
});

test('a replaced contract closes at once, then goes', async () => {
  const first = await createFile('approved', { client, staff });
  const second = await approveFile(staff, first);
  expect(await download(client, first.contract_pdf_key)).toBeNull();
  await runJobs();
  expect(await storedKeys()).not.toContain(first.contract_pdf_key);
  expect(await download(client, second.contract_pdf_key)).not.toBeNull();
});

test('an upload that was never used goes after 30 days, and one in use stays', async () => {
  const kept = await addDocument(client);
  const stray = await upload();

  await shiftClock('29 days');
  await runJobs();
  expect(await download(client, stray)).not.toBeNull();
  await shiftClock('31 days');
  await runJobs();
  expect(await storedKeys()).toEqual([kept.file_key]);
  expect(await sql('select key from private.stored_files')).toEqual([{ key: kept.file_key }]);
});

test('housekeeping passes over an upload that is being saved', async () => {
  const key = await upload();
  await shiftClock('31 days');
  const save = await beginAs(client);
  await save.rpc('save_document', saving(key));
  const during = await keysToRemove().finally(save.end);

  expect([during, await keysToRemove()]).toEqual([[], []]);
});

test('an upload that housekeeping has taken can no longer be saved', async () => {
  const key = await upload();
  await shiftClock('31 days');
  expect(await keysToRemove()).toEqual([key]);
  await expect(client.rpc('save_document', saving(key))).rejects.toMatchObject({
    code: 'file_missing',
  });
});

test('a signature that no contract took goes with the account, even one that arrives later', async () => {
  const storeSignature = async () =>
    storeAsServer(`${client.id}/signatures/${randomUUID()}.pdf`, await samplePdf());
  await storeSignature();
  await addDocument(client);
  await sql('delete from auth.users where id = $1', [client.id]);
  await storeSignature();
  await runJobs();
  expect(await storedKeys()).toEqual([]);
});

test('a client stores 2 GB; deleting makes room at once, and staff can still send', async () => {
  const [small, large] = [await addDocument(client), await addDocument(client)];
  await sql(
    `update storage.objects set metadata = metadata || jsonb_build_object('size', $2::bigint) where name = $1`,
    [large.file_key, 2 * 1024 ** 3 - small.size_bytes - 1],
  );
  const key = await upload();
  await expect(upload()).rejects.toMatchObject({ code: '403' });
  expect(await client.rpc('upload_refusal', { p_key: key })).toBe('storage_full');
  expect(await (await createPerson()).rpc('upload_refusal', { p_key: key })).toBe('upload_refused');
  await staff.upload('attachments', await samplePdf(), { clientId: client.id });

  await remove(large);
  await upload();
});

test('every column that holds keys is declared as a use', async () => {
  const undeclared = await sql(`
    select c.relname, a.attname from pg_attribute a join pg_class c on c.oid = a.attrelid
    where c.relkind = 'r' and c.relnamespace = 'public'::regnamespace and a.attname ~ '_keys?$'
      and not exists (
        select from pg_trigger t
        where t.tgrelid = c.oid and t.tgfoid = 'private.track_file_uses'::regproc
          and a.attnum = any (t.tgattr) and encode(t.tgargs, 'escape') ~ a.attname)`);
  expect(undeclared).toEqual([]);
});
