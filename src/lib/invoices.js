import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { REFRESH_EVERY } from '../constants/limits';
import { invoke } from './core/calls';
import { usePagedRpc, useRpc } from './core/queries';

const SHOW_WHAT_IS_OWED = ['home', 'my_invoices'];

const awaitsNotice = (invoice) => invoice?.status === 'processing';

export const useInvoices = (filter) => usePagedRpc('my_invoices', { p_filter: filter });

/** Watches a payment under way, whose end comes from the processor and not from an action here. */
export const useInvoice = (invoiceId) => {
  const queryClient = useQueryClient();
  const query = useRpc(
    'invoice_detail',
    { p_invoice_id: invoiceId },
    { refetchInterval: ({ state }) => awaitsNotice(state.data) && REFRESH_EVERY.payment },
  );

  const isWaiting = awaitsNotice(query.data);
  useEffect(() => {
    if (!isWaiting) return undefined;
    return () => {
      queryClient.invalidateQueries({
        predicate: ({ queryKey: [name] }) => SHOW_WHAT_IS_OWED.includes(name),
      });
    };
  }, [isWaiting, queryClient]);

  return query;
};

export const invoicePdf = (invoiceId, creditNote) =>
  invoke('invoices', { action: 'pdf', invoiceId, creditNote });
