import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { browserTextScale } from './theme/browser-text-scale';
import { BAR_TEXT_SCALE } from './theme/metrics';

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The system's text size: 2 at 200%. Every row asks, so resizing the window renders nothing. */
export function useTextScale(): number {
  return useSyncExternalStore(
    subscribe,
    () => Dimensions.get('window').fontScale * browserTextScale,
  );
}

/** True once text is too large for two pieces of it to share a line on a phone. */
export function useLargeText(): boolean {
  return useTextScale() > BAR_TEXT_SCALE;
}
