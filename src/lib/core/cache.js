import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

import { keepListsWithBadges } from './badges';
import { isRefusal } from './errors';
import { cacheKeyOf, currentUserId } from './session';

const CACHE_VERSION = '2';
// A character takes at most 3 bytes, which keeps the cache under Android's 2 MB for one value.
const MAX_STORED_CHARACTERS = 600_000;

export const firstPageOnly = (data) =>
  data?.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** Keeps the first page of each list, most recently loaded first, while there is room. */
export const serializeCache = (client) => {
  let used = 0;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: firstPageOnly(query.state.data),
        status: 'success',
        error: null,
        // A saved copy is always refreshed, even if the phone's clock has since been put back.
        isInvalidated: true,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => (used += JSON.stringify(query).length) <= MAX_STORED_CHARACTERS);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
};

/** Each sign-in has a cache of its own, so a late reply can only land in one that nobody reads. */
export const createCache = (userId) => ({
  client: keepListsWithBadges(
    new QueryClient({
      defaultOptions: {
        queries: {
          gcTime: Infinity,
          staleTime: 1000,
          retry: (failures, error) => failures < 1 && !isRefusal(error),
        },
        // A write fails at once when offline; it is never queued to fire later.
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    }),
  ),
  persistOptions: {
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.transient,
    },
    persister: createAsyncStoragePersister({
      key: cacheKeyOf(userId),
      serialize: serializeCache,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        setItem: (key, value) => currentUserId() === userId && AsyncStorage.setItem(key, value),
      },
    }),
  },
});
