import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

type SavedQuery = DehydratedState['queries'][number];

const SAVED_PAGES = 3;

/** The most recently fetched queries that fit in the given size, ready to be saved. */
export function fitCache(queries: SavedQuery[], maxBytes: number): SavedQuery[] {
  const encoder = new TextEncoder();
  let room = maxBytes;
  return queries
    .map(forSaving)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const bytes = encoder.encode(JSON.stringify(query)).length + 1;
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
}

/** A failed refetch is forgotten, and whatever is restored gets fetched again when shown. */
function forSaving(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: query.queryKey[1] === 'pages' ? firstPages(data as InfiniteData<unknown>) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

export function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, SAVED_PAGES), pageParams: pageParams.slice(0, SAVED_PAGES) };
}
