import { rangeOfMonth, type DateRange, type Instant } from '@allone/domain/calendar';
import {
  FIRST_UNDATED_PLACE,
  taskStatuses,
  type TaskCounts,
  type TaskFilter,
  type TaskStatus,
} from '@allone/domain/tasks';
import { sql } from 'kysely';
import { membersOf } from '#modules/staff/index';
import { prepare, wholeList } from '#platform/database/index';
import type { Input, Reading, Scope } from '#platform/features/index';
import { filterTasks, hasDetails, resolveFilter } from './task-filter';
import { perShape, tasksOfShape, type Bounds } from './task-shapes';

const howMany = sql<number>`count(*)`.as('count');

const countOf = perShape((shape) =>
  prepare((db, bounds: Bounds) => tasksOfShape(db, shape, bounds).select(howMany)),
);

/** How many tasks `listTasks` gives for the same filter. */
export async function countTasks(context: Scope | Reading, filter: TaskFilter) {
  if (hasDetails(filter)) {
    const tasks = await filterTasks(context, filter);
    return (await tasks.select(howMany).executeTakeFirstOrThrow()).count;
  }
  const { shape, bounds } = await resolveFilter(context, filter);
  const [found] = await countOf(shape)(context.db, bounds);
  return found?.count ?? 0;
}

/** Give `closedSince`, or this counts all of the company's history. */
export async function countByStatus(context: Scope | Reading, filter: TaskFilter) {
  const counts = taskStatuses.map(
    async (status) => [status, await countTasks(context, { ...filter, status })] as const,
  );
  return Object.fromEntries(await Promise.all(counts)) as Record<TaskStatus, number>;
}

export async function countOwnTasks(context: Reading): Promise<TaskCounts> {
  return {
    open: await countTasks(context, { view: 'mine', status: 'open' }),
    overdue: await countTasks(context, { view: 'mine', overdue: true }),
    toReview: await countTasks(context, { view: 'review' }),
  };
}

/** The earliest `dueAt` that has not passed. A millisecond later, one more task is overdue. */
export async function nextDueAt(scope: Scope, filter: TaskFilter = {}): Promise<Instant | null> {
  const tasks = await filterTasks(scope, { ...filter, overdue: false });
  const next = await tasks
    .select('place')
    .where('place', '<', FIRST_UNDATED_PLACE)
    .orderBy('place')
    .limit(1)
    .executeTakeFirst();
  return next?.place ?? null;
}

/** For each day on which any were: the counts of the filters `finishedOn` and `onTime`. */
export function countFinishedPerDay({ db }: Scope, { from, to }: DateRange, departmentId?: string) {
  const finished = db.selectFrom('tasks').where((task) => task.between('finishedOn', from, to));
  return (departmentId ? finished.where('assigneeId', 'in', membersOf(db, departmentId)) : finished)
    .select(({ fn }) => [
      'finishedOn as date',
      fn.countAll<number>().as('finished'),
      fn.countAll<number>().filterWhere('onTime', '=', true).as('onTime'),
    ])
    .$narrowType<{ date: string }>()
    .groupBy('finishedOn')
    .orderBy('finishedOn')
    .execute();
}

export async function countDuePerDay(context: Reading, { query }: Input<'GET /tasks/calendar'>) {
  const tasks = await filterTasks(context, query, rangeOfMonth(query.month));
  const days = await tasks
    .select(({ fn }) => [
      'dueDate as date',
      fn.countAll<number>().as('count'),
      fn.countAll<number>().filterWhere('place', '<', context.now).as('overdue'),
    ])
    .$narrowType<{ date: string }>()
    .groupBy('dueDate')
    .orderBy('dueDate')
    .execute();
  return wholeList(days);
}
