import { SECOND } from '@allone/domain/calendar';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { onForegroundChange } from './foreground';
import { watchPosition, type Fix, type PositionProblem } from './position';

const SEARCH_TIMEOUT = 15 * SECOND;
// With the search that follows, no fix is ever used after it is a minute old.
const RENEW_AFTER = 45 * SECOND;

export type Position =
  { status: 'found'; fix: Fix } | { status: 'asking' | 'searching' | PositionProblem; fix: null };

const asking: Position = { status: 'asking', fix: null };

/** Follows the device's position while the screen is in view. Nobody is tracked at other times. */
export function usePosition(): Position & { retry: () => void } {
  const [position, setPosition] = useState<Position>(asking);
  const [attempt, setAttempt] = useState(0);
  const focused = useIsFocused();

  function retry() {
    setPosition(asking);
    setAttempt((count) => count + 1);
  }

  // The person may be back from Settings, or somewhere else altogether.
  useEffect(() => onForegroundChange((active) => active && retry()), []);

  // A screen stays mounted below the next one, and its fix would be old on return.
  useEffect(() => () => setPosition(asking), [focused]);

  useEffect(() => {
    if (!focused) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const after = (delay: number, action: () => void) => {
      clearTimeout(timer);
      timer = setTimeout(action, delay);
    };

    const stop = watchPosition({
      onSearch: () => {
        setPosition((last) => (last.fix ? last : { status: 'searching', fix: null }));
        after(SEARCH_TIMEOUT, () => setPosition({ status: 'timeout', fix: null }));
      },
      onFix: (fix) => {
        setPosition({ status: 'found', fix });
        // A device that lies still reports nothing, until it is asked anew.
        after(RENEW_AFTER, () => setAttempt((count) => count + 1));
      },
      onProblem: (status) => {
        clearTimeout(timer);
        setPosition({ status, fix: null });
      },
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [attempt, focused]);

  return { ...position, retry };
}
