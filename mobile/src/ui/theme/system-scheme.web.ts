import { useSyncExternalStore } from 'react';

const darkQuery = () => matchMedia('(prefers-color-scheme: dark)');

function subscribe(onChange: () => void) {
  const query = darkQuery();
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}

/**
 * Chromium sends no event for a change that a query has already been asked about. `useColorScheme`
 * asks its one query whenever a route renders, so here the query that listens is never asked.
 */
export function useSystemScheme(): 'light' | 'dark' {
  return useSyncExternalStore(subscribe, () => (darkQuery().matches ? 'dark' : 'light'));
}
