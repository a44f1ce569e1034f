import { MINUTE, SECOND, type Instant } from '@allone/domain/calendar';
import { useSyncExternalStore } from 'react';

import { createListeners } from '../listeners';
import { useSession } from '../session/store';

/** The server's time, whatever the device's clock says. */
export function serverNow(): Instant {
  return Date.now() + useSession.getState().clockSkew;
}

const readers = createListeners<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(reader: () => void) {
  const remove = readers.add(reader);
  timer ??= setInterval(() => readers.all().forEach((read) => read()), SECOND);
  return () => {
    remove();
    if (readers.all().length > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

/** Something worked out from the time. The component renders again only when it changes. */
export function useClock<Value extends string | number | boolean>(read: (now: Instant) => Value) {
  return useSyncExternalStore(subscribe, () => read(serverNow()));
}

/** The server's time, moving in whole steps. */
export function useNow(step = MINUTE): Instant {
  return useClock((now) => now - (now % step));
}
