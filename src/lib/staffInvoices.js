import { keepPreviousData } from '@tanstack/react-query';

import { invoke, invokeOnce, rpcOnce } from './core/calls';
import { usePagedRpc } from './core/queries';
import { shareFile } from './files/shareFile';

export const MANUAL_METHODS = ['transfer', 'cheque', 'cash'];

const WHILE_SEARCHING = { placeholderData: keepPreviousData, meta: { transient: true } };

export const useStaffInvoices = ({ filter, userId, search }) =>
  usePagedRpc(
    'staff_invoices',
    { p_filter: filter, p_user_id: userId, p_search: search },
    search ? WHILE_SEARCHING : undefined,
  );

export const useRefunds = (filter) => usePagedRpc('staff_refunds', { p_filter: filter });

export const issueInvoice = ({ client, lines, serviceDate, dueDate }, write) =>
  invokeOnce(write, 'invoices', {
    action: 'issue',
    userId: client.id,
    lines,
    serviceDate,
    dueDate,
  });

export const voidInvoice = (invoiceId, reason) =>
  invoke('invoices', { action: 'void', invoiceId, reason });

const settlementArgs = ({ method, day, reference }) => ({
  p_method: method,
  p_day: day,
  p_reference: reference,
});

export const recordPayment = (invoiceId, settlement, write) =>
  rpcOnce(write, 'record_payment', { p_invoice_id: invoiceId, ...settlementArgs(settlement) });

export const recordRefund = (refundId, settlement, write) =>
  rpcOnce(write, 'record_refund', { p_refund_id: refundId, ...settlementArgs(settlement) });

export const refundToCard = (refundId) => invoke('cancellations', { action: 'refund', refundId });

/** `month` is `YYYY-MM`. */
export const shareJournal = async (month) => {
  const { csv } = await invoke('invoices', { action: 'export', month });
  await shareFile({ name: `journal-${month}.csv`, mime: 'text/csv', content: csv });
};
