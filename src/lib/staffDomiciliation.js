import { invoke, rpc, rpcOnce } from './core/calls';
import { SEARCH_KEPT_MS, usePagedRpc } from './core/queries';
import { showFile } from './domiciliation';
import { uploadFile } from './files/storage';

export const useDomiciliationQueue = (queue, search) =>
  usePagedRpc(
    'staff_domiciliations',
    search ? { p_search: search } : { p_queue: queue },
    search && { gcTime: SEARCH_KEPT_MS },
  );

export const rejectFile = (fileId, reason, write) =>
  rpcOnce(write, 'reject_domiciliation', { p_file_id: fileId, p_reason: reason }).then(
    showFile(write),
  );

export const approveFile = async ({ id, client }, contract, write) =>
  invoke('domiciliation', {
    action: 'approve',
    fileId: id,
    was: write.was,
    contractKey: await uploadFile(contract, 'contracts', client.id),
  }).then(showFile(write));

export const activateFile = (fileId, write) =>
  invoke('domiciliation', { action: 'activate', fileId }).then(showFile(write));

export const endFile = (fileId, reason, write) =>
  rpc('end_domiciliation', { p_file_id: fileId, p_reason: reason }).then(showFile(write));

export const recordTermination = (fileId, isGiven, write) =>
  rpc('record_termination', { p_file_id: fileId, p_is_given: isGiven }).then(showFile(write));

export const recordIdExpiry = (fileId, day, write) =>
  rpc('record_id_expiry', { p_file_id: fileId, p_expires_on: day, p_was: write.was }).then(
    showFile(write),
  );

const termsOf = (contract) => ({
  legal_name: contract.legalName,
  legal_form: contract.legalForm,
  registration_no: contract.registrationNo,
  manager_name: contract.managerName || contract.client.full_name,
  plan: contract.plan,
  price_cents: contract.price,
  activated_on: contract.activatedOn,
  next_renewal: contract.nextRenewal,
});

export const addPaperContract = async (contract, write) =>
  rpcOnce(write, 'add_paper_contract', {
    p_user_id: contract.client.id,
    p_contract: termsOf(contract),
    p_copy_key: contract.copy && (await uploadFile(contract.copy, 'contracts', contract.client.id)),
  }).then(showFile(write));

export const correctPaperContract = (contract, write) =>
  rpc('correct_paper_contract', {
    p_file_id: write.was.id,
    p_contract: termsOf(contract),
    p_was: write.was,
  }).then(showFile(write));

export const attachPaperCopy = async ({ id, client }, copy, write) =>
  rpc('attach_paper_copy', {
    p_file_id: id,
    p_was: write.was,
    p_key: await uploadFile(copy, 'contracts', client.id),
  }).then(showFile(write));

export const removePaperContract = (fileId, write) =>
  rpcOnce(write, 'remove_paper_contract', { p_file_id: fileId });
