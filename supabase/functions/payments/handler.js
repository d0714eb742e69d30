import { asService } from '../_shared/database.js';
import { serveActions } from '../_shared/http.js';
import { openSheet, releaseAttempt } from '../_shared/processor.js';
import { Refusal } from '../_shared/refusal.js';

/** Only one sheet can take money for an invoice, so an earlier one is cancelled first. */
const beginAttempt = async (invoiceId, asCaller) => {
  const begin = () => asCaller('begin_payment', { p_invoice_id: invoiceId });
  let attempt = await begin();
  if (attempt.live_attempt_id) {
    await releaseAttempt(attempt.live_attempt_id);
    attempt = await begin();
  }
  if (attempt.live_attempt_id) {
    throw new Refusal(409, 'payment_in_progress', 'A payment is already under way');
  }
  return attempt;
};

const start = async ({ invoiceId, language }, { asCaller }) => {
  const attempt = await beginAttempt(invoiceId, asCaller);
  try {
    const sheetUrl = await openSheet({
      attemptId: attempt.id,
      amountCents: attempt.amount_cents,
      invoiceNumber: attempt.invoice_number,
      language: language === 'en' ? 'en' : 'fr',
    });
    return { attemptId: attempt.id, attemptNumber: attempt.number, sheetUrl };
  } catch (error) {
    // Nobody was given a sheet, so nothing can have been paid.
    await asService('close_payment_attempt', { p_attempt_id: attempt.id });
    throw error;
  }
};

const release = async ({ attemptId }, { asCaller }) => {
  const { live } = await asCaller('my_payment_attempt', { p_attempt_id: attemptId });
  if (live) await releaseAttempt(attemptId);
};

serveActions({ start, release });
