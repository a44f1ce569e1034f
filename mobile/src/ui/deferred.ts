import { useDeferredValue, useEffect, type ReactNode } from 'react';

let isFirstScreen = true;

/**
 * False in the frame that answers a tap, and true from the next. The app's first screen answers no
 * tap and is due at once, or each reply to the starting app would put its content off again.
 */
export function useIsDue() {
  useEffect(() => {
    isFirstScreen = false;
  }, []);
  return useDeferredValue(true, isFirstScreen);
}

/** Leaves its children out of the frame that answers a tap, and mounts them straight after it. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useIsDue() ? children : null;
}

/** Goes on showing its last children in the frame that answers a tap, and the new ones after it. */
export function Lagging({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}
