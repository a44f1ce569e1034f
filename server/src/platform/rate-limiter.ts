import { MINUTE } from '@allone/domain/calendar';
import type { Clock } from './clock';
import { tooManyRequests } from './errors';

export const CALLS_PER_MINUTE = 1200;

export type RateLimiter = ReturnType<typeof createRateLimiter>;

/** Keeps one caller from hogging this process. Counts start again each minute. */
export function createRateLimiter(clock: Clock, scale: number) {
  const counts = new Map<string, number>();
  let countedMinute = 0;

  return {
    count(key: string, perMinute: number) {
      const minute = Math.floor(clock.now() / MINUTE);
      if (minute !== countedMinute) counts.clear();
      countedMinute = minute;

      const count = (counts.get(key) ?? 0) + 1;
      counts.set(key, count);
      if (count > perMinute * scale) throw tooManyRequests();
    },
  };
}
