import { randomUUID } from 'node:crypto';

import { dayFromToday, one } from '../../../dev/lib/database.js';
import { payByCard, payInvoice, startPaying } from '../../../dev/lib/payments.js';
import { withProcessor } from '../../../dev/processor/index.js';
import { issueInvoice } from '../../support/fixtures.js';
import { owedRefund, voidInvoice } from '../../support/invoices.js';
import { OWNER, OWNER_AND_STAFF, SERVER_ONLY, SIGNED_IN, STAFF } from './callers.js';

const lines = [{ label: 'Service', qty: 1, unitCents: 100 }];

const invoiceId = async ({ owner }) => (await issueInvoice(owner)).id;

const transferRefund = ({ owner, staff }) =>
  owedRefund(owner, (invoice) => payInvoice(staff, invoice));

const cardRefund = ({ owner }) =>
  owedRefund(owner, (invoice) => withProcessor(() => payByCard(owner, invoice)));

const attemptId = ({ owner }) =>
  withProcessor(async () => (await startPaying(owner, await issueInvoice(owner))).attemptId);

const byHand = () => ({ p_method: 'cash', p_request_id: randomUUID() });

export default {
  'table invoices': { allow: OWNER_AND_STAFF, prepare: invoiceId },
  'table credit_notes': {
    allow: OWNER_AND_STAFF,
    prepare: async ({ owner }) => {
      await voidInvoice(await issueInvoice(owner));
      return (await one('select id from credit_notes')).id;
    },
  },
  'table payments': {
    allow: OWNER_AND_STAFF,
    prepare: async (people) => (await transferRefund(people)).payment_id,
  },
  'table refunds': {
    allow: OWNER_AND_STAFF,
    prepare: async (people) => (await transferRefund(people)).id,
  },

  'rpc my_invoices': { allow: SIGNED_IN },
  'rpc staff_invoices': { allow: STAFF },
  'rpc invoice_detail': {
    allow: OWNER_AND_STAFF,
    prepare: async (people) => ({ p_invoice_id: await invoiceId(people) }),
  },
  'rpc issue_invoice': {
    allow: STAFF,
    prepare: async ({ owner }) => ({
      p_user_id: owner.id,
      p_lines: lines,
      p_due_date: await dayFromToday(30),
      p_request_id: randomUUID(),
    }),
  },
  'function invoices issue': {
    allow: STAFF,
    prepare: async ({ owner }) => ({
      userId: owner.id,
      lines,
      dueDate: await dayFromToday(30),
      requestId: randomUUID(),
    }),
  },
  'rpc void_invoice': {
    allow: STAFF,
    prepare: async (people) => ({ p_invoice_id: await invoiceId(people), p_reason: 'Mistake' }),
  },
  'function invoices void': {
    allow: STAFF,
    prepare: async (people) => ({ invoiceId: await invoiceId(people), reason: 'Mistake' }),
  },

  'rpc record_payment': {
    allow: STAFF,
    prepare: async (people) => ({
      p_invoice_ids: [await invoiceId(people)],
      p_amount_cents: 6510,
      ...byHand(),
    }),
  },
  'rpc reverse_payment': {
    allow: STAFF,
    prepare: async (people) => ({
      p_payment_id: (await transferRefund(people)).payment_id,
      p_reason: 'Mistake',
    }),
  },
  'rpc payable_invoices': { allow: STAFF, prepare: ({ owner }) => ({ p_user_id: owner.id }) },
  'rpc email_invoice': {
    allow: STAFF,
    prepare: async (people) => ({
      p_invoice_id: await invoiceId(people),
      p_request_id: randomUUID(),
    }),
  },
  'rpc late_clients': { allow: STAFF },
  'rpc remind_clients': { allow: STAFF, prepare: () => ({ p_request_id: randomUUID() }) },
  'rpc begin_payment': {
    allow: OWNER,
    prepare: invoiceId,
    attempt: (caller, id) => withProcessor(() => caller.rpc('begin_payment', { p_invoice_id: id })),
  },
  'function payments start': {
    allow: OWNER,
    prepare: invoiceId,
    attempt: (caller, id) => withProcessor(() => startPaying(caller, { id })),
  },
  'rpc my_payment_attempt': {
    allow: OWNER,
    prepare: async (people) => ({ p_attempt_id: await attemptId(people) }),
  },
  'function payments release': {
    allow: OWNER,
    prepare: async (people) => ({ attemptId: await attemptId(people) }),
  },
  'function payment-notice': { allow: SERVER_ONLY },
  'rpc payment_processor_url': { allow: SERVER_ONLY },
  'rpc close_payment_attempt': { allow: SERVER_ONLY },
  'rpc confirm_card_payment': { allow: SERVER_ONLY },
  'rpc report_reused_reference': { allow: SERVER_ONLY },
  'rpc abandoned_payment_attempts': { allow: SERVER_ONLY },

  'rpc staff_refunds': { allow: STAFF },
  'rpc record_refund': {
    allow: STAFF,
    prepare: async (people) => ({ p_refund_id: (await transferRefund(people)).id, ...byHand() }),
  },
  'rpc owed_refunds': { allow: STAFF },
  'rpc record_refunds': {
    allow: STAFF,
    prepare: async (people) => ({ p_refund_ids: [(await transferRefund(people)).id], ...byHand() }),
  },
  'function cancellations refund-many': {
    allow: STAFF,
    prepare: cardRefund,
    attempt: (caller, { id }) =>
      withProcessor(() =>
        caller.invoke('cancellations', { action: 'refund-many', refundIds: [id] }),
      ),
  },
  'rpc claim_refund': {
    allow: STAFF,
    prepare: cardRefund,
    attempt: (caller, { id }) =>
      withProcessor(() => caller.rpc('claim_refund', { p_refund_id: id })),
  },
  'function cancellations refund': {
    allow: STAFF,
    prepare: cardRefund,
    attempt: (caller, { id }) =>
      withProcessor(() => caller.invoke('cancellations', { action: 'refund', refundId: id })),
  },
  'rpc unclaim_refund': { allow: SERVER_ONLY },
  'rpc confirm_card_refund': { allow: SERVER_ONLY },
};
