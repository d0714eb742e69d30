import { isSame } from './changes';

const BADGES = {
  home: (home) => [home.unpaid_invoices, home.unread_messages, home.staff_counts],
  staff_home: (home) => [home.counts],
};

const isBadges = ({ queryKey: [name] }) => name in BADGES;

const isList = ({ state }) => Boolean(state.data?.pages);

const outlineOf = ({ queryKey: [name], state: { data } }) =>
  data &&
  (BADGES[name]?.(data) ??
    data.pages?.map(({ items }) => items.map(({ id, status }) => [id, status])));

/** A refresh that changes a badge refreshes the list in view, and the other way round. */
export const keepListsWithBadges = (client) => {
  const outlines = new WeakMap();
  client.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'fetch') outlines.set(query, outlineOf(query));
    if (action?.type !== 'success' || action.manual) return;
    const before = outlines.get(query);
    // One more page is not a change.
    if (!before || isSame(before, outlineOf(query).slice(0, before.length))) return;
    client.refetchQueries(
      { type: 'active', stale: true, predicate: isBadges(query) ? isList : isBadges },
      { cancelRefetch: false },
    );
  });
  return client;
};
