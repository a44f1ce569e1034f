import { useEffect, useEffectEvent } from 'react';

import type { BackHandler } from './browser-back';

const handlers = { layer: new Set<BackHandler>(), screen: new Set<BackHandler>() };
const topHandler = () => [...handlers.screen, ...handlers.layer].at(-1);

const positionIn = (state: unknown) => (state as { position?: number } | null)?.position;

/**
 * The router takes the browser's Back without asking anybody, and a page cannot cancel it. So the
 * entries of the history are numbered, and a move that must wait is hidden and walked back.
 * Call it before the router starts: a window's listeners run in the order that they were added.
 */
export function hearBrowserBackFirst(): void {
  const go = history.go.bind(history);
  const push = history.pushState.bind(history);
  const replace = history.replaceState.bind(history);
  let position = positionIn(history.state) ?? 0;
  let isOwnMove = false;
  let heldSteps = 0;

  history.pushState = (state, ...rest) => push({ ...state, position: ++position }, ...rest);
  history.replaceState = (state, ...rest) => replace({ ...state, position }, ...rest);
  history.go = (steps) => {
    isOwnMove = true;
    go(steps);
  };

  window.addEventListener('popstate', (event) => {
    // An entry without a number is a new one, made by typing a #fragment.
    const steps = (positionIn(event.state) ?? position + 1) - position;
    if (steps === 0) {
      event.stopImmediatePropagation();
      topHandler()?.(() => history.go(heldSteps));
    } else if (topHandler() && !isOwnMove) {
      event.stopImmediatePropagation();
      heldSteps = steps;
      go(-steps);
    } else {
      position += steps;
      isOwnMove = false;
    }
  });
}

/** Takes the browser's Back and Forward. The newest layer comes first, and the screen last. */
export function useBrowserBack(level: 'layer' | 'screen', handler: BackHandler | null): void {
  const enabled = handler !== null;
  const handle = useEffectEvent<BackHandler>((proceed) => handler?.(proceed));

  useEffect(() => {
    if (!enabled) return;
    const own: BackHandler = (proceed) => handle(proceed);
    handlers[level].add(own);
    return () => void handlers[level].delete(own);
  }, [enabled, level]);
}
