import { rpcOnce } from './core/calls';
import { useRpc } from './core/queries';
import { patchRow } from './core/replies';
import { uploadFile } from './files/storage';

export const DOCUMENT_TYPES = [
  'registration_extract',
  'id_card',
  'proof_of_address',
  'liability_insurance',
  'other',
];

export const useDocuments = () => useRpc('my_documents');

export const saveDocument = async ({ id, type, name, expiresOn, file }, write) => {
  const saved = await rpcOnce(write, 'save_document', {
    p_document_id: id,
    p_type: type,
    p_name: name,
    p_expires_on: expiresOn,
    p_was: write.was,
    p_file_key: file && (await uploadFile(file, 'documents')),
  });
  patchRow(write.cache, ['my_documents'], saved);
  return saved;
};

export const deleteDocument = (id, write) =>
  rpcOnce(write, 'delete_document', { p_document_id: id });
