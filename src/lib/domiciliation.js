import { invoke, invokeOnce, rpc, rpcOnce } from './core/calls';
import { usePagedRpc, useRpc } from './core/queries';

export const useDomiciliations = () => useRpc('my_domiciliations');

export const useDomiciliation = (fileId) =>
  useRpc('domiciliation_file', { p_file_id: fileId }, { enabled: Boolean(fileId) });

export const useMailNotices = (fileId) => usePagedRpc('domiciliation_mail', { p_file_id: fileId });

/** Every write answers with the whole dossier. This shows it without a second wait. */
export const showFile = (write) => (file) => {
  write.cache.setQueryData(['domiciliation_file', { p_file_id: file.id }], file);
  return file;
};

export const saveCompany = (fileId, company, write) =>
  rpcOnce(write, 'save_domiciliation_company', {
    p_file_id: fileId,
    p_legal_name: company.legalName,
    p_legal_form: company.legalForm,
    p_registration_no: company.registrationNo,
    p_manager_name: company.managerName,
    p_was: write.was,
  }).then(showFile(write));

export const savePlan = (fileId, plan, write) =>
  rpc('save_domiciliation_plan', { p_file_id: fileId, p_plan: plan }).then(showFile(write));

export const attachDocuments = (fileId, documentIds, write) =>
  rpc('save_domiciliation_documents', { p_file_id: fileId, p_document_ids: documentIds }).then(
    showFile(write),
  );

export const submitFile = ({ id, price }, write) =>
  rpcOnce(write, 'submit_domiciliation', { p_file_id: id, p_price_cents: price.ht_cents }).then(
    showFile(write),
  );

export const deleteFile = (fileId, write) =>
  rpcOnce(write, 'delete_domiciliation', { p_file_id: fileId });

export const signContract = (signing, write) =>
  invokeOnce(write, 'domiciliation', { action: 'sign', ...signing }).then(showFile(write));

/** `paper` is signed-copy or certificate. Gives `{ key }`. */
export const fetchPaper = (fileId, paper) => invoke('domiciliation', { action: paper, fileId });

export const giveNotice = (fileId, write) =>
  rpc('give_domiciliation_notice', { p_file_id: fileId }).then(showFile(write));

export const withdrawNotice = (fileId, write) =>
  rpc('withdraw_domiciliation_notice', { p_file_id: fileId }).then(showFile(write));

export const sendId = (fileId, documentId, write) =>
  rpcOnce(write, 'send_domiciliation_id', { p_file_id: fileId, p_document_id: documentId }).then(
    showFile(write),
  );
