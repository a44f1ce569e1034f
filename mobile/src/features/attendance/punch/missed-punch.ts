import type { AttendanceStatus } from '@allone/domain/attendance';
import { DAY, HOUR, MINUTE, type CalendarDate, type Instant } from '@allone/domain/calendar';

import { createAccountStore } from '@/platform/session';
import { useNow } from '@/platform/time';

/** An attempt that got no answer. It is never sent again, but its time can fill in a correction. */
export interface MissedPunch {
  direction: 'in' | 'out';
  at: Instant;
  date: CalendarDate;
  /** The record that a check-out was for. */
  recordId?: string;
}

const KEPT_FOR = 3 * DAY;
/** Attempts this close together are retries, and the first one is the time of arrival. */
const RETRIES_WITHIN = 2 * HOUR;
/** A check-in this close to the attempt leaves nothing worth correcting. */
const CLOSE_ENOUGH = MINUTE;

const useStore = createAccountStore<{ missed: MissedPunch | null }>('missed-punch', {
  missed: null,
});

export function rememberMissed(attempt: MissedPunch) {
  const { missed } = useStore.getState();
  const isRetry =
    missed?.direction === attempt.direction && attempt.at - missed.at < RETRIES_WITHIN;
  if (!isRetry) useStore.setState({ missed: attempt });
}

export function forgetMissed() {
  useStore.setState({ missed: null });
}

/** Forgets the attempt once the server shows that it arrived after all, or was made good. */
export function reconcileMissed(records: AttendanceStatus['records']) {
  const { missed } = useStore.getState();
  const madeGood = records.some(({ id, checkInAt, checkOutAt }) =>
    missed?.direction === 'in'
      ? Math.abs(Date.parse(checkInAt) - missed.at) <= CLOSE_ENOUGH
      : id === missed?.recordId && checkOutAt !== null,
  );
  if (madeGood) forgetMissed();
}

export function useMissedPunch(): MissedPunch | null {
  const missed = useStore((state) => state.missed);
  const now = useNow();
  return missed && now - missed.at < KEPT_FOR ? missed : null;
}
