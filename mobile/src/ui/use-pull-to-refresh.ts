import { useState } from 'react';

/** Spins only for a refresh that the person pulled for, not for background refetches. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  const stop = () => setRefreshing(false);
  const onRefresh = () => {
    setRefreshing(true);
    refresh().then(stop, stop);
  };
  return { refreshing, onRefresh };
}
