// Our side of the card processor's interface, which docs/payments.md describes.
import { createHmac } from 'node:crypto';

import { asService } from './database.js';
import { Refusal } from './refusal.js';
import { matchesSecret } from './secrets.js';

// Starting a payment may take two calls, and the app waits 20 seconds.
const TIMEOUT_MS = 8000;
const REFUSED = 422;

const secret = () => Deno.env.get('PAYMENT_SECRET');

export const isSignedByProcessor = (body, signature) =>
  matchesSecret(signature, secret() && createHmac('sha256', secret()).update(body).digest('hex'));

const processorUrl = async () => (await asService('payment_processor_url')).url;

/** Gives the named field of the processor's answer. An answer without it counts as no answer. */
const ask = async (url, body, field) => {
  try {
    if (!secret()) throw new Error('PAYMENT_SECRET is not set');
    const reply = await fetch(url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${secret()}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const { [field]: value, message } = await reply.json();
    if (reply.status === REFUSED) throw new Refusal(409, 'processor_refused', message, { message });
    if (!reply.ok || !value) throw new Error(`Status ${reply.status} without ${field}`);
    return value;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    console.error(url, error);
    throw new Refusal(502, 'processor_unavailable', 'The card processor did not answer');
  }
};

export const openSheet = async (session) =>
  ask(`${await processorUrl()}/sessions`, { ...session, currency: 'EUR' }, 'sheetUrl');

export const payBack = async (refund) =>
  ask(`${await processorUrl()}/refunds`, refund, 'reference');

/** Frees the invoice unless the attempt was paid, which only its notice may say to the database. */
export const releaseAttempt = async (attemptId) => {
  const url = await processorUrl();
  // Once the processor is switched off there is nobody to ask; a late notice would still count.
  const state = url ? await ask(`${url}/cancellations`, { attemptId }, 'state') : 'cancelled';
  const released = state === 'cancelled';
  if (released) await asService('close_payment_attempt', { p_attempt_id: attemptId });
  return released;
};
