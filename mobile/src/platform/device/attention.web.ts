import { useSyncExternalStore } from 'react';

const EVENTS = ['focus', 'blur', 'visibilitychange'];

function subscribe(listener: () => void) {
  for (const name of EVENTS) window.addEventListener(name, listener);
  return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
}

/** A window behind others still counts as visible, so it must have the focus too. */
export function useHasAttention(): boolean {
  return useSyncExternalStore(subscribe, () => !document.hidden && document.hasFocus());
}
