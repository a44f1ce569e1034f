import type { RecordSummary } from '@allone/domain/attendance';
import type { Instant } from '@allone/domain/calendar';

import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';

type Moment = Instant | string;

/** Stretches of time in words, on the company's clocks. */
export function useSpan() {
  const { span, time, timeWithSeconds } = useCompanyTime();

  return {
    span,
    /** `Day 08:00–17:00`. */
    shiftLabel: (shift: { name: string; startsAt: Moment; endsAt: Moment }) =>
      `${shift.name} ${span(shift.startsAt, shift.endsAt)}`,

    /** One second can decide, so a late or early end shows its seconds. */
    recordSpan({ checkInAt, checkOutAt, late, early, flags }: RecordSummary) {
      const from = (late ? timeWithSeconds : time)(checkInAt);
      const unended = flags.includes('missing_check_out') ? '?' : t('attendance.now');
      const to = checkOutAt ? (early ? timeWithSeconds : time)(checkOutAt) : unended;
      return t('attendance.span', { from, to });
    },
  };
}
