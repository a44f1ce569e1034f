import { dateIn, type CalendarDate, type DateRange } from '@allone/domain/calendar';
import { OPEN_END } from '@allone/domain/shifts';
import { compact } from 'es-toolkit';
import type { StaffChange } from '#modules/staff/index';
import type { Change } from '#platform/features/index';
import { locksIn } from '../timesheet/locks';
import { followSchedule } from './follow-schedule';

const OPEN_START: CalendarDate = '0000-01-01';

/** A new start date or last day may change locked days, and an exemption today's extra time. */
export async function followStaff(change: Change, changes: StaffChange[]) {
  const today = dateIn(change.company.zone, change.now);
  const touched = changes.flatMap((one) =>
    datesTouchedBy(one, today).map((range) => ({ ...range, userId: one.after.id })),
  );
  if (touched.length === 0) return;

  const since = await firstDateToSettle(change, today);
  const relevant = touched.filter(({ from, to }) => from <= today && to >= since);
  if (relevant.length === 0) return;
  const [earliest = since] = relevant.map(({ from }) => from).sort();
  await followSchedule(change, {
    people: relevant.map(({ userId }) => userId),
    from: earliest > since ? earliest : since,
    to: relevant.reduce((last, { to }) => (to > last ? to : last), since),
  });
}

function datesTouchedBy({ before, after }: StaffChange, today: CalendarDate): DateRange[] {
  if (!before) return [];
  const between = (one: CalendarDate, other: CalendarDate) =>
    one !== other && (one < other ? { from: one, to: other } : { from: other, to: one });
  return compact([
    between(before.startDate ?? OPEN_START, after.startDate ?? OPEN_START),
    between(before.lastDay ?? OPEN_END, after.lastDay ?? OPEN_END),
    before.attendanceExempt !== after.attendanceExempt && { from: today, to: today },
  ]);
}

/** Before the company's first record and its first lock, nothing is stored that could be wrong. */
async function firstDateToSettle({ db }: Change, today: CalendarDate) {
  const [lock] = await locksIn(db, { from: OPEN_START, to: today });
  const record = await db
    .selectFrom('attendanceRecords')
    .select('date')
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  return compact([lock?.from, record?.date]).sort()[0] ?? today;
}
