import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

import { call } from '../api/call';
import type { AnyInput, Arguments, Reply } from '../api/route';
import { keyOf, type ItemOf, type ListRoute, type Page, type ReadRoute } from './keys';
import { hearingOutcome } from './results';

export interface ReadOptions {
  enabled?: boolean;
  /** False keeps the reply off the device: searches, secrets, links that expire. */
  persist?: boolean;
  /** Other paths that the reply is made from, such as `/tasks` for Home. */
  alsoStaleOn?: string[];
  /** Shows the previous input's data until the new one's arrives, as a search should. */
  keepPrevious?: boolean;
  staleTime?: number;
}

function toQueryOptions(
  queryKey: QueryKey,
  { persist, alsoStaleOn, keepPrevious, ...rest }: ReadOptions = {},
) {
  return {
    ...rest,
    queryKey,
    meta: { persist, alsoStaleOn },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** One cached reply: `useApiQuery('GET /sites/:id', { params: { id } })`. */
export function useApiQuery<Name extends ReadRoute>(
  route: Name,
  ...[input, options]: Arguments<Name, ReadOptions>
) {
  const result = useQuery<Reply<Name>>({
    queryFn: ({ signal }) => call(route, input ?? {}, { signal }),
    ...toQueryOptions(keyOf('one', route, input), options),
  });
  return hearingOutcome(result);
}

/** A paged list whose `data` is the items of all loaded pages. Give it to `List` as `paging`. */
export function useApiList<Name extends ListRoute>(
  route: Name,
  ...[input, options]: Arguments<Name, ReadOptions>
) {
  const given: AnyInput = input ?? {};
  const result = useInfiniteQuery({
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = { ...(given.query ?? {}), ...(cursor && { cursor }) };
      const page: unknown = await call(route, { ...given, query }, { signal });
      return page as Page<ItemOf<Name>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flatten<ItemOf<Name>>,
    ...toQueryOptions(keyOf('pages', route, given), options),
  });
  return hearingOutcome(result);
}

function flatten<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
