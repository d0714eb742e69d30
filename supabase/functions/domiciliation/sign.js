import { storePdf } from '../_shared/files.js';
import { drawSignature } from './drawSignature.js';

const storeSignature = async (clientId, path) => {
  const key = `${clientId}/signatures/${crypto.randomUUID()}.pdf`;
  await storePdf(key, await drawSignature(path));
  return key;
};

/** SQL decides. The drawing is stored only when SQL is about to accept it, so a retry adds none. */
export const sign = async (
  { fileId, contractSha256 = null, consentLanguage = null, signature, requestId },
  { asCaller },
) => {
  const file = await asCaller('domiciliation_file', { p_file_id: fileId });
  const isSignable =
    file.can_sign &&
    file.contract_sha256 === contractSha256 &&
    Object.hasOwn(file.consent_texts, consentLanguage);
  return asCaller('sign_domiciliation', {
    p_file_id: fileId,
    p_contract_sha256: contractSha256,
    p_consent_language: consentLanguage,
    p_signature_key: isSignable ? await storeSignature(file.client.id, signature) : null,
    p_request_id: requestId,
  });
};
