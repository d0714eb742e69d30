import { asService } from '../_shared/database.js';
import { serveActions } from '../_shared/http.js';
import { openSheet, releaseAttempts } from '../_shared/processor.js';
import { invalidInput, Refusal } from '../_shared/refusal.js';

/** Only one sheet can take money for an invoice, so earlier ones are cancelled first. */
const beginAttempt = async (invoiceIds, asCaller) => {
  const begin = () => asCaller('begin_payment', { p_invoice_ids: invoiceIds });
  let attempt = await begin();
  if (attempt.live_attempt_ids) {
    await releaseAttempts(attempt.live_attempt_ids);
    attempt = await begin();
  }
  if (attempt.live_attempt_ids) {
    throw new Refusal(409, 'payment_in_progress', 'A payment is already under way');
  }
  return attempt;
};

const start = async ({ invoiceId, invoiceIds = [invoiceId], language }, { asCaller }) => {
  if (!Array.isArray(invoiceIds) || invoiceIds.some((id) => typeof id !== 'string')) {
    throw invalidInput('invoiceIds');
  }
  const attempt = await beginAttempt(invoiceIds, asCaller);
  try {
    const sheetUrl = await openSheet({
      attemptId: attempt.id,
      amountCents: attempt.amount_cents,
      invoiceNumber: attempt.invoice_number,
      invoiceNumbers: attempt.invoice_numbers,
      language: language === 'en' ? 'en' : 'fr',
    });
    return { attemptId: attempt.id, attemptNumber: attempt.number, sheetUrl };
  } catch (error) {
    // Nobody was given a sheet, so nothing can have been paid.
    await asService('close_payment_attempt', { p_attempt_id: attempt.id });
    throw error;
  }
};

/** The attempt stays `live` while the bank is deciding, or until its notice says that it was paid. */
const release = async ({ attemptId }, { asCaller }) => {
  const { live } = await asCaller('my_payment_attempt', { p_attempt_id: attemptId });
  return { live: live && (await releaseAttempts([attemptId])) === 0 };
};

serveActions({ start, release });
