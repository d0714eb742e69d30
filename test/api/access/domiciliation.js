import { randomUUID } from 'node:crypto';

import { setUpCentre } from '../../../dev/demo/centre.js';
import { createFile, logMail, signingOf, uploadContract } from '../../../dev/lib/domiciliation.js';
import { samplePdf } from '../../../dev/lib/samples.js';
import { storeAsServer } from '../../support/storage.js';
import { OWNER, OWNER_AND_STAFF, SERVER_ONLY, SIGNED_IN, STAFF } from './callers.js';

/** A rule about the owner's file at `status`; `subjectOf(file, staff)` gives the subject. */
const onFile = (allow, status, subjectOf) => ({
  allow,
  prepare: async ({ owner, staff }) => {
    await setUpCentre();
    return subjectOf(await createFile(status, { client: owner, staff }), staff);
  },
});

const args = (more) => (file) => ({ p_file_id: file.id, ...more });
const once = (more) => args({ p_request_id: randomUUID(), ...more });
const body = (file) => ({ fileId: file.id });
const noticeId = async (file, staff) => (await logMail(staff, file)).mail[0].id;

export default {
  'table domiciliation_files': onFile(OWNER_AND_STAFF, 'submitted', (file) => file.id),
  'table mail_notices': onFile(OWNER_AND_STAFF, 'active', noticeId),

  'rpc my_domiciliations': { allow: SIGNED_IN },
  'rpc domiciliation_file': onFile(OWNER_AND_STAFF, 'submitted', args()),
  'rpc domiciliation_mail': onFile(OWNER_AND_STAFF, 'submitted', args()),
  'rpc domiciliation_pdf_source': onFile(OWNER_AND_STAFF, 'submitted', args()),
  'rpc save_domiciliation_company': onFile(
    OWNER,
    'draft',
    once({
      p_legal_name: 'Vacoa',
      p_legal_form: 'SAS',
      p_registration_no: '732829320',
      p_manager_name: 'Camille',
    }),
  ),
  'rpc save_domiciliation_plan': onFile(OWNER, 'draft', args({ p_plan: 'yearly' })),
  'rpc save_domiciliation_documents': onFile(OWNER, 'draft', args({ p_document_ids: [] })),
  'rpc submit_domiciliation': onFile(OWNER, 'draft', once()),
  'rpc delete_domiciliation': onFile(OWNER, 'submitted', once()),
  'rpc sign_domiciliation': onFile(OWNER, 'approved', async (file) => ({
    ...once()(file),
    p_contract_sha256: file.contract_sha256,
    p_consent_language: 'fr',
    p_signature_key: await storeAsServer(
      `${file.client.id}/signatures/${randomUUID()}.pdf`,
      await samplePdf(),
    ),
  })),
  'rpc give_domiciliation_notice': onFile(OWNER, 'active', args()),
  'rpc withdraw_domiciliation_notice': onFile(OWNER, 'active', args()),

  'rpc staff_domiciliations': { allow: STAFF },
  'rpc reject_domiciliation': onFile(STAFF, 'submitted', once({ p_reason: 'Unreadable' })),
  'rpc check_contract_upload': onFile(STAFF, 'submitted', async (file, staff) => ({
    p_file_id: file.id,
    p_key: await uploadContract(staff, file),
  })),
  'rpc activate_domiciliation': onFile(STAFF, 'signed', args()),
  'rpc end_domiciliation': onFile(STAFF, 'signed', args({ p_reason: 'Dissolved' })),
  'rpc log_mail_notice': onFile(STAFF, 'active', once({ p_sender: 'Bank' })),
  'rpc mark_mail_collected': onFile(STAFF, 'active', async (file, staff) => ({
    p_notice_id: await noticeId(file, staff),
  })),

  'rpc approve_domiciliation': { allow: SERVER_ONLY },
  'rpc keep_signed_copy': { allow: SERVER_ONLY },
  'rpc keep_certificate': { allow: SERVER_ONLY },
  'rpc due_domiciliations': { allow: SERVER_ONLY },
  'rpc advance_domiciliation': { allow: SERVER_ONLY },

  'function domiciliation approve': onFile(STAFF, 'submitted', async (file, staff) => ({
    fileId: file.id,
    contractKey: await uploadContract(staff, file),
  })),
  'function domiciliation sign': onFile(OWNER, 'approved', (file) => ({
    ...signingOf(file),
    requestId: randomUUID(),
  })),
  'function domiciliation signed-copy': onFile(OWNER_AND_STAFF, 'signed', body),
  'function domiciliation activate': onFile(STAFF, 'signed', body),
  'function domiciliation certificate': onFile(OWNER_AND_STAFF, 'active', body),
};
