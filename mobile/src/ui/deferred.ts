import { useDeferredValue, type ReactNode } from 'react';

/** Leaves its children out of the frame that answers a tap, and mounts them straight after it. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}

/** Goes on showing its last children in the frame that answers a tap, and the new ones after it. */
export function Lagging({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}
