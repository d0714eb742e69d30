import { invoke } from './core/calls';
import { usePagedRpc, useRpc } from './core/queries';

const AFTER_AN_ATTEMPT_MS = 5000;

export const useInvoices = (filter) => usePagedRpc('my_invoices', { p_filter: filter });

// A payment notice may come late, or from a sheet that is open on another phone.
const mayGetPaid = (invoice) => invoice?.balance_cents > 0 && invoice.attempt_number > 0;

export const useInvoice = (invoiceId) =>
  useRpc(
    'invoice_detail',
    { p_invoice_id: invoiceId },
    { refetchInterval: ({ state }) => mayGetPaid(state.data) && AFTER_AN_ATTEMPT_MS },
  );

/** What is left to pay among `invoiceIds`, or else among all. Staff give the `clientId`. */
export const usePayableInvoices = ({ clientId, invoiceIds }, options) =>
  useRpc('payable_invoices', { p_user_id: clientId, p_invoice_ids: invoiceIds }, options);

export const invoicePdf = (invoiceId, creditNote) =>
  invoke('invoices', { action: 'pdf', invoiceId, creditNote });

export const idsOf = (items) => items.map(({ id }) => id);

export const sumOf = (items, field) => items.reduce((sum, item) => sum + item[field], 0);
