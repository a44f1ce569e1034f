import { dateIn, daysBetween, endOfDay, HOUR, MINUTE, type Instant, type Zone } from '../calendar';
import { overlaps, type Interval, type ScheduleDay } from '../shifts';
import { reachOf, type ShiftCopy, type WorkRecord } from './record';

/** A check-in this long before a shift belongs to it. */
export const CHECK_IN_LEAD = 2 * HOUR;

/** This close to the next shift, somebody who has attended the current one is there for the next. */
const HANDOVER = 30 * MINUTE;

/** Shifts no further apart than this are a double shift, which one record can attend. */
const DOUBLE_SHIFT_GAP = 2 * HOUR;

/** One person's schedule and records, over the dates in question and those on either side. */
export interface WorkFacts<Record extends WorkRecord = WorkRecord> {
  schedule: ScheduleDay[];
  /** In order of check-in. */
  records: Record[];
}

export type KnownShift = ShiftCopy & { attended: boolean };

const byStart = (first: Interval, second: Interval) => first.startsAt - second.startsAt;

/** The shifts that a record has attended so far. */
export function shiftsAttendedBy(record: WorkRecord, schedule: ScheduleDay[], now: Instant) {
  const reach = reachOf(record, now);
  const shifts: ShiftCopy[] = [];
  for (const copy of record.shifts) shifts.push(...followingLeave(copy, schedule));
  return shifts.filter(
    ({ startsAt }, index) =>
      reach > startsAt || (index === 0 && record.checkInAt >= startsAt - CHECK_IN_LEAD),
  );
}

/** Leave may be approved or withdrawn after the check-in. Nothing else overrules a copy. */
function followingLeave(copy: ShiftCopy, schedule: ScheduleDay[]): ShiftCopy[] {
  const day = schedule.find(({ date }) => date === copy.date);
  if (!day || (day.leave.length === 0 && !copy.besideLeave)) return [copy];
  const current = expectedOn(day).filter((shift) => overlaps(shift, copy));
  return current.length > 0 || day.leave.length > 0 ? current : [copy];
}

function expectedOn({ shifts, leave }: ScheduleDay): ShiftCopy[] {
  return leave.length > 0 ? shifts.map((shift) => ({ ...shift, besideLeave: true })) : shifts;
}

/** Attended shifts as their records keep them, and the others as they are scheduled now. */
export function mergeShifts(attended: ShiftCopy[], scheduled: ShiftCopy[]): KnownShift[] {
  const known: KnownShift[] = [];
  const add = (shift: ShiftCopy, isAttended: boolean) => {
    if (known.some((other) => overlaps(other, shift))) return;
    const { date, name, siteId, startsAt, endsAt, breakStartsAt, breakEndsAt, besideLeave } = shift;
    const copy: KnownShift = {
      date,
      name,
      siteId,
      startsAt,
      endsAt,
      breakStartsAt,
      breakEndsAt,
      attended: isAttended,
    };
    if (besideLeave) copy.besideLeave = true;
    known.push(copy);
  };
  for (const shift of attended) add(shift, true);
  for (const shift of scheduled) add(shift, false);
  return known.length > 1 ? known.sort(byStart) : known;
}

export function knownShifts({ schedule, records }: WorkFacts, now: Instant): KnownShift[] {
  return mergeShifts(
    records.flatMap((record) => shiftsAttendedBy(record, schedule, now)),
    schedule.flatMap(expectedOn),
  );
}

/** The shift that a check-in belongs to. With none, it is "Unscheduled". */
export function shiftForCheckIn<Shift extends Interval & { attended: boolean }>(
  shifts: Shift[],
  at: Instant,
): Shift | undefined {
  const [current, next] = shifts.filter(
    ({ startsAt, endsAt }) => startsAt - CHECK_IN_LEAD <= at && at < endsAt,
  );
  return current?.attended && next && next.startsAt - at <= HANDOVER ? next : current;
}

export type RecordPlan = Pick<WorkRecord, 'date' | 'shifts' | 'closesAt'>;

/** The date, the shifts and the closing time of a record that starts at this instant. */
export function planRecord(zone: Zone, shifts: KnownShift[], checkInAt: Instant): RecordPlan {
  const today = dateIn(zone, checkInAt);
  const first =
    shiftForCheckIn(shifts, checkInAt) ??
    shifts.find(({ date, startsAt }) => date === today && startsAt > checkInAt);
  if (!first) return { date: today, shifts: [], closesAt: endOfDay(zone, today) };

  const run = [first];
  let end = first.endsAt;
  for (const shift of shifts) {
    if (shift.startsAt < end) continue;
    // A day is worked out from the records of the dates on either side, and no further.
    if (shift.startsAt - end > DOUBLE_SHIFT_GAP || daysBetween(first.date, shift.date) > 1) break;
    run.push(shift);
    end = shift.endsAt;
  }
  return {
    date: first.date,
    shifts: run.map(({ attended, ...copy }) => copy),
    closesAt: endOfDay(zone, dateIn(zone, end)),
  };
}

/**
 * The plan of a record whose times or schedule have changed. The shifts that it has attended stay
 * as it copied them, and only earlier records make a shift "already attended".
 */
export function replanRecord(zone: Zone, facts: WorkFacts, record: WorkRecord, now: Instant) {
  const { schedule, records } = facts;
  const earlier = records.filter(
    ({ id, checkInAt }) => id !== record.id && checkInAt <= record.checkInAt,
  );
  const shifts = mergeShifts(
    earlier.flatMap((other) => shiftsAttendedBy(other, schedule, now)),
    knownShifts(facts, now),
  );
  return planRecord(zone, shifts, record.checkInAt);
}

/** From when a check-in takes the place of an open record, whose check-out was then forgotten. */
export function replaceableFrom(record: WorkRecord, shifts: Interval[]): Instant | null {
  const ownEnd = record.shifts.at(-1)?.endsAt ?? record.checkInAt;
  const other = shifts.find(({ startsAt }) => startsAt - CHECK_IN_LEAD > ownEnd);
  return other ? other.startsAt - CHECK_IN_LEAD : null;
}
