import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { BackGuard } from './browser-back';

const interceptors = new Set<(event: PopStateEvent) => void>();

/** Call it before the router starts: a window's listeners run in the order that they were added. */
export function hearBrowserBackFirst(): void {
  window.addEventListener('popstate', (event) => [...interceptors].at(-1)?.(event));
}

/** The router takes the browser's Back without asking a screen, so this holds it back and asks. */
export function useBrowserBackGuard(enabled: boolean, guard: BackGuard): void {
  const focused = useIsFocused();
  const pathname = usePathname();
  const isAllowed = useEffectEvent(guard.isAllowed);
  const ask = useEffectEvent(guard.ask);

  useEffect(() => {
    if (!enabled || !focused) return;
    const currentEntry = () => ({ state: history.state as unknown, url: location.href });
    let own = currentEntry();

    const intercept = (event: PopStateEvent) => {
      if (location.pathname === pathname) own = currentEntry();
      if (location.pathname === pathname || isAllowed()) return;
      event.stopImmediatePropagation();
      history.pushState(own.state, '', own.url);
      void ask().then((leave) => leave && history.back());
    };
    interceptors.add(intercept);
    return () => void interceptors.delete(intercept);
  }, [enabled, focused, pathname]);
}
