import {
  flagsOf,
  minutesWorkedOn,
  withoutLeaveTypes,
  type AttendanceDay,
  type AttendanceRecord,
  type DayRecord,
  type NamedShift,
  type RecordSummary,
  type ShiftCopy,
} from '@allone/domain/attendance';
import { toIso, type Instant } from '@allone/domain/calendar';
import type { StoredDay, Timeline } from './read-days';
import type { FullRecord, StoredRecord } from './records';

export function presentShift({ name, startsAt, endsAt }: ShiftCopy): NamedShift {
  return { name, startsAt: toIso(startsAt), endsAt: toIso(endsAt) };
}

function presentSummary(entry: DayRecord<StoredRecord>, now: Instant): RecordSummary {
  const { record, shift, late, early } = entry;
  return {
    id: record.id,
    userId: record.userId,
    date: record.date,
    checkInAt: toIso(record.checkInAt),
    checkOutAt: toIso(record.checkOutAt),
    siteId: record.siteId,
    method: record.method,
    shift: shift && presentShift(shift),
    late,
    early,
    minutesWorked: minutesWorkedOn(record),
    flags: flagsOf(record, now),
  };
}

/** For the person themselves, since it has their coordinates. */
export function presentRecord(
  timeline: Pick<Timeline, 'dayOn'>,
  record: FullRecord,
  now: Instant,
): AttendanceRecord {
  const entryOn = (date: string) =>
    timeline.dayOn(date).records.find((entry) => entry.record.id === record.id);
  const entry = entryOn(record.date);
  if (!entry) throw new Error('The record is not in the timeline');
  // A double shift may end on the next date, and only there can it end early.
  const lastDate = entry.attended.at(-1)?.date ?? record.date;
  const early = lastDate === record.date ? entry.early : entryOn(lastDate)?.early === true;

  const { lat = null, lng = null, accuracyM = null } = record.checkIn ?? {};
  return { ...presentSummary(entry, now), early, siteName: record.siteName, lat, lng, accuracyM };
}

export function presentDay(day: StoredDay, now: Instant, seesLeaveType: boolean): AttendanceDay {
  return {
    date: day.date,
    standing: day.standing,
    holiday: day.holiday,
    leave: day.leave.map(({ type, part }) => ({ type: seesLeaveType ? type : null, part })),
    shifts: day.shifts.map(({ shift, ...verdict }) => ({
      ...presentShift(shift),
      breakStartsAt: toIso(shift.breakStartsAt),
      breakEndsAt: toIso(shift.breakEndsAt),
      ...verdict,
    })),
    records: day.records.map((entry) => presentSummary(entry, now)),
    figures: seesLeaveType ? day.figures : withoutLeaveTypes(day.figures),
  };
}
