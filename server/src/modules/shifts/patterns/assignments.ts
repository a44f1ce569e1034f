import { addDays, dateIn, type CalendarDate } from '@allone/domain/calendar';
import { OPEN_END } from '@allone/domain/shifts';
import { minBy, partition, range } from 'es-toolkit';
import { perStatement, type Db } from '#platform/database/index';
import type { Scope } from '#platform/features/index';
import { schedulesOf } from '../schedule/schedules';

export interface Starters {
  userIds: string[];
  from: CalendarDate;
}

/** A change that is asked for today reaches tomorrow those whose pattern's shift has begun. */
export async function sparingBegunShifts(
  scope: Scope,
  { userIds, from }: Starters,
): Promise<Starters[]> {
  if (from > dateIn(scope.company.zone, scope.now)) return [{ userIds, from }];
  const schedules = await schedulesOf(scope, userIds, { from, to: from });
  const [begun, others] = partition(userIds, (id) => {
    const shifts = schedules.daysOf(id).flatMap(({ rostered }) => rostered);
    return shifts.some(({ source, startsAt }) => source === 'pattern' && startsAt <= scope.now);
  });
  const groups = [
    { userIds: others, from },
    { userIds: begun, from: addDays(from, 1) },
  ];
  return groups.filter((group) => group.userIds.length > 0);
}

/** Ends the people's patterns, or only the one that is named, before the date. Returns whose. */
export async function endAssignments(
  db: Db,
  userIds: string[],
  from: CalendarDate,
  patternId?: string,
) {
  const unstarted = await db
    .deleteFrom('patternAssignments')
    .where('userId', 'in', userIds)
    .where('fromDate', '>=', from)
    .$if(patternId !== undefined, (query) => query.where('patternId', '=', patternId!))
    .returning('userId')
    .execute();
  const running = await db
    .updateTable('patternAssignments')
    .set({ toDate: addDays(from, -1) })
    .where('userId', 'in', userIds)
    .where('toDate', '>=', from)
    .$if(patternId !== undefined, (query) => query.where('patternId', '=', patternId!))
    .returning('userId')
    .execute();
  return [...new Set([...unstarted, ...running].map(({ userId }) => userId))];
}

export interface Placing {
  id: string;
  crews: number;
  /** Null keeps people in the crew that they have, and puts newcomers in the smallest. */
  crew: number | null;
}

export async function startAssignments(db: Db, { userIds, from }: Starters, pattern: Placing) {
  const crewOf = await crewChooser(db, pattern);
  await endAssignments(db, userIds, from);
  const rows = userIds.map((userId) => {
    return {
      userId,
      fromDate: from,
      toDate: OPEN_END,
      patternId: pattern.id,
      crew: crewOf(userId),
    };
  });
  for (const some of perStatement(rows))
    await db.insertInto('patternAssignments').values(some).execute();
}

async function crewChooser(
  db: Db,
  { id, crews, crew }: Placing,
): Promise<(userId: string) => number> {
  if (crew !== null || crews === 1) return () => crew ?? 1;
  const members = await db
    .selectFrom('patternAssignments')
    .select(['userId', 'crew'])
    .where('patternId', '=', id)
    .where('toDate', '=', OPEN_END)
    .execute();
  const current = new Map(members.map((member) => [member.userId, member.crew]));
  const sizes = range(1, crews + 1).map((number) => {
    return { number, size: members.filter((member) => member.crew === number).length };
  });

  return (userId) => {
    const own = current.get(userId);
    if (own !== undefined) return own;
    const smallest = minBy(sizes, ({ size }) => size)!;
    smallest.size += 1;
    return smallest.number;
  };
}
