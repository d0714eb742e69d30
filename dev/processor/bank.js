import { randomBytes, randomUUID } from 'node:crypto';

import { TEST_CARDS } from './cards.js';
import { sendNotice } from './notices.js';
import { WORDS } from './words.js';

const CHARGE_PREFIX = 'CB';

const newReference = (prefix) => `${prefix}-${randomBytes(5).toString('hex').toUpperCase()}`;

const digitsOf = (text) => text.replace(/\D/g, '');

const kindOf = (number) =>
  Object.keys(TEST_CARDS).find((kind) => digitsOf(TEST_CARDS[kind]) === digitsOf(number));

const notifySuccess = ({ attemptId, amountCents, currency, reference }) =>
  sendNotice({ outcome: 'succeeded', attemptId, amountCents, currency, reference });

/** The fake's rules and its books, kept in memory. */
export const createBank = () => {
  const sessions = new Map();
  const refunds = new Map();

  const sessionOf = (attemptId) => {
    if (!sessions.has(attemptId)) sessions.set(attemptId, { state: 'open', token: randomUUID() });
    return sessions.get(attemptId);
  };

  return {
    // A session cancelled before it was opened stays cancelled.
    open: (details) => Object.assign(sessionOf(details.attemptId), details),

    find: (token) => [...sessions.values()].find((session) => session.token === token),

    charge: async (session, cardNumber) => {
      if (session.state !== 'open') return;
      const kind = kindOf(cardNumber);
      if (kind === 'success' || kind === 'lateNotice') {
        Object.assign(session, { state: 'paid', reference: newReference(CHARGE_PREFIX) });
        if (kind === 'success') await notifySuccess(session);
      } else if (kind === 'timeout') {
        session.state = 'timedOut';
      } else {
        session.state = 'declined';
        const message = WORDS[session.language][kind ? 'noFunds' : 'unknownCard'];
        await sendNotice({ outcome: 'failed', attemptId: session.attemptId, message });
      }
    },

    // As during 3-D Secure: it cannot be cancelled until the card's outcome is known.
    keepDeciding: (attemptId) => Object.assign(sessionOf(attemptId), { isDeciding: true }),

    cancel: async (attemptId) => {
      const session = sessionOf(attemptId);
      if (session.state === 'open' && session.isDeciding) return 'pending';
      if (session.state === 'paid') await notifySuccess(session);
      else session.state = 'cancelled';
      return session.state;
    },

    // A charge is known by its prefix, so that those made before a restart can be refunded.
    refund: ({ refundId, paymentReference, amountCents }) => {
      if (paymentReference?.startsWith(CHARGE_PREFIX) && !refunds.has(refundId)) {
        refunds.set(refundId, { paymentReference, amountCents, reference: newReference('RB') });
      }
      return refunds.get(refundId);
    },

    books: () => ({
      charges: [...sessions.values()].filter((session) => session.state === 'paid'),
      refunds: [...refunds.values()],
    }),
  };
};
