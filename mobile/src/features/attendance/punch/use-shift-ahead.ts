import { PAST_GRACE, shiftForCheckIn, type AttendanceStatus } from '@allone/domain/attendance';
import { SECOND } from '@allone/domain/calendar';

import { useCompanyTime, useNow } from '@/platform/time';

/** The shift that a check-in made now would count for, by the server's own rule. */
export function useShiftAhead(status: AttendanceStatus) {
  const now = useNow(SECOND);
  const { today, dateOf } = useCompanyTime();
  const shifts = status.shifts.map((shift) => ({
    ...shift,
    startsAt: Date.parse(shift.startsAt),
    endsAt: Date.parse(shift.endsAt),
  }));
  const shift = shiftForCheckIn(shifts, now);
  return {
    shift,
    late: !!shift && !shift.attended && now - shift.startsAt >= PAST_GRACE,
    /** One that the record will run into, if it stays open until then. */
    later: shifts.find(({ startsAt }) => startsAt > now && dateOf(startsAt) === today),
  };
}

export type ShiftAhead = ReturnType<typeof useShiftAhead>;
