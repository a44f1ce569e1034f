import { addDays, dateIn } from '@allone/domain/calendar';
import { groupBy } from 'es-toolkit';
import type { StaffChange } from '#modules/staff/index';
import type { Change } from '#platform/features/index';
import { endAssignments, startAssignments } from './assignments';
import { departmentRulesFrom, patternsInUse } from './pattern-queries';
import { announcePattern } from './versions';

/**
 * Whoever joins a department gets its pattern and loses their old department's. It starts tomorrow,
 * or today for a newcomer who starts today, so that nobody's past changes.
 */
export async function followDepartments(change: Change, changes: StaffChange[]) {
  const joined = changes.filter(
    ({ before, after }) =>
      after.status === 'active' &&
      (before?.status !== 'active' || before.departmentId !== after.departmentId),
  );
  if (joined.length === 0) return;

  const { db, company, now } = change;
  const today = dateIn(company.zone, now);
  const rules = await departmentRulesFrom(db, today);
  if (rules.length === 0) return;
  const rulesOf = (id?: string) => rules.filter(({ departmentId }) => departmentId === id);
  const patterns = await patternsInUse(db);

  const startsToday = ({ before, after }: StaffChange) => !before && after.startDate === today;
  const alike = groupBy(joined, (one) =>
    [one.before?.departmentId, one.after.departmentId, startsToday(one)].join(),
  );
  for (const group of Object.values(alike)) {
    const first = group[0]!;
    const userIds = group.map(({ after }) => after.id);
    const earliest = startsToday(first) ? today : addDays(today, 1);

    const given = rulesOf(first.after.departmentId);
    for (const { patternId } of rulesOf(first.before?.departmentId)) {
      if (!patternId || given[0]?.patternId === patternId) continue;
      const ended = await endAssignments(db, userIds, earliest, patternId);
      await announcePattern(change, patternId, ended, earliest);
    }

    for (const [index, { fromDate, patternId, crew }] of given.entries()) {
      const from = fromDate > earliest ? fromDate : earliest;
      const pattern = patterns.find(({ id }) => id === patternId);
      if (pattern) {
        await startAssignments(db, { userIds, from }, { ...pattern, crew });
        await announcePattern(change, pattern.id, userIds, from);
      } else if (given[index - 1]?.patternId) {
        await endAssignments(db, userIds, from);
      }
    }
  }
}
