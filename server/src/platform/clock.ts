import type { Instant } from '@allone/domain/calendar';

/** The one source of the time, so that tests can set it. */
export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => Date.now() };
