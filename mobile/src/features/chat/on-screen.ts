import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useHasAttention } from '@/platform/device/attention';

export const THE_LIST = 'list';

/** The conversation that is being looked at, or `THE_LIST`. */
export const onScreen = new Set<string>();

/** Whether this screen is on top in an app that is in view. While it is, it raises no alerts. */
export function useOnScreen(id: string): boolean {
  const hasAttention = useHasAttention();
  const isSeen = useIsFocused() && hasAttention;

  useEffect(() => {
    if (!isSeen) return;
    onScreen.add(id);
    return () => void onScreen.delete(id);
  }, [id, isSeen]);
  return isSeen;
}
