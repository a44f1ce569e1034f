import type { AttendanceStatus } from '@allone/domain/attendance';

import { useClock } from '@/platform/time';

/** The status may have been saved hours ago, so the clock has the last word. */
export function useOpenRecord({ openRecord, closesAt, replaceableFrom }: AttendanceStatus) {
  const lapsed = useHasPassed(closesAt);
  const replaceable = useHasPassed(replaceableFrom);
  const record = lapsed ? null : openRecord;
  return { record, mayCheckIn: record === null || replaceable };
}

function useHasPassed(instant: string | null) {
  return useClock((now) => !!instant && now >= Date.parse(instant));
}
