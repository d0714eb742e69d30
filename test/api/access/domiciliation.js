import { randomUUID } from 'node:crypto';

import { setUpCentre } from '../../../dev/demo/centre.js';
import {
  addPaperContract,
  createFile,
  logMail,
  paperTerms,
  sampleImportRows,
  signingOf,
  uploadContract,
} from '../../../dev/lib/domiciliation.js';
import { addDocument, samplePdf } from '../../../dev/lib/samples.js';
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

/** The same about the owner's contract signed on paper; `subjectOf` gets all the callers. */
const onPaper = (allow, subjectOf) => ({
  allow,
  prepare: async (callers) => {
    await setUpCentre();
    return subjectOf(await addPaperContract(callers.staff, callers.owner), callers);
  },
});
const forStaff = (subject) => onPaper(STAFF, () => subject);

const args = (more) => (file) => ({ p_file_id: file.id, ...more });
const once = (more) => args({ p_request_id: randomUUID(), ...more });
const body = (file) => ({ fileId: file.id });
const noticeId = async (file, staff) => (await logMail(staff, file)).mail[0].id;
const onPost = (more) =>
  onPaper(STAFF, async (file, { staff }) => ({
    p_notice_id: await noticeId(file, staff),
    ...more,
  }));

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
  'rpc record_termination': onPaper(STAFF, args()),
  'rpc record_id_expiry': onPaper(STAFF, args({ p_expires_on: '2050-01-01' })),
  'rpc send_domiciliation_id': onPaper(OWNER, async (file, { owner }) => ({
    ...once()(file),
    p_document_id: (await addDocument(owner, { type: 'id_card' })).id,
  })),

  'rpc mark_mail_collected': onPost(),
  'rpc correct_post': onPost({ p_kind: 'parcel' }),
  'rpc remove_post': onPost({ p_request_id: randomUUID() }),
  'rpc hand_over_post': onPaper(STAFF, args({ p_notice_ids: [] })),
  'rpc todays_post': { allow: STAFF },
  'rpc post_addressees': forStaff({ p_search: 'bichique' }),
  'rpc finish_post_batch': { allow: STAFF },

  'rpc add_paper_contract': onPaper(STAFF, (file) => ({
    p_user_id: file.user_id,
    p_contract: paperTerms({ registration_no: '732829320' }),
    p_request_id: randomUUID(),
  })),
  'rpc attach_paper_copy': onPaper(STAFF, async (file, { staff }) => ({
    p_file_id: file.id,
    p_key: await uploadContract(staff, file),
  })),
  'rpc correct_paper_contract': onPaper(STAFF, args({ p_contract: paperTerms() })),
  'rpc remove_paper_contract': onPaper(STAFF, once()),
  'rpc preview_import': forStaff({ p_rows: sampleImportRows(1) }),
  'rpc import_clients': forStaff({ p_rows: sampleImportRows(1), p_request_id: randomUUID() }),
  'rpc invitation_counts': { allow: STAFF },
  'rpc invite_clients': forStaff({ p_request_id: randomUUID() }),

  'rpc legal_lists': { allow: STAFF },
  'rpc legal_list_source': forStaff({ p_kind: 'present' }),
  'rpc mark_list_sent': forStaff({ p_kind: 'present' }),
  'function domiciliation list-pdf': forStaff({ kind: 'present' }),
  'function domiciliation list-csv': forStaff({ kind: 'present' }),

  'rpc announce_due_post': { allow: SERVER_ONLY },
  'rpc request_new_ids': { allow: SERVER_ONLY },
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
