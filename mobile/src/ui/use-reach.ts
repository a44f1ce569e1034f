import { useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

/** How far the reach lies beyond the window, so that a swipe or Tab finds something there. */
const AHEAD = 80;

/**
 * For a sideways scroller whose columns fill only as they come near: how far along it the window
 * has been. Scrolling back leaves it as it is, so filled columns stay filled.
 */
export function useReach() {
  const { width } = useWindowDimensions();
  const [furthest, setFurthest] = useState(0);

  return {
    reach: furthest + width + AHEAD,
    extendReach({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      // In whole steps, or every scroll event would render.
      const offset = Math.ceil(nativeEvent.contentOffset.x / AHEAD) * AHEAD;
      setFurthest((before) => Math.max(before, offset));
    },
  };
}
