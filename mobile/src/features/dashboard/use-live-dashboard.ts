import type { DashboardFilter } from '@allone/domain/dashboard';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { queryClient, setCached, useApiQuery } from '@/platform/query';
import { emit, useIsLive, useServerEvent } from '@/platform/socket';

const keyOf = ({ siteId, departmentId, date }: DashboardFilter) =>
  [siteId, departmentId, date].join();

/** For each filter, how many screens watch it. A list opens over its dashboard with the same one. */
const watchers = new Map<string, number>();

function watch(filter: DashboardFilter) {
  const key = keyOf(filter);
  const add = (count: number) => watchers.set(key, (watchers.get(key) ?? 0) + count);
  add(1);
  emit('dashboard:watch', filter);
  return () => {
    add(-1);
    if (watchers.get(key) === 0) emit('dashboard:unwatch', filter);
  };
}

/** The figures: from the cache and a call at first, then pushed while the screen is in view. */
export function useLiveDashboard(filter: DashboardFilter) {
  const { siteId, departmentId, date } = filter;
  const query = useApiQuery('GET /dashboard', { query: filter }, { keepPrevious: true });
  const connected = useIsLive();
  const focused = useIsFocused();
  const [pushedKey, setPushedKey] = useState<string>();

  // The server forgets a watcher along with its socket, so each connect subscribes again.
  useEffect(() => {
    if (!connected || !focused) return;
    const unwatch = watch({ siteId, departmentId, date });
    return () => {
      unwatch();
      setPushedKey(undefined);
    };
  }, [connected, focused, siteId, departmentId, date]);

  useServerEvent('dashboard:update', (figures) => {
    if (!focused || keyOf(figures.filter) !== keyOf(filter)) return;
    // A reply that is still on its way may be older than this push.
    void queryClient.cancelQueries({ queryKey: ['/dashboard'] }).then(() => {
      setCached('GET /dashboard', { query: filter }, figures);
      setPushedKey(keyOf(filter));
    });
  });

  return { query, live: connected && pushedKey === keyOf(filter) };
}
