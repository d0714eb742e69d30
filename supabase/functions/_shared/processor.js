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

const protocolOf = (url) => typeof url === 'string' && URL.canParse(url) && new URL(url).protocol;

/** The app opens what this gives, so it is a web page, and in the clear only if the adapter is. */
export const openSheet = async (session) => {
  const url = await processorUrl();
  const sheetUrl = await ask(`${url}/sessions`, { ...session, currency: 'EUR' }, 'sheetUrl');
  if (['https:', protocolOf(url)].includes(protocolOf(sheetUrl))) return sheetUrl;
  console.error(`${url}/sessions gave a sheetUrl that is not an HTTPS address`);
  throw new Refusal(502, 'processor_bad_sheet', 'The card processor gave no secure page');
};

export const payBack = async (refund) =>
  ask(`${await processorUrl()}/refunds`, refund, 'reference');

const release = async (url, attemptId) => {
  // Once the processor is switched off there is nobody to ask; a late notice would still count.
  const state = url ? await ask(`${url}/cancellations`, { attemptId }, 'state') : 'cancelled';
  const released = state === 'cancelled';
  if (released) await asService('close_payment_attempt', { p_attempt_id: attemptId });
  return released;
};

/**
 * Frees each attempt's invoices unless it was paid, which only its notice may say to the database.
 * Gives how many were freed. One that fails does not stop the others.
 */
export const releaseAttempts = async (attemptIds) => {
  if (attemptIds.length === 0) return 0;
  const url = await processorUrl();
  const outcomes = await Promise.allSettled(attemptIds.map((id) => release(url, id)));
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  return outcomes.filter(({ value: released }) => released).length;
};
