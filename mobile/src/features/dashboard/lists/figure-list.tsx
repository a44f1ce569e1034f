import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';

/** Each push fetches all loaded pages again, so a page is long and the requests few. */
export const PAGE = { limit: 100 };

interface FigureListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  empty: string;
  inset?: number;
}

export function FigureList<Item>({ query, empty, inset = 68, ...list }: FigureListProps<Item>) {
  return (
    <Loaded query={query}>
      {(items) => (
        <List
          {...list}
          items={items}
          paging={query}
          onRefresh={query.refetch}
          inset={inset}
          rowHeight={72}
          empty={<EmptyState icon={CircleCheck} message={empty} />}
        />
      )}
    </Loaded>
  );
}
