import { useIsFocused } from '@react-navigation/native';
import { hashKey, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { firstPageOnly } from './cache';
import { rpc } from './calls';

/** How long the results of a search stay in the cache once they have left the screen. */
export const SEARCH_KEPT_MS = 60_000;

/**
 * A screen's read: shows the cached copy at once and refreshes it whenever the screen comes into
 * view. A screen out of view sends nothing. `options` are TanStack Query's.
 */
export const useRpc = (name, args = {}, options) =>
  useQuery({
    queryKey: [name, args],
    queryFn: () => rpc(name, args),
    subscribed: useIsFocused(),
    ...options,
  });

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/**
 * The same for a SQL function that answers with `private.page`. `data.items` joins the pages, and a
 * refresh asks for each of them again.
 */
export const usePagedRpc = (name, args = {}, options) => {
  const queryClient = useQueryClient();
  const queryHash = hashKey([name, args]);
  const dropLaterPages = useCallback(
    () =>
      queryClient.setQueriesData(
        {
          predicate: (query) => query.queryHash === queryHash && query.state.data?.pages.length > 1,
        },
        firstPageOnly,
        // Backdated, so that what is left counts as stale.
        { updatedAt: Date.now() - queryClient.getDefaultOptions().queries.staleTime },
      ),
    [queryClient, queryHash],
  );
  useEffect(() => dropLaterPages, [dropLaterPages]);

  const query = useInfiniteQuery({
    queryKey: [name, args],
    queryFn: ({ pageParam }) => rpc(name, { ...args, p_after: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
    subscribed: useIsFocused(),
    ...options,
  });

  const refetch = () => {
    dropLaterPages();
    return query.refetch();
  };
  // Left to itself, it would cancel a refresh under way and leave the earlier pages as they were.
  const fetchNextPage = async () => {
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    return query.fetchNextPage({ cancelRefetch: false });
  };
  return { ...query, refetch, fetchNextPage };
};
