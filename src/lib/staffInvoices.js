import { keepPreviousData } from '@tanstack/react-query';

import { invoke, invokeOnce, rpcOnce } from './core/calls';
import { usePagedRpc } from './core/queries';

const WHILE_SEARCHING = { placeholderData: keepPreviousData, meta: { transient: true } };

export const useStaffInvoices = ({ filter, userId, search }) =>
  usePagedRpc(
    'staff_invoices',
    { p_filter: filter, p_user_id: userId, p_search: search },
    search ? WHILE_SEARCHING : undefined,
  );

export const issueInvoice = ({ client, lines, serviceDate, dueDate }, expectedTtcCents, write) =>
  invokeOnce(write, 'invoices', {
    action: 'issue',
    userId: client.id,
    lines,
    serviceDate,
    dueDate,
    expectedTtcCents,
  });

export const voidInvoice = (invoiceId, reason) =>
  invoke('invoices', { action: 'void', invoiceId, reason });

export const emailInvoice = (invoiceId, write) =>
  rpcOnce(write, 'email_invoice', { p_invoice_id: invoiceId });

export const useLateClients = () => usePagedRpc('late_clients');

/** Without a client, reminds all who have not been reminded today. */
export const remindClients = (clientId, write) =>
  rpcOnce(write, 'remind_clients', { p_user_id: clientId });
