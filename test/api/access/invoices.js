import { one, sql } from '../../../dev/lib/database.js';
import { issueInvoice } from '../../support/fixtures.js';
import { OWNER_AND_STAFF } from './callers.js';

export default {
  'table invoices': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => (await issueInvoice(owner)).id,
  },
  'table credit_notes': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => {
      await sql(`select private.void_invoice($1, 'Mistake')`, [(await issueInvoice(owner)).id]);
      return (await one('select id from credit_notes')).id;
    },
  },
};
