import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { ListRef } from '@/ui/list';

import type { Entry } from './entries';
import type { Position } from './use-position';

/** The top row and how far it was scrolled out of view. Without a key, the end of the list. */
interface Place {
  visit: number;
  key?: string;
  viewOffset?: number;
}

/**
 * Says where the list starts. A browser gives a covered screen no size, which the list would take
 * for being at its end; so it is taken down meanwhile, and put back at the same place.
 */
export function usePlace(list: RefObject<ListRef | null>, position: Position, entries: Entry[]) {
  const latest = useRef<Place>(undefined);
  const [left, setLeft] = useState<Place>();
  const [isShown, setShown] = useState(true);

  function remember({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const state = list.current?.getState();
    if (!state || nativeEvent.layoutMeasurement.height === 0) return;
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    latest.current = {
      visit: position.visit,
      key: isAtEnd ? undefined : entries[state.start]?.key,
      viewOffset: state.positionAtIndex(state.start) - contentOffset.y,
    };
  }

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setShown(layout.height > 0);
    if (layout.height === 0) setLeft(latest.current);
  }

  const start = left?.visit === position.visit ? backAt(left, entries) : firstAt(position, entries);
  return { start, isShown, remember, onLayout };
}

const AT_END = { initialScrollAtEnd: true };

function backAt({ key, viewOffset }: Place, entries: Entry[]) {
  const index = entries.findIndex((entry) => entry.key === key);
  return index < 0 ? AT_END : { initialScrollIndex: { index, viewOffset } };
}

function firstAt({ at }: Position, entries: Entry[]) {
  const index = entries.findIndex((entry) =>
    entry.kind === 'message' ? entry.message.seq === at : entry.kind === at,
  );
  const viewPosition = at === 'unread' ? 0.1 : 0.4;
  return index < 0 ? AT_END : { initialScrollIndex: { index, viewPosition } };
}
