import { useState } from 'react';

import i18n from '../i18n';
import { invoke } from './core/calls';
import { useAction } from './core/useAction';

const startPayment = (invoiceId) =>
  invoke('payments', { action: 'start', invoiceId, language: i18n.language });

const releasePayment = (attemptId) => invoke('payments', { action: 'release', attemptId });

// A copy of the invoice read before the attempt began says nothing about it.
const isLive = ({ attemptNumber }, invoice) =>
  invoice.attempt_number < attemptNumber ||
  (invoice.attempt_number === attemptNumber && invoice.status === 'processing');

/**
 * Card payment of an invoice from `useInvoice`. `sheetUrl` is set from `start` until the person
 * closes the sheet or the server says that the attempt is over: the sheet itself is never believed.
 */
export const useCardPayment = (invoice) => {
  const [session, setSession] = useState(null);
  const start = useAction(() => startPayment(invoice.id), { onSuccess: setSession });
  // If this fails, the next start or the server's job releases the attempt.
  const release = useAction(releasePayment);

  const closeSheet = () => {
    setSession({ ...session, sheetUrl: null });
    release.run(session.attemptId);
  };

  return {
    start,
    sheetUrl: session && isLive(session, invoice) ? session.sheetUrl : null,
    closeSheet,
    succeeded: Boolean(session) && invoice.status === 'paid',
  };
};
