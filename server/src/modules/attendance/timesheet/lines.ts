import { isBlank, noFigures, type Figures } from '@allone/domain/attendance';
import { datesIn, type CalendarDate, type DateRange, type Instant } from '@allone/domain/calendar';
import { groupBy, pickBy } from 'es-toolkit';
import { prepare } from '#platform/database/index';
import type { StoredLine } from '#platform/database/tables/attendance';
import type { Scope } from '#platform/features/index';
import { daysOf, type StoredDay } from '../days/read-days';
import type { PersonRow } from '../history/visible-people';
import { lockOn, type Lock } from './locks';

/** A day with anything to count, or an adjustment of a locked one. */
export interface Line extends Omit<StoredLine, 'figures'> {
  figures: Figures;
}

export interface PersonSheet {
  person: PersonRow;
  lines: Line[];
}

const adjustmentsOf = prepare((db, asked: DateRange & { userIds: string[] }) =>
  db
    .selectFrom('timesheetAdjustments')
    .select(['userId', 'bookedOn as date', 'date as adjusts', 'figures'])
    .where('userId', 'in', asked.userIds)
    .where((row) => row.between('bookedOn', asked.from, asked.to)),
);

const storedFor = prepare((db, asked: { periodIds: string[]; userIds: string[] }) =>
  db
    .selectFrom('timesheetLines')
    .select(['periodId', 'userId', 'departmentId', 'department', 'lines'])
    .where('periodId', 'in', asked.periodIds)
    .where('userId', 'in', asked.userIds),
);

function lineOf({ date, figures, records }: StoredDay): Line {
  const firstInAt: Instant | undefined = records[0]?.record.checkInAt;
  return { date, figures, firstInAt, lastOutAt: records.at(-1)?.record.checkOutAt ?? undefined };
}

/** As things stand now, whatever a lock has stored. */
export async function liveLines(scope: Scope, userIds: string[], range: DateRange) {
  const days = await daysOf(scope, userIds, range);
  const adjustments = groupBy(
    await adjustmentsOf(scope.db, { ...range, userIds }),
    (row) => row.userId,
  );
  return (userId: string): Line[] => [
    ...(days.get(userId) ?? []).filter(({ figures }) => !isBlank(figures)).map(lineOf),
    ...(adjustments[userId] ?? []).map(({ userId, ...line }) => line),
  ];
}

/** By date, with a day before its adjustments. */
function inOrder(first: Line, second: Line) {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return (first.adjusts ?? '') < (second.adjusts ?? '') ? -1 : 1;
}

export function toStored(line: Line): StoredLine {
  return { ...line, figures: pickBy(line.figures, (value) => value !== 0) };
}

/** People's timesheets: what was stored for the dates in these locks, and live for the others. */
export async function sheetsOf(scope: Scope, people: PersonRow[], range: DateRange, locks: Lock[]) {
  const userIds = people.map(({ id }) => id);
  const periodIds = locks.map(({ id }) => id);
  const rows = locks.length > 0 ? await storedFor(scope.db, { periodIds, userIds }) : [];
  const stored = groupBy(rows, (row) => row.userId);
  const isAllStored = datesIn(range).every((date) => lockOn(locks, date)?.isStored);
  const live = isAllStored ? () => [] : await liveLines(scope, userIds, range);

  return people.map((person): PersonSheet => {
    const own = stored[person.id] ?? [];
    const isFromStore = (date: CalendarDate) => {
      const lock = lockOn(locks, date);
      return lock && (lock.isStored || own.some(({ periodId }) => periodId === lock.id));
    };
    const lines = [
      ...live(person.id).filter(({ date }) => !isFromStore(date)),
      ...own
        .flatMap((row) => row.lines)
        .filter(({ date }) => range.from <= date && date <= range.to)
        .map((line) => ({ ...line, figures: { ...noFigures(), ...line.figures } })),
    ];
    // A locked period keeps somebody in the department that they were in at the time.
    const { departmentId, department } = (isAllStored && own[0]) || person;
    return {
      person: { ...person, departmentId, department },
      lines: lines.sort(inOrder),
    };
  });
}
