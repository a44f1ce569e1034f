import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';

import { t } from '@/text';

import { Corners } from './corners';
import { useIsDue } from './deferred';
import { Hairline } from './hairline';
import { LoadingState } from './loading-state';
import { NoticeBar } from './notice-bar';
import { YStack } from './stack';
import { Text } from './text';
import { ROW_HEIGHT, space } from './theme/metrics';
import { usePullToRefresh } from './use-pull-to-refresh';

export type ListRef = LegendListRef;

/** The part of an infinite query that a list needs. */
export type Paging = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & { fetchNextPage: () => unknown };

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Scrolls with the list. */
  header?: ReactElement;
  empty?: ReactElement;
  /** Closes the list once all of it is loaded, as in "42 people". */
  countText?: string;
  paging?: Paging;
  onRefresh?: () => Promise<unknown>;
  /** Where the hairlines start, or `false` for none. */
  inset?: number | false;
  rowHeight?: number;
  /** Reuses rows that scroll away, which is right only if they hold no state of their own. */
  recycle?: boolean;
  /** For rows with nothing to press. The list takes the focus, so that keys can scroll it. */
  focusable?: boolean;
  ref?: Ref<ListRef>;
}

export function List<Item>({
  items,
  keyOf,
  renderItem,
  header,
  empty,
  countText,
  paging,
  onRefresh,
  inset = space.lg,
  rowHeight = ROW_HEIGHT,
  recycle = false,
  focusable,
  ref,
}: ListProps<Item>) {
  const pull = usePullToRefresh(onRefresh);
  // The rows are most of a screen's work, so the tap that opens it is answered without them.
  const isDue = useIsDue();
  const loadMore = () => {
    if (paging?.hasNextPage && !paging.isFetchingNextPage) paging.fetchNextPage();
  };

  if (!isDue) return <YStack flex={1} />;
  return (
    <LegendList
      ref={ref}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <>
          {index > 0 && inset !== false && (
            <YStack backgroundColor="$surface">
              <Hairline inset={inset} />
            </YStack>
          )}
          <Corners top={index === 0} bottom={index === items.length - 1}>
            {renderItem(item, index)}
          </Corners>
        </>
      )}
      // Rows are cached by item, so a change in what renders them has to be announced.
      extraData={renderItem}
      recycleItems={recycle}
      estimatedItemSize={rowHeight}
      onEndReached={loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={empty && <YStack flexGrow={1}>{empty}</YStack>}
      ListFooterComponent={
        <ListEnd paging={paging} countText={items.length > 0 ? countText : undefined} />
      }
      tabIndex={focusable ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={items.length === 0 ? fillsTheList : undefined}
      {...pull}
    />
  );
}

/** Centres the empty state, as on screens without a list. In a browser the box is not flex. */
const fillsTheList = { display: 'flex', flexDirection: 'column', minHeight: '100%' } as const;

function ListEnd({ paging, countText }: { paging?: Paging; countText?: string }) {
  if (paging?.isFetchNextPageError && !paging.isFetchingNextPage) {
    const retry = { label: t('common.retry'), onPress: () => paging.fetchNextPage() };
    return <NoticeBar flush tone="danger" message={t('common.loadFailed')} action={retry} />;
  }
  if (paging?.hasNextPage) return <LoadingState spins={paging.isFetchingNextPage} />;
  if (!countText) return null;
  return (
    <YStack padding="$lg">
      <Text variant="detail" tone="secondary" textAlign="center">
        {countText}
      </Text>
    </YStack>
  );
}
