import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** A list's props that bring the booking `id` into view, loading pages until it is among `items`. */
export const useScrollToBooked = (query, items, id) => {
  const ref = useRef(null);
  const [loads, setLoads] = useState(0);
  const animated = !useReducedMotion();
  const index = items.findIndex((item) => item.id === id);
  const { fetchNextPage } = query;
  const needsMore =
    Boolean(id) && index < 0 && query.hasNextPage && !query.isFetching && !query.error;

  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, fetchNextPage]);
  useEffect(() => {
    if (index >= 0 && loads > 0) ref.current?.scrollToIndex({ index, animated, viewPosition: 0.5 });
  }, [id, index, loads, animated]);

  return { ref, onLoad: () => setLoads((count) => count + 1) };
};
