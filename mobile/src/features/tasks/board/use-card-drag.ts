import { taskStatuses, type Task, type TaskStatus } from '@allone/domain/tasks';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';

import type { Drag } from '@/ui/use-drag';

export const GAP = 8;

const EDGE = 36;
const SCROLL_STEP = 10;
const FRAME_MS = 16;

interface Held {
  task: Task;
  /** Within the board's frame. */
  x: number;
  y: number;
  over?: TaskStatus;
  /** Which way the board scrolls, while the card is at one of its edges. */
  pull: -1 | 0 | 1;
}

/** Follows a card across the columns, and scrolls to those that do not fit on the screen. */
export function useCardDrag(columnWidth: number, move: (task: Task, to: TaskStatus) => unknown) {
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [held, setHeld] = useState<Held | null>(null);
  const isHeld = useRef(false);

  const columnAt = (x: number) =>
    taskStatuses[Math.floor((x + scrolled.current - GAP / 2) / (columnWidth + GAP))];

  function locate({ moveX, moveY }: Drag, use: (place: Omit<Held, 'task'>) => void) {
    frame.current?.measureInWindow((left, top, width, height) => {
      const [x, y] = [moveX - left, moveY - top];
      const isInside = x >= 0 && x <= width && y >= 0 && y <= height;
      const pull = x < EDGE ? -1 : x > width - EDGE ? 1 : 0;
      use({ x, y, pull, over: isInside ? columnAt(x) : undefined });
    });
  }

  const pull = held?.pull;
  useEffect(() => {
    if (!pull) return;
    const scroll = () =>
      scroller.current?.scrollTo({ x: scrolled.current + pull * SCROLL_STEP, animated: false });
    const timer = setInterval(scroll, FRAME_MS);
    return () => clearInterval(timer);
  }, [pull]);

  return {
    frame,
    scroller,
    held,

    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      scrolled.current = nativeEvent.contentOffset.x;
      setHeld((now) => (now?.over ? { ...now, over: columnAt(now.x) } : now));
    },

    carry(task: Task, drag: Drag) {
      isHeld.current = true;
      locate(drag, (place) => isHeld.current && setHeld({ task, ...place }));
    },

    drop(task: Task, drag: Drag | null) {
      const wasHeld = isHeld.current;
      isHeld.current = false;
      setHeld(null);
      if (wasHeld && drag)
        locate(drag, ({ over }) => over && over !== task.status && move(task, over));
    },
  };
}
