import { DAY, SECOND } from '@allone/domain/calendar';
import { QueryCache, QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';

import { hasCode, type ApiError } from '../api/api-error';
import { firstPages } from './fit-cache';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { persist?: boolean; alsoStaleOn?: string[] };
  }
}

export const CACHE_LIFETIME = 7 * DAY;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // Or the copy would be saved, and shown again after a restart or the next timeout.
    onError(error, query) {
      if (hasCode(error, 'not_found')) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND,
      gcTime: CACHE_LIFETIME,
      // Try even when the device claims no network; only the retry waits for one.
      networkMode: 'offlineFirst',
      retry: (failures, error) => failures < 1 && hasCode(error, 'offline'),
      retryDelay: SECOND / 2,
    },
    // A save fails at once when offline. What may wait goes through the outbox instead.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

function pagesOf({ queryKey, state }: Pick<Query, 'queryKey' | 'state'>) {
  return queryKey[1] === 'pages' ? (state.data as InfiniteData<unknown> | undefined) : undefined;
}

// A refetch asks for every loaded page in turn, and a list that was closed opens at its top anyway.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
  const data = pagesOf(query);
  if (data) query.setState({ data: firstPages(data) });
});

/** By whole segments: `/me` covers `/me/devices`, but not `/media`. */
export function isBelow(path: string, prefix: string): boolean {
  return `${path}/`.startsWith(prefix.endsWith('/') ? prefix : `${prefix}/`);
}

function madeFrom(paths: string[]) {
  return ({ queryKey, meta }: Query) =>
    paths.some(
      (changed) =>
        isBelow(String(queryKey[0]), changed) ||
        meta?.alsoStaleOn?.some((source) => isBelow(source, changed) || isBelow(changed, source)),
    );
}

/** Refetches what is on screen from below these paths, and the rest when it is next shown. */
export async function markStale(paths: string[]) {
  const predicate = madeFrom(paths);

  // A reply that is on its way may predate the change, so it is awaited and then asked for again.
  // Cancelling it would starve a list whose data changes faster than it loads.
  const underWay = queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
  await queryClient.invalidateQueries(
    { predicate: (query) => underWay.includes(query) },
    { cancelRefetch: false },
  );
}

/** How many calls `markStale` makes for these paths: one for each loaded page of a list. */
export function countRefetches(paths: string[]): number {
  const shown = queryClient.getQueryCache().findAll({ predicate: madeFrom(paths), type: 'active' });
  return sumBy(shown, (query) => pagesOf(query)?.pages.length ?? 1);
}

/** For pull to refresh, and after any gap in which events were missed. */
export function refreshAll() {
  return markStale(['/']);
}
