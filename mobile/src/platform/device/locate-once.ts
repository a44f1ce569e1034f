import { MAX_ACCURACY_M } from '@allone/domain/attendance';
import { SECOND } from '@allone/domain/calendar';
import { noop } from 'es-toolkit';

import { watchPosition, type Fix, type PositionProblem } from './position';

const TIMEOUT = 15 * SECOND;

/** The first precise fix, else the last one seen in time, else why there was none. */
export async function locateOnce(): Promise<Fix | PositionProblem> {
  let stop: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest: Fix | undefined;

  const outcome = await new Promise<Fix | PositionProblem>((resolve) => {
    stop = watchPosition({
      onSearch: () => (timer = setTimeout(() => resolve(latest ?? 'timeout'), TIMEOUT)),
      onFix: (fix) => {
        latest = fix;
        if ((fix.accuracyM ?? Infinity) <= MAX_ACCURACY_M) resolve(fix);
      },
      onProblem: resolve,
    });
  });
  clearTimeout(timer);
  stop?.();
  return outcome;
}

/** Asks for the permission if need be, without waiting for a fix. Null means that all is well. */
export async function allowLocation(): Promise<PositionProblem | null> {
  let stop: (() => void) | undefined;
  const problem = await new Promise<PositionProblem | null>((resolve) => {
    stop = watchPosition({ onSearch: () => resolve(null), onFix: noop, onProblem: resolve });
  });
  stop?.();
  return problem;
}
