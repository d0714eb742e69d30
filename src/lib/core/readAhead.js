import { focusManager, hashKey, onlineManager } from '@tanstack/react-query';

import { rpc } from './calls';
import { useSession } from './session';

// Each time that the app comes to the front.
const MAX_REQUESTS = 8;
const READS_PER_REQUEST = 60;

const keyOf = ({ name, args }) => [name, args];

// It is transient until a screen opens it, so it never takes the room of what the person has seen.
const keep = (client, read, reply) => {
  const queryKey = keyOf(read);
  if (reply === null || client.getQueryData(queryKey)) return;
  const query = client.getQueryCache().build(client, { queryKey, meta: { transient: true } });
  query.setData(read.isPaged ? { pages: [reply], pageParams: [null] } : reply, { manual: true });
  query.invalidate();
};

/**
 * Fetches what the screens in view lead to, and what that leads to, until the returned function is
 * called. `nextReads(name, reply)` gives a reply's onward reads as `{ name, args, isPaged }`.
 */
export const readAhead = (client, nextReads) => {
  const asked = new Set();
  let requestsLeft = MAX_REQUESTS;
  let isBusy = false;

  const missingAfter = (queryKey) => {
    const data = client.getQueryData(queryKey);
    return (data.pages ?? [data])
      .flatMap((reply) => nextReads(queryKey[0], reply))
      .flatMap((read, rank) =>
        client.getQueryData(keyOf(read)) ? missingAfter(keyOf(read)) : [{ ...read, rank }],
      );
  };

  // The top rows of every list come before the lower rows of any.
  const nextBatch = () => {
    const missing = client
      .getQueryCache()
      .findAll({ type: 'active', predicate: ({ state, meta }) => state.data && !meta?.transient })
      .flatMap(({ queryKey }) => missingAfter(queryKey))
      .sort((a, b) => a.rank - b.rank);
    return [...new Map(missing.map((read) => [hashKey(keyOf(read)), read]))]
      .filter(([hash]) => !asked.has(hash))
      .slice(0, READS_PER_REQUEST);
  };

  const run = async () => {
    const batch = isBusy || requestsLeft <= 0 || !onlineManager.isOnline() ? [] : nextBatch();
    if (batch.length === 0) return;
    isBusy = true;
    requestsLeft -= 1;
    batch.forEach(([hash]) => asked.add(hash));
    const { isStaff } = useSession.getState();
    // If this fails, each screen still loads for itself.
    const replies = await rpc('read_ahead', {
      p_reads: batch.map(([, { name, args }]) => ({ name, args })),
    }).catch(() => []);
    if (isStaff === useSession.getState().isStaff)
      replies.forEach((reply, index) => keep(client, batch[index][1], reply));
    isBusy = false;
    await run();
  };

  // A reply of a shape that this build does not know only ends the reading ahead.
  const tryToRun = () => run().catch(() => {});
  const stops = [
    client.getQueryCache().subscribe(({ action }) => action?.type === 'success' && tryToRun()),
    focusManager.subscribe(() => (requestsLeft = MAX_REQUESTS)),
  ];
  tryToRun();
  return () => {
    stops.forEach((stop) => stop());
    requestsLeft = 0;
  };
};
