import { asService } from '../_shared/database.js';
import { payBack } from '../_shared/processor.js';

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
