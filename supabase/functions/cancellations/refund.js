import { asService } from '../_shared/database.js';
import { payBack } from '../_shared/processor.js';
import { invalidInput, Refusal } from '../_shared/refusal.js';

// They go to the processor at once, within one request's two seconds of CPU.
const MAX_PER_REQUEST = 10;

/** Safe to repeat after any failure: the processor pays each refund id once. */
export const refund = async ({ refundId }, { asCaller }) => {
  const owed = await asCaller('claim_refund', { p_refund_id: refundId });
  if (owed.refunded_at) return owed;
  try {
    const reference = await payBack({
      refundId: owed.id,
      paymentReference: owed.payment_reference,
      amountCents: owed.amount_cents,
    });
    return await asService('confirm_card_refund', { p_refund_id: owed.id, p_reference: reference });
  } catch (error) {
    await asService('unclaim_refund', { p_refund_id: owed.id });
    throw error;
  }
};

/** One that fails stays owed and does not stop the others. */
export const refundMany = async ({ refundIds }, context) => {
  if (!Array.isArray(refundIds) || refundIds.length === 0 || refundIds.length > MAX_PER_REQUEST) {
    throw invalidInput('refundIds');
  }
  const outcomes = await Promise.allSettled(
    [...new Set(refundIds)].map((refundId) => refund({ refundId }, context)),
  );
  const failures = outcomes.flatMap(({ reason }) => reason ?? []);
  // A bad request or a caller who may not refund is no fault of one refund.
  const fault = failures.find((error) => !(error instanceof Refusal) || error.status < 404);
  if (fault) throw fault;
  return {
    count: outcomes.length - failures.length,
    failures: failures.map(({ code, details }) => ({ code, details })),
  };
};
