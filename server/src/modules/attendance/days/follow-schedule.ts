import {
  isOpenAt,
  reachOf,
  replanRecord,
  shiftsAttendedBy,
  type WorkRecord,
} from '@allone/domain/attendance';
import { addDays, dateIn, type DateRange, type Instant } from '@allone/domain/calendar';
import { overlaps, withNeighbours } from '@allone/domain/shifts';
import { chunk, isEqual } from 'es-toolkit';
import type { ScheduleChange } from '#modules/shifts/index';
import { lockRows } from '#platform/database/index';
import type { Change } from '#platform/features/index';
import { lockOn, locksIn } from '../timesheet/locks';
import { timelinesOf, type Timeline } from './read-days';
import { updateRecord } from './records';
import { PEOPLE_PER_READ, settle } from './settle';

/** A schedule that changes after the fact may add shifts to a record, and takes no attended one. */
export async function followSchedule(change: Change, { people, from, to }: ScheduleChange) {
  // A check-in late today can be for a shift of tomorrow, but for none after that.
  const tomorrow = addDays(dateIn(change.company.zone, change.now), 1);
  if (from > tomorrow) return;
  const range = withNeighbours({ from, to: to < tomorrow ? to : tomorrow });
  const locks = await locksIn(change.db, range);
  // In a locked period an absence may change too, which needs no record.
  const userIds = await peopleToSettle(change, people, locks.length > 0 ? null : range);

  for (const some of chunk(userIds, PEOPLE_PER_READ)) {
    await lockRows(change.db, 'users', some);
    const timelines = await timelinesOf(change, some, range);
    for (const timeline of timelines) {
      for (const record of timeline.records) {
        if (record.date < range.from || record.date > range.to || lockOn(locks, record.date))
          continue;
        if (!mayTakeShift(timeline, record, change.now)) continue;
        const replanned = { ...record, ...planFor(change, timeline, record) };
        if (isEqual(replanned, record) || losesShift(timeline, record, replanned, change.now))
          continue;
        await updateRecord(change, replanned);
        timeline.put(replanned);
      }
    }
    await settle(change, timelines, range);
  }
}

async function peopleToSettle(
  { db }: Change,
  people: ScheduleChange['people'],
  withRecordsIn: DateRange | null,
) {
  let query = db.selectFrom('users').select('id').orderBy('id');
  if (people !== 'everyone') query = query.where('id', 'in', people);
  if (withRecordsIn) {
    const { from, to } = withRecordsIn;
    query = query.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('attendanceRecords as records')
          .select('records.id')
          .whereRef('records.userId', '=', 'users.id')
          .where((row) => row.between('records.date', from, to)),
      ),
    );
  }
  return (await query.execute()).map(({ id }) => id);
}

function mayTakeShift({ schedule }: Timeline, record: WorkRecord, now: Instant) {
  if (isOpenAt(record, now)) return true;
  const attended = shiftsAttendedBy(record, schedule, now);
  // With no check-out, nothing says that the person stayed on for another shift.
  if (attended.length > 0 && record.checkOutAt === null) return false;
  const worked = { startsAt: record.checkInAt, endsAt: reachOf(record, now) };
  return schedule
    .flatMap(({ shifts }) => shifts)
    .some((shift) => overlaps(shift, worked) && !attended.some((own) => overlaps(own, shift)));
}

function losesShift({ schedule }: Timeline, before: WorkRecord, after: WorkRecord, now: Instant) {
  return shiftsAttendedBy(before, schedule, now).some(
    (attended) => !after.shifts.some((shift) => overlaps(shift, attended)),
  );
}

function planFor({ company, now }: Change, timeline: Timeline, record: WorkRecord) {
  const plan = replanRecord(company.zone, timeline, record, now);
  // Once a record has closed with no check-out, only a correction gives it one.
  return isOpenAt(record, now) ? plan : { ...plan, closesAt: record.closesAt, isOpen: false };
}
