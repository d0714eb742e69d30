import { SIGNED_IN, STAFF } from './callers.js';

const ofJanuary = { allow: STAFF, prepare: () => ({ p_month: '2027-01-01' }) };

export default {
  'rpc billing_journal': ofJanuary,
  'rpc month_summary': ofJanuary,
  'rpc export_month': ofJanuary,
  'rpc mark_month_exported': {
    allow: STAFF,
    prepare: () => ({ p_month: '2027-01-01', p_line_count: 0 }),
  },
  'rpc exported_months': { allow: STAFF },
  'rpc staff_figures': { allow: STAFF },
  'function invoices export': { allow: STAFF, prepare: () => ({ month: '2027-01' }) },
  'function invoices printed': { allow: SIGNED_IN, prepare: () => ({ texts: ['陈'] }) },
};
