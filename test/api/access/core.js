import { randomUUID } from 'node:crypto';

import { samplePdf, samplePicture } from '../../../dev/lib/samples.js';
import { issueInvoice } from '../../support/fixtures.js';
import { storeAsServer } from '../../support/storage.js';
import { OWNER, OWNER_AND_STAFF, SERVER_ONLY, SIGNED_IN, STAFF } from './callers.js';

const orRefuse = ({ error }) => {
  if (error) throw Object.assign(error, { code: error.statusCode });
};

const folder = (name, { add, read }) => ({
  [`storage ${name} add`]: {
    allow: add,
    prepare: ({ owner }) => owner.id,
    attempt: async (caller, clientId) => caller.upload(name, await samplePdf(), { clientId }),
  },
  [`storage ${name} read`]: {
    allow: read,
    prepare: async ({ owner }) =>
      storeAsServer(`${owner.id}/${name}/${randomUUID()}.pdf`, await samplePdf()),
    attempt: (caller, key) =>
      caller.supabase.storage.from('files').createSignedUrl(key, 60).then(orRefuse),
  },
});

export default {
  'table profiles': { allow: OWNER_AND_STAFF, prepare: ({ owner }) => owner.id },
  'table centre': { allow: SIGNED_IN, prepare: () => 1 },
  'rpc home': { allow: SIGNED_IN },
  'rpc read_ahead': { allow: SIGNED_IN, prepare: () => ({ p_reads: [{ name: 'home' }] }) },
  'rpc staff_home': { allow: STAFF },
  'rpc my_profile': { allow: SIGNED_IN },
  'rpc update_billing': {
    allow: SIGNED_IN,
    prepare: () => ({ p_company_name: null, p_billing_address: null, p_siren: null }),
  },
  'rpc forget_old_requests': { allow: SERVER_ONLY },
  'rpc unused_files': { allow: SERVER_ONLY },
  'rpc keep_invoice_pdf': { allow: SERVER_ONLY },
  'rpc printable_invoice': { allow: SERVER_ONLY },
  'function invoices pdf-for-mail': { allow: SERVER_ONLY },
  'rpc invoice_pdf_source': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => ({ p_invoice_id: (await issueInvoice(owner)).id }),
  },
  'function invoices pdf': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => ({ invoiceId: (await issueInvoice(owner)).id }),
  },
  'function jobs': { allow: SERVER_ONLY },

  // Staff read a client's upload only once it has been sent to them, which each topic's tests show.
  ...folder('documents', { add: OWNER, read: OWNER }),
  ...folder('attachments', { add: OWNER_AND_STAFF, read: OWNER }),
  ...folder('signatures', { add: SERVER_ONLY, read: OWNER }),
  ...folder('contracts', { add: STAFF, read: OWNER_AND_STAFF }),
  ...folder('invoices', { add: SERVER_ONLY, read: OWNER_AND_STAFF }),
  ...folder('domiciliation', { add: SERVER_ONLY, read: OWNER_AND_STAFF }),
  'storage room-photos add': {
    allow: STAFF,
    attempt: (caller) =>
      caller.supabase.storage
        .from('room-photos')
        .upload(`${randomUUID()}.jpg`, samplePicture().subarray(0, 512), {
          contentType: 'image/jpeg',
        })
        .then(orRefuse),
  },
};
