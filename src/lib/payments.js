import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { REFRESH_EVERY } from '../constants/limits';
import i18n from '../i18n';

import { invoke } from './core/calls';
import { useRpc } from './core/queries';
import { useAction } from './core/useAction';

const startPayment = (invoiceIds) =>
  invoke('payments', { action: 'start', invoiceIds, language: i18n.language });

const releasePayment = (attemptId) => invoke('payments', { action: 'release', attemptId });

/** Watches an attempt, whose end comes from the processor and not from a write here. */
const useOutcome = (attemptId) => {
  const cache = useQueryClient();
  const isOver = (attempt) => attempt?.live === false;
  const { data } = useRpc(
    'my_payment_attempt',
    { p_attempt_id: attemptId },
    {
      enabled: ({ state }) => Boolean(attemptId) && !isOver(state.data),
      refetchInterval: REFRESH_EVERY.payment,
      meta: { transient: true },
    },
  );
  const outcome = isOver(data) ? data : null;
  useEffect(() => {
    if (outcome) cache.invalidateQueries({ predicate: (query) => !query.meta?.transient });
  }, [outcome, cache]);
  return outcome;
};

/**
 * Card payment on the screen of `useInvoice` or `usePayableInvoices`. `start` takes invoice ids.
 * `sheetUrl` is set until the person closes the sheet or the server says that the attempt is over:
 * the sheet itself is never believed.
 */
export const useCardPayment = ({ data, isSuccess, fetchStatus }) => {
  const liveId = data?.live_attempt_id ?? null;
  const [session, setSession] = useState(null);
  const [foundId, setFoundId] = useState();
  const [undecidedId, setUndecidedId] = useState(null);
  const start = useAction(startPayment, { quiet: true, onSuccess: setSession });
  // If this fails, the next start or the server's job releases the attempt.
  const release = useAction(releasePayment, {
    quiet: true,
    onSuccess: ({ live }, attemptId) => setUndecidedId(live ? attemptId : null),
    onError: (_error, attemptId) => setUndecidedId(attemptId),
  });

  // An attempt found on opening was probably left with no card entered. Only the processor knows.
  if (foundId === undefined && start.busy) setFoundId(null);
  else if (foundId === undefined && isSuccess && fetchStatus === 'idle') setFoundId(liveId);
  const askProcessor = useEffectEvent((attemptId) => release.run(attemptId));
  useEffect(() => {
    if (foundId) askProcessor(foundId);
  }, [foundId]);

  const isOurs = liveId === session?.attemptId;
  const outcome = useOutcome(session?.attemptId);
  useOutcome(isOurs ? null : liveId);
  const isElsewhere = foundId !== undefined && liveId !== foundId && !isOurs && !start.busy;

  const error = start.error?.code === 'payment_in_progress' && !liveId ? null : start.error;
  return {
    start: { ...start, error },
    sheetUrl: outcome ? null : session?.sheetUrl,
    closeSheet: () => {
      setSession({ ...session, sheetUrl: null });
      release.run(session.attemptId);
    },
    isWaiting: Boolean(liveId) && !error && (liveId === undecidedId || isElsewhere),
    failure:
      start.busy || error ? null : (outcome?.failure_message ?? data?.failure_message ?? null),
    receipt: outcome?.payment,
  };
};
