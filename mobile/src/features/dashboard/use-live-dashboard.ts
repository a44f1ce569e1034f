import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getCached, setCached, useApiQuery } from '@/platform/query';
import { emit, useIsLive, useServerEvent } from '@/platform/socket';

/** Today's figures: from the cache and a call at first, then pushed while the screen is in view. */
export function useLiveDashboard() {
  const query = useApiQuery('GET /dashboard');
  const connected = useIsLive();
  const focused = useIsFocused();

  // The server forgets a watcher along with its socket, so each connect subscribes again.
  useEffect(() => {
    if (!connected || !focused) return;
    emit('dashboard:watch', {});
    return () => void emit('dashboard:unwatch', {});
  }, [connected, focused]);

  useServerEvent('dashboard:update', (figures) => {
    const shown = getCached('GET /dashboard', {});
    if (!shown || shown.asOf <= figures.asOf) setCached('GET /dashboard', {}, figures);
  });

  return { query, live: connected };
}
