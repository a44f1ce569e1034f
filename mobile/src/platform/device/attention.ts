import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { onForegroundChange } from './foreground';

/** Whether the app is what the person is looking at. */
export function useHasAttention(): boolean {
  return useSyncExternalStore(onForegroundChange, () => AppState.currentState !== 'background');
}
