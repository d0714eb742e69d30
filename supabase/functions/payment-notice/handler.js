import { asService } from '../_shared/database.js';
import { readBody, serveJson } from '../_shared/http.js';
import { isSignedByProcessor } from '../_shared/processor.js';
import { invalidInput, notSignedIn } from '../_shared/refusal.js';

const outcomes = {
  succeeded: ({ attemptId, amountCents, currency, reference }) => {
    if (currency !== 'EUR') throw invalidInput('currency');
    if (!Number.isInteger(amountCents) || amountCents <= 0) throw invalidInput('amountCents');
    const charge = { p_attempt_id: attemptId, p_amount_cents: amountCents, p_reference: reference };
    return asService('confirm_card_payment', charge).catch(async (error) => {
      if (error.code === 'reference_reused') await asService('report_reused_reference', charge);
      throw error;
    });
  },
  failed: ({ attemptId, message }) =>
    asService('close_payment_attempt', {
      p_attempt_id: attemptId,
      p_failure_message: message ?? '',
    }),
};

serveJson(async (request) => {
  const body = await readBody(request);
  if (!isSignedByProcessor(body, request.headers.get('x-signature'))) throw notSignedIn();

  const notice = await new Response(body).json().catch(() => null);
  if (!Object.hasOwn(outcomes, notice?.outcome)) throw invalidInput('outcome');
  await outcomes[notice.outcome](notice);
});
