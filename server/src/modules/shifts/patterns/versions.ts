import { addDays, dateIn, type CalendarDate } from '@allone/domain/calendar';
import { firstClashIn, OPEN_END, type ShiftPlan } from '@allone/domain/shifts';
import { notify } from '#modules/notifications/index';
import type { Db } from '#platform/database/index';
import { conflict } from '#platform/errors';
import type { Change } from '#platform/features/index';
import { announceSchedules } from '../schedule/changes';

const ALWAYS: CalendarDate = '0000-01-01';

export async function peopleOnPattern(db: Db, patternId: string, from: CalendarDate) {
  const rows = await db
    .selectFrom('patternAssignments')
    .select('userId')
    .distinct()
    .where('patternId', '=', patternId)
    .where('toDate', '>=', from)
    .execute();
  return rows.map(({ userId }) => userId);
}

/** New days apply from tomorrow, unless nobody has worked the pattern yet. */
export async function saveVersion(
  change: Change,
  pattern: { id: string; name: string },
  days: (ShiftPlan | null)[],
) {
  const clash = firstClashIn(days);
  if (clash !== null) {
    const message = `Day ${clash + 1} of ${pattern.name} starts before the night before it has ended`;
    throw conflict('shift_overlap', message, 'days');
  }

  const { db } = change;
  const tomorrow = addDays(dateIn(change.company.zone, change.now), 1);
  const worked = await db
    .selectFrom('patternAssignments')
    .select('userId')
    .where('patternId', '=', pattern.id)
    .where('fromDate', '<', tomorrow)
    .limit(1)
    .executeTakeFirst();
  const fromDate = worked ? tomorrow : ALWAYS;
  await db
    .deleteFrom('patternVersions')
    .where('patternId', '=', pattern.id)
    .where('fromDate', '>=', fromDate)
    .execute();
  await db
    .insertInto('patternVersions')
    .values({ patternId: pattern.id, fromDate, days: JSON.stringify(days) })
    .execute();

  await announcePattern(
    change,
    pattern.id,
    await peopleOnPattern(db, pattern.id, tomorrow),
    tomorrow,
  );
}

export async function announcePattern(
  change: Change,
  patternId: string,
  userIds: string[],
  from: CalendarDate,
) {
  await notify(change, userIds, { kind: 'shifts.patternChanged', subjectId: patternId });
  await announceSchedules(change, userIds, { from, to: OPEN_END });
  change.markStale('administer', '/shifts/patterns');
}
