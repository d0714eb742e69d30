import { useQuery } from '@tanstack/react-query';

import { useWriteStates } from './writeStore';
import { settleWrite } from './writes';

const ASK_EVERY_MS = 3000;

/** The writes that the person has yet to hear of. It keeps asking about those with no outcome. */
export const useOutcomes = () => {
  const states = useWriteStates();
  const unsettled = states.filter(({ status }) => status === 'checking').map(({ write }) => write);
  useQuery({
    queryKey: ['unsettled-writes', unsettled.map(({ key, at }) => [key, at])],
    queryFn: ({ client }) => Promise.all(unsettled.map((write) => settleWrite(write, client))),
    enabled: unsettled.length > 0,
    refetchInterval: ASK_EVERY_MS,
    staleTime: 0,
    gcTime: 0,
    meta: { transient: true },
  });

  return states.filter(
    ({ write, status, seenBy, isInView }) =>
      !write.quiet && (status === 'done' || (status !== 'sending' && !seenBy && !isInView)),
  );
};
