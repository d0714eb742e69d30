import { useEffect, useEffectEvent } from 'react';

import { REFRESH_EVERY } from '../constants/limits';
import { rpc, rpcOnce } from './core/calls';
import { isRefusal } from './core/errors';
import { usePagedRpc, useRpc } from './core/queries';
import { useAction } from './core/useAction';
import { toPhoneTime } from './core/useCountdown';

export const useOpenEvents = () => usePagedRpc('open_events');

export const useMyApplications = () => usePagedRpc('my_applications');

/** A server deadline on the phone's clock, from a query whose reply carries the server's `now`. */
export const phoneTimeOf = (deadline, query) =>
  toPhoneTime(deadline, query.data.now, query.dataUpdatedAt);

// The server leaves out spots that have not changed, and who is on them,
// and says nothing of a hold once it has lapsed.
const completeMap = (map, known) => {
  const lastHold = known?.hold ?? known?.lapsedHold;
  const hasLapsed =
    !map.hold && !map.application && Date.parse(lastHold?.held_until) <= Date.parse(map.now);
  return {
    ...known,
    ...map,
    spots: map.spots ?? known.spots,
    lapsedHold: hasLapsed ? lastHold : null,
  };
};

/**
 * Reads an RPC that answers like `event_map`. A `live` map refreshes itself, each time after the
 * last reply has come, so a slow link is never asked twice. Other screens reuse a recent copy.
 */
export const useMapRpc = (name, eventId, { live }) => {
  const args = { p_event_id: eventId };
  return useRpc(name, args, {
    queryFn: async ({ client, queryKey }) => {
      const known = client.getQueryData(queryKey);
      return completeMap(await rpc(name, { ...args, p_known_version: known?.version }), known);
    },
    refetchInterval: ({ state }) => live && !isRefusal(state.error) && REFRESH_EVERY.stallMap,
    staleTime: live ? 0 : 2 * REFRESH_EVERY.stallMap,
  });
};

export const useEventMap = (eventId, options) => useMapRpc('event_map', eventId, options);

// These writes answer with the map, which shows at once.
const changeMap = async (write, eventId, name, args = { p_event_id: eventId }) => {
  const queryKey = ['event_map', { p_event_id: eventId }];
  const map = await rpc(name, args);
  // A refresh that left before the write would put the old map back.
  await write.cache.cancelQueries({ queryKey });
  write.cache.setQueryData(queryKey, map);
};

/** Gives up a hold, or declines an offer. */
export const releaseSpot = (eventId, write) => changeMap(write, eventId, 'release_spot');

export const holdSpot = (eventId, spot, write) =>
  changeMap(write, eventId, 'hold_spot', { p_spot_id: spot.id });

export const joinWaitingList = (eventId, write) => changeMap(write, eventId, 'join_waiting_list');

export const leaveWaitingList = (eventId, write) => changeMap(write, eventId, 'leave_waiting_list');

export const submitApplication = (spot, { brandName, category, description, documentIds }, write) =>
  rpcOnce(write, 'submit_application', {
    p_spot_id: spot.id,
    p_price_cents: spot.price_cents,
    p_brand_name: brandName,
    p_category: category,
    p_description: description,
    p_document_ids: documentIds,
  });

export const withdrawApplication = (id) => rpc('withdraw_application', { p_application_id: id });

/** An application in full. The news that it shows count as read once they have arrived. */
export const useMyApplication = (id) => {
  const query = useRpc('my_application', { p_application_id: id });
  const { run } = useAction(
    (count) => rpc('mark_application_read', { p_application_id: id, p_count: count }),
    { quiet: true },
  );
  const markRead = useEffectEvent(run);
  const unreadUpTo = query.data?.has_news && query.data.news_count;
  useEffect(() => {
    if (unreadUpTo) markRead(unreadUpTo);
  }, [unreadUpTo]);
  return query;
};
