import type { DayStory, RecordSummary } from '@allone/domain/attendance';
import { correctionFields } from '@allone/domain/attendance/contract';
import { instantAt, toIso } from '@allone/domain/calendar';
import { date, timeOfDay } from '@allone/domain/wire';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { checkWith } from '@/platform/check-with';
import { serverNow, useCompanyTime } from '@/platform/time';
import { t } from '@/text';

import type { MissedPunch } from '../punch/missed-punch';

export interface CorrectionSubject {
  story: DayStory;
  /** Left out, a record is missing. */
  record?: RecordSummary;
  /** A punch that failed for lack of signal. */
  attempt?: Pick<MissedPunch, 'direction' | 'at'>;
}

// The times have the names of the request's instants, so the server's refusals appear beside them.
const fields = correctionFields.pick({ reason: true }).extend({
  inDate: date,
  checkInAt: timeOfDay,
  outDate: date,
  checkOutAt: timeOfDay.nullable(),
});

/** The instants that the form opens with: the attempt's, the record's, or a missed shift's. */
function suggestedTimes({ story, record, attempt }: CorrectionSubject) {
  const tried = attempt && toIso(attempt.at);
  const shift = record?.shift ?? story.shifts.find(({ outcome }) => outcome !== 'attended');
  const hasEnded = shift && !record && !attempt && Date.parse(shift.endsAt) <= serverNow();
  return {
    start: (attempt?.direction === 'in' ? tried : record?.checkInAt) ?? shift?.startsAt,
    end:
      (attempt?.direction === 'out' ? tried : record?.checkOutAt) ??
      (hasEnded ? shift.endsAt : null),
    shiftEnd: shift?.endsAt,
  };
}

export function useCorrectionForm(subject: CorrectionSubject) {
  const { story, record, attempt } = subject;
  const { zone, dateOf, time } = useCompanyTime();
  const { start, end, shiftEnd } = suggestedTimes(subject);
  const dateOr = (moment: string | null | undefined) => (moment ? dateOf(moment) : story.date);

  const form = useForm({
    resolver: checkWith(fields),
    defaultValues: {
      inDate: dateOr(start),
      checkInAt: start ? time(start) : '',
      outDate: dateOr(end ?? shiftEnd),
      checkOutAt: end ? time(end) : null,
      reason: attempt ? t(`attendance.${attempt.direction}.noSignal`) : '',
    },
  });

  /** A time that was left as it stood keeps its seconds. */
  function instantOf(day: string, clock: string | null, suggested: string | null | undefined) {
    if (clock === null) return undefined;
    if (suggested && dateOf(suggested) === day && time(suggested) === clock) return suggested;
    return toIso(instantAt(zone, day, clock));
  }

  function bodyOf(values: z.infer<typeof fields>) {
    const checkInAt = instantOf(values.inDate, values.checkInAt, start);
    const checkOutAt = instantOf(values.outDate, values.checkOutAt, end);
    return {
      userId: story.person.id,
      recordId: record?.id,
      checkInAt: checkInAt === record?.checkInAt ? undefined : checkInAt,
      checkOutAt: checkOutAt === record?.checkOutAt ? undefined : checkOutAt,
      reason: values.reason,
      unverified: attempt !== undefined,
    };
  }

  return { form, bodyOf };
}
