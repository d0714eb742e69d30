import { invoke, rpc, rpcOnce } from './core/calls';
import { AppError } from './core/errors';
import { usePagedRpc, useRpc } from './core/queries';
import { idsOf, sumOf } from './invoices';

// The most that the server sends to the processor in one request.
const REFUNDS_PER_REQUEST = 10;

const settlementArgs = ({ method, day, reference }) => ({
  p_method: method,
  p_day: day,
  p_reference: reference,
});

/** `invoices` are as staff saw them: if a colleague has recorded a payment since, it is refused. */
export const recordPayment = (invoices, { cents, ...settlement }, write) =>
  rpcOnce(write, 'record_payment', {
    p_invoice_ids: idsOf(invoices),
    p_expected_balance_cents: sumOf(invoices, 'balance_cents'),
    p_amount_cents: cents,
    ...settlementArgs(settlement),
  });

export const reversePayment = (paymentId, reason) =>
  rpc('reverse_payment', { p_payment_id: paymentId, p_reason: reason });

export const useRefunds = (filter) => usePagedRpc('staff_refunds', { p_filter: filter });

/** Those of some invoices, or else all. */
export const useOwedRefunds = (invoiceIds) => useRpc('owed_refunds', { p_invoice_ids: invoiceIds });

export const recordRefund = (refundId, settlement, write) =>
  rpcOnce(write, 'record_refund', { p_refund_id: refundId, ...settlementArgs(settlement) });

export const recordRefunds = (refundIds, settlement, write) =>
  rpcOnce(write, 'record_refunds', { p_refund_ids: refundIds, ...settlementArgs(settlement) });

export const refundToCard = (refundId) => invoke('cancellations', { action: 'refund', refundId });

/** Makes every refund that it can, then fails with the first refusal, if there was one. */
export const refundToCards = async (refundIds, onProgress) => {
  const refusals = [];
  let made = 0;
  for (let from = 0; from < refundIds.length; from += REFUNDS_PER_REQUEST) {
    onProgress(made);
    const { count, failures } = await invoke('cancellations', {
      action: 'refund-many',
      refundIds: refundIds.slice(from, from + REFUNDS_PER_REQUEST),
    });
    made += count;
    refusals.push(...failures);
    if (count === 0 && failures[0].code === 'processor_unavailable') break;
  }
  if (refusals.length > 0) throw new AppError(refusals[0].code, refusals[0].details);
  return { count: made };
};
