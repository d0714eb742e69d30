import { asService } from '../_shared/database.js';
import { readFile } from '../_shared/files.js';
import { requireSignable } from './openContract.js';
import { sha256 } from './sha256.js';

/** Approves a file with the contract that staff uploaded, or replaces a contract not yet signed. */
export const approve = async ({ fileId, contractKey = null, was }, { asCaller }) => {
  const upload = { p_file_id: fileId, p_key: contractKey };
  await asCaller('check_contract_upload', upload);
  const contract = await readFile(contractKey);
  await requireSignable(contractKey, contract);
  await asService('approve_domiciliation', { ...upload, p_sha256: sha256(contract), p_was: was });
  return asCaller('domiciliation_file', { p_file_id: fileId });
};
