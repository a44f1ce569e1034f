import type { Instant } from '@allone/domain/calendar';

export type TestClock = ReturnType<typeof createTestClock>;

/** Stands still until a test moves it. */
export function createTestClock(start: string) {
  let now: Instant = Date.parse(start);
  return {
    now: () => now,
    set: (time: string | Instant) =>
      void (now = typeof time === 'string' ? Date.parse(time) : time),
    advance: (milliseconds: number) => void (now += milliseconds),
  };
}
