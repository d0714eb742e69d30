import { samplePdf } from '../../../../dev/lib/samples.js';
import { filesAtOdds } from '../../../support/storedFiles.js';
import { NothingToDo } from '../world.js';

// Storage refuses a client whose account has just gone, or who is past the hourly limit.
const upload = async (client) =>
  client.upload('documents', await samplePdf()).catch((error) => {
    throw error.code === '403' ? new NothingToDo() : error;
  });

const save = (world, client, args) =>
  world.callOnce(client, 'save_document', {
    p_type: world.pick(['id_card', 'registration_extract', 'liability_insurance']),
    p_name: `Paper ${world.int(1, 99)}`,
    ...args,
  });

const anyDocument = async (world, client) => ({
  p_document_id: (
    await world.anyRow('select id from documents where user_id = $1 order by uploaded_at', [
      client.id,
    ])
  ).id,
});

const asAnyClient = (write) => (world) => write(world, world.pick(world.clients));

export const writes = {
  'upload a file for later': asAnyClient((_world, client) => upload(client)),
  // It may be in use, released, or old enough for housekeeping to be taking it.
  'save any stored file as a document': asAnyClient(async (world, client) => {
    const { name } = await world.anyRow(
      'select name from storage.objects where starts_with(name, $1) order by created_at',
      [`${client.id}/documents/`],
    );
    return save(world, client, { p_file_key: name });
  }),
  'replace a document': asAnyClient(async (world, client) =>
    save(world, client, {
      ...(await anyDocument(world, client)),
      p_file_key: await upload(client),
    }),
  ),
  'delete a document': asAnyClient(async (world, client) =>
    world.callOnce(client, 'delete_document', await anyDocument(world, client)),
  ),
};

export const invariants = { 'files agree with their uses': filesAtOdds };
