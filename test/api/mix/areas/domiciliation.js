import {
  approveFile,
  createFile,
  paperTerms,
  sampleImportRows,
  sampleSiren,
  signFile,
  uploadContract,
} from '../../../../dev/lib/domiciliation.js';
import { addDocument } from '../../../../dev/lib/samples.js';

// Few enough that the same company keeps coming back.
const anySerial = (world) => world.int(1, 60);
const anySiren = (world) => sampleSiren(anySerial(world));
const RUNNING = `status in ('active', 'suspended')`;

const asStaff = (world, name, args, call = 'call') =>
  world[call](world.pick(world.staff), name, args);

/** A write on a dossier that `where` describes. `perform(world, dossier)` gets it as staff read it. */
const onDossier = (where, perform) => async (world) => {
  const { id } = await world.anyRow(
    `select id from domiciliation_files where user_id is not null and ${where} order by created_at, registration_no`,
  );
  return perform(world, await asStaff(world, 'domiciliation_file', { p_file_id: id }));
};
const byStaff = (where, name, args, call) =>
  onDossier(where, (world, { id }) => asStaff(world, name, { p_file_id: id, ...args }, call));

const onOwnDossier = (where, perform) => async (world) => {
  const clients = [...world.clients];
  const file = await world.anyRow(
    `select * from domiciliation_files f where user_id = any ($1) and ${where} order by created_at, registration_no`,
    [clients.map(({ id }) => id)],
  );
  return perform(
    world,
    clients.find(({ id }) => id === file.user_id),
    file,
  );
};
const byClient = (where, name, call = 'call') =>
  onOwnDossier(where, (world, client, { id }) => world[call](client, name, { p_file_id: id }));

const onPost = (name, args, call) => async (world) => {
  const { id } = await world.anyRow(
    'select id from mail_notices order by received_at desc limit 5',
  );
  return asStaff(world, name, { p_notice_id: id, ...args }, call);
};

export const writes = {
  submitDossier: (world) =>
    createFile('submitted', { client: world.pick(world.clients) }, { number: anySiren(world) }),
  rejectDossier: byStaff(
    `status = 'submitted'`,
    'reject_domiciliation',
    { p_reason: 'Unreadable' },
    'callOnce',
  ),
  resubmitDossier: byClient(`status = 'rejected'`, 'submit_domiciliation', 'callOnce'),
  deleteDossier: byClient(`status = 'rejected'`, 'delete_domiciliation', 'callOnce'),
  approveDossier: onDossier(`status = 'submitted'`, (world, file) =>
    approveFile(world.pick(world.staff), file),
  ),
  signContract: onOwnDossier(`status = 'approved'`, (_world, client, file) =>
    signFile(client, file),
  ),
  activateContract: byStaff(`status = 'signed'`, 'activate_domiciliation'),
  terminate: byClient(RUNNING, 'give_domiciliation_notice'),
  withdrawTermination: byClient(RUNNING, 'withdraw_domiciliation_notice'),
  recordTermination: byStaff(RUNNING, 'record_termination'),
  endContract: byStaff(RUNNING, 'end_domiciliation', { p_reason: 'Moved' }),
  sendId: onOwnDossier('private.wants_id(f)', async (world, client, { id }) =>
    world.callOnce(client, 'send_domiciliation_id', {
      p_file_id: id,
      p_document_id: (await addDocument(client, { type: 'id_card' })).id,
    }),
  ),
  recordIdExpiry: byStaff(RUNNING, 'record_id_expiry', { p_expires_on: '2040-12-31' }),

  addPaperContract: (world) =>
    world.callOnce(world.pick(world.staff), 'add_paper_contract', {
      p_user_id: world.pick(world.clients).id,
      p_contract: paperTerms({ registration_no: anySiren(world) }),
    }),
  attachPaperCopy: onDossier('entered_at is not null', async (world, file) =>
    asStaff(world, 'attach_paper_copy', {
      p_file_id: file.id,
      p_key: await uploadContract(world.staff[0], file),
    }),
  ),
  correctPaperContract: onDossier(RUNNING, (world, file) =>
    asStaff(world, 'correct_paper_contract', {
      p_file_id: file.id,
      p_contract: { ...file, registration_no: anySiren(world) },
      p_was: file,
    }),
  ),
  removePaperContract: byStaff(RUNNING, 'remove_paper_contract', {}, 'callOnce'),
  importClients: (world) =>
    asStaff(
      world,
      'import_clients',
      { p_rows: JSON.stringify(sampleImportRows(2, anySerial(world))) },
      'callOnce',
    ),
  inviteClients: (world) => asStaff(world, 'invite_clients', {}, 'callOnce'),

  logPost: byStaff(RUNNING, 'log_mail_notice', {}, 'callOnce'),
  logPostInBatch: byStaff(RUNNING, 'log_mail_notice', { p_in_batch: true }, 'callOnce'),
  finishPostBatch: (world) => asStaff(world, 'finish_post_batch'),
  correctPost: onPost('correct_post', { p_kind: 'parcel' }),
  removePost: onPost('remove_post', {}, 'callOnce'),
  markPostCollected: onPost('mark_mail_collected'),
  handOverPost: onDossier(RUNNING, (world, file) =>
    asStaff(world, 'hand_over_post', { p_file_id: file.id, p_notice_ids: file.waiting_ids }),
  ),
  markListSent: (world) => asStaff(world, 'mark_list_sent', { p_kind: 'uncollected' }),
};

export const invariants = {
  'a company has one running contract': `
    select left(registration_no, 9) from domiciliation_files where ${RUNNING} group by 1 having count(*) > 1`,
  'the invoiced periods of a contract follow each other, up to its next renewal': `
    select f.id, p.starts_on from private.domiciliation_periods p join domiciliation_files f on f.id = p.file_id,
      private.renewal_after(coalesce(renews_from, activated_on), plan, starts_on) following
    where following <> coalesce(
      (select min(starts_on) from private.domiciliation_periods where file_id = f.id and starts_on > p.starts_on),
      f.next_renewal)`,
  'nothing is invoiced before a contract came in, or after its end': `
    select f.id from private.domiciliation_periods p join domiciliation_files f on f.id = p.file_id
    where starts_on < private.reunion_date(entered_at) or starts_on > ends_on`,
  'a client is domiciled exactly while a contract of theirs runs': `
    select id from profiles p
    where ('domiciled' = any (roles)) <> exists (select from domiciliation_files where user_id = p.id and ${RUNNING})`,
};
