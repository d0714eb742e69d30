import { asService } from '../_shared/database.js';
import { readFile, storePdf } from '../_shared/files.js';
import { Refusal } from '../_shared/refusal.js';
import { renderCertificate } from './renderCertificate.js';
import { renderSignedCopy } from './renderSignedCopy.js';
import { sha256 } from './sha256.js';

// Once an account is deleted, only the contract's key still names its folder.
const keyOf = (file, name) =>
  `${file.user_id ?? file.contract_pdf_key.split('/')[0]}/domiciliation/${name}.pdf`;

/** The key of the contract with its signature page. It is rendered once, then kept. */
export const signedCopy = async ({ fileId }, { asCaller }) => {
  const { file, centre } = await asCaller('domiciliation_pdf_source', { p_file_id: fileId });
  if (!file.signature_key) throw new Refusal(404, 'not_found', 'This contract is not signed');
  if (file.signed_copy_key) return { key: file.signed_copy_key };

  const [contract, signature] = await Promise.all(
    [file.contract_pdf_key, file.signature_key].map(readFile),
  );
  const key = keyOf(file, file.id);
  await storePdf(key, await renderSignedCopy({ file, centre, contract, signature }));
  await asService('keep_signed_copy', { p_file_id: file.id, p_key: key });
  return { key };
};

/** The key of a certificate dated today. It is kept until the day or one of its facts changes. */
export const certificate = async ({ fileId }, { asCaller }) => {
  const source = await asCaller('domiciliation_pdf_source', { p_file_id: fileId });
  if (!source.can_certify) {
    throw new Refusal(409, 'certificate_unavailable', 'Only an active file has a certificate');
  }
  const { certificate_key: keptKey, ...file } = source.file;
  const key = keyOf(file, sha256(JSON.stringify({ ...source, file })));
  if (key !== keptKey) {
    await storePdf(key, await renderCertificate(source));
    await asService('keep_certificate', { p_file_id: file.id, p_key: key });
  }
  return { key };
};
