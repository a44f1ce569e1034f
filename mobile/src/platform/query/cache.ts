import type { InfiniteData } from '@tanstack/react-query';

import type { Input, Reply } from '../api/route';
import { queryClient } from './client';
import { keyOf, type ItemOf, type ListRoute, type Page, type ReadRoute } from './keys';

export function getCached<Name extends ReadRoute>(route: Name, input: Input<Name>) {
  return queryClient.getQueryData<Reply<Name>>(keyOf('one', route, input));
}

/** Puts a reply where `useApiQuery` finds it, such as one that came over the socket. */
export function setCached<Name extends ReadRoute>(
  route: Name,
  input: Input<Name>,
  reply: Reply<Name>,
) {
  queryClient.setQueryData<unknown>(keyOf('one', route, input), reply);
}

/** Changes a cached reply, if there is one. */
export function patchCached<Name extends ReadRoute>(
  route: Name,
  input: Input<Name>,
  patch: (reply: Reply<Name>) => Reply<Name>,
) {
  const cached = getCached(route, input);
  if (cached !== undefined) setCached(route, input, patch(cached));
}

/** Changes each page of the `useApiList` lists whose query includes the given one. */
export function patchCachedList<Name extends ListRoute>(
  route: Name,
  input: Input<Name>,
  patch: (items: ItemOf<Name>[], pageIndex: number) => ItemOf<Name>[],
) {
  queryClient.setQueriesData<InfiniteData<Page<ItemOf<Name>>>>(
    { queryKey: keyOf('pages', route, input) },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, items: patch(page.items, index) })),
      },
  );
}
