import { useEffect, useRef, useState } from 'react';
import { PanResponder, type PanResponderGestureState } from 'react-native';

import { isMouse } from './drag-surface';

const MOUSE_SLACK = 6;

export type Drag = Pick<PanResponderGestureState, 'dx' | 'dy' | 'moveX' | 'moveY'>;

interface DragHandlers {
  onMove: (drag: Drag) => void;
  /** Null if the system took the gesture away. */
  onEnd: (drag: Drag | null) => void;
}

/**
 * Props for something that can be dragged. A finger takes it by the `handle`, so that the rest
 * still scrolls, and a mouse anywhere on the `body`. Offer a menu as the other way.
 */
export function useDrag(handlers: DragHandlers) {
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });

  // oxlint-disable-next-line react/refs -- The ref is read in the gestures' callbacks only.
  const [props] = useState(() => {
    const shared: Parameters<typeof PanResponder.create>[0] = {
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, drag) => latest.current.onMove({ ...drag }),
      onPanResponderRelease: (_, drag) => latest.current.onEnd({ ...drag }),
      onPanResponderTerminate: () => latest.current.onEnd(null),
    };
    const handle = PanResponder.create({ ...shared, onStartShouldSetPanResponder: () => true });
    const body = PanResponder.create({
      ...shared,
      onMoveShouldSetPanResponder: (event, { dx, dy }) =>
        isMouse(event) && Math.hypot(dx, dy) > MOUSE_SLACK,
    });
    return { handle: handle.panHandlers, body: body.panHandlers };
  });
  return props;
}
