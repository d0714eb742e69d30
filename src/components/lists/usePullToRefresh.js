import { useState } from 'react';

import { useOnline } from '../../lib/core/connection';

/** Spins only for a pull, never for the refreshes that a screen makes by itself. */
export const usePullToRefresh = (query) => {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  const onRefresh = async () => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };
  return { refreshing: pulled && online, onRefresh };
};
