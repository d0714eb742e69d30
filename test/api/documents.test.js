import { dayFromToday, one, setClock, shiftClock, sql } from '../../dev/lib/database.js';
import { createPerson } from '../../dev/lib/people.js';
import { addDocument, samplePdf } from '../../dev/lib/samples.js';
import { runJobs } from '../../dev/lib/stack.js';
import { download } from '../support/storage.js';

const pin = (person, ids) =>
  one('select private.pin_documents($1, $2) as documents', [person.id, ids]);
const save = (person, args) =>
  person.rpcOnce('save_document', { p_type: 'other', p_name: 'Bail', ...args });

test('a document is valid through its expiry day on Réunion', async () => {
  const client = await createPerson();
  await addDocument(client, { expiresOn: '2027-03-10' });
  const expiryAt = async (instant) => {
    await setClock(instant);
    return (await client.rpc('my_documents')).items[0].expiry;
  };
  expect(await expiryAt('2027-02-07T12:00:00Z')).toBe('valid');
  expect(await expiryAt('2027-03-10T19:59:59Z')).toBe('soon');
  expect(await expiryAt('2027-03-10T20:00:00Z')).toBe('expired');
});

test('a key must be a real, non-empty upload of the caller', async () => {
  const [client, other] = [await createPerson(), await createPerson()];
  const theirs = await other.upload('documents', await samplePdf());
  const empty = await client.upload('documents', new Uint8Array());

  await expect(save(client, { p_file_key: theirs })).rejects.toMatchObject({
    code: 'file_missing',
  });
  await expect(save(client, {})).rejects.toMatchObject({ code: 'file_missing' });
  await expect(save(client, { p_file_key: empty })).rejects.toMatchObject({ code: 'file_empty' });
  await expect(pin(client, [(await addDocument(other)).id])).rejects.toMatchObject({
    hint: 'document_missing',
  });
});

test('renaming keeps the upload date; replacing renews it and removes the old file', async () => {
  const client = await createPerson();
  const first = await addDocument(client);
  await shiftClock('2 days');

  const renamed = await save(client, {
    p_document_id: first.id,
    p_expires_on: await dayFromToday(400),
  });
  expect(renamed).toMatchObject({
    name: 'Bail',
    file_key: first.file_key,
    uploaded_at: first.uploaded_at,
  });

  const key = await client.upload('documents', await samplePdf());
  const replaced = await save(client, { p_document_id: first.id, p_file_key: key });
  expect(replaced.uploaded_at > first.uploaded_at).toBe(true);
  await runJobs();
  expect(await download(client, first.file_key)).toBeNull();
  expect(await download(client, key)).not.toBeNull();
});

test('an edit changes only what was changed, and a file replaced meanwhile is a clash', async () => {
  const client = await createPerson();
  const was = await addDocument(client, { name: 'Bail' });
  const edit = (args) => save(client, { p_document_id: was.id, p_was: was, ...args });
  const upload = async () => client.upload('documents', await samplePdf());

  const key = await upload();
  await edit({ p_file_key: key, p_expires_on: '2040-05-17' });
  expect(await edit({ p_name: 'Bail 2040' })).toMatchObject({
    name: 'Bail 2040',
    file_key: key,
    expires_on: '2040-05-17',
  });
  await expect(edit({ p_file_key: await upload() })).rejects.toMatchObject({
    code: 'edit_clash',
    details: { fields: ['file_key'] },
  });
});

test('the 101st upload in an hour and the 101st document are refused', async () => {
  const client = await createPerson();
  const { id, file_key: key } = await addDocument(client);
  await sql(
    `insert into documents (user_id, type, name, file_key, mime, size_bytes)
     select user_id, type, name, file_key, mime, size_bytes from documents, generate_series(1, 99) where id = $1`,
    [id],
  );
  await expect(save(client, { p_file_key: key })).rejects.toMatchObject({
    code: 'too_many_documents',
  });

  await sql(
    `insert into storage.objects (bucket_id, name)
     select 'files', $1 || '/documents/' || gen_random_uuid() || '.pdf' from generate_series(1, 98)`,
    [client.id],
  );
  await client.upload('documents', await samplePdf());
  await expect(client.upload('documents', await samplePdf())).rejects.toMatchObject({
    code: '403',
  });
  expect(await client.rpc('upload_refusal', { p_key: key })).toBe('too_many_uploads');
});
