import { useQueryClient } from '@tanstack/react-query';

import { invoke, invokeOnce, rpc, rpcOnce } from './core/calls';
import { usePagedRpc, useRpc } from './core/queries';
import { useAction } from './core/useAction';
import { uploadFile } from './files/storage';

export const useDomiciliations = () => useRpc('my_domiciliations');

export const useDomiciliation = (fileId) =>
  useRpc('domiciliation_file', { p_file_id: fileId }, { enabled: Boolean(fileId) });

export const useMailNotices = (fileId) => usePagedRpc('domiciliation_mail', { p_file_id: fileId });

export const useDomiciliationQueue = (queue, search) =>
  usePagedRpc('staff_domiciliations', { p_queue: queue, p_search: search || undefined });

/** Every write answers with the whole file. This shows it without a second wait. */
export const useShowFile = () => {
  const queryClient = useQueryClient();
  return (file) => queryClient.setQueryData(['domiciliation_file', { p_file_id: file.id }], file);
};

export const useFileAction = (perform, options) => {
  const showFile = useShowFile();
  return useAction(async (input, write) => {
    const file = await perform(input, write);
    showFile(file);
    return file;
  }, options);
};

export const saveCompany = (fileId, company, write) =>
  rpcOnce(write, 'save_domiciliation_company', {
    p_file_id: fileId,
    p_legal_name: company.legalName,
    p_legal_form: company.legalForm,
    p_registration_no: company.registrationNo,
    p_manager_name: company.managerName,
  });

export const savePlan = (fileId, plan) =>
  rpc('save_domiciliation_plan', { p_file_id: fileId, p_plan: plan });

export const attachDocuments = (fileId, documentIds) =>
  rpc('save_domiciliation_documents', { p_file_id: fileId, p_document_ids: documentIds });

export const submitFile = ({ id, price }, write) =>
  rpcOnce(write, 'submit_domiciliation', { p_file_id: id, p_price_cents: price.ht_cents });

export const deleteFile = (fileId, write) =>
  rpcOnce(write, 'delete_domiciliation', { p_file_id: fileId });

export const signContract = (signing, write) =>
  invokeOnce(write, 'domiciliation', { action: 'sign', ...signing });

/** `paper` is signed-copy or certificate. Gives `{ key }`. */
export const fetchPaper = (fileId, paper) => invoke('domiciliation', { action: paper, fileId });

export const giveNotice = (fileId) => rpc('give_domiciliation_notice', { p_file_id: fileId });

export const withdrawNotice = (fileId) =>
  rpc('withdraw_domiciliation_notice', { p_file_id: fileId });

export const rejectFile = (fileId, reason, write) =>
  rpcOnce(write, 'reject_domiciliation', { p_file_id: fileId, p_reason: reason });

export const approveFile = async ({ id, client }, contract) =>
  invoke('domiciliation', {
    action: 'approve',
    fileId: id,
    contractKey: await uploadFile(contract, 'contracts', client.id),
  });

export const activateFile = (fileId) => invoke('domiciliation', { action: 'activate', fileId });

export const endFile = (fileId, reason) =>
  rpc('end_domiciliation', { p_file_id: fileId, p_reason: reason });

export const logMail = (fileId, { sender, note }, write) =>
  rpcOnce(write, 'log_mail_notice', { p_file_id: fileId, p_sender: sender, p_note: note });

export const toggleCollected = (notice) =>
  rpc('mark_mail_collected', { p_notice_id: notice.id, p_collected: !notice.collected_at });
