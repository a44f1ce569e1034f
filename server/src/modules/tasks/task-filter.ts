import { startOfDay, type DateRange } from '@allone/domain/calendar';
import { can } from '@allone/domain/permissions';
import {
  FIRST_CLOSED_PLACE,
  isOpen,
  placeWhenClosedAt,
  type TaskFilter,
} from '@allone/domain/tasks';
import { membersOf, teamOf } from '#modules/staff/index';
import { prepareRemembered } from '#platform/database/index';
import type { Reading, Scope } from '#platform/features/index';
import { searchCondition } from '#platform/search/index';
import { TASK_SHELF } from './store-task';
import { dueDateIn, tasksOfShape, type Bounds, type Shape } from './task-shapes';
import { nearestReports, tasksLeftToHr } from './to-review';

const findTeam = prepareRemembered((db, { id }: { id: string }) => teamOf(db, id));

async function idsBelow({ db, actor }: Reading) {
  return can(actor, 'leadTeam') ? (await findTeam(db, actor)).map(({ id }) => id) : [];
}

/** Without an actor, as for the dashboard's figures, the filter runs over the whole company. */
export async function resolveFilter(
  context: Scope | Reading,
  filter: TaskFilter,
): Promise<{ shape: Shape; bounds: Bounds }> {
  const { view = 'all' } = filter;
  const status = filter.status === 'open' ? undefined : filter.status;
  const anyone = {
    actorId: '',
    creatorIds: [],
    assigneeIds: [],
    taskIds: [],
    ...placesOf(context, filter),
  };
  if (!('actor' in context) || (view === 'all' && can(context.actor, 'overseeCompany'))) {
    return { shape: { whose: 'company', status }, bounds: anyone };
  }

  const actorId = context.actor.id;
  if (view === 'all') {
    const ids = [actorId, ...(await idsBelow(context))];
    const bounds = { ...anyone, creatorIds: ids, assigneeIds: ids };
    return { shape: { whose: 'people', status }, bounds };
  }
  if (view === 'review') {
    const shape: Shape = { whose: 'review', status: 'review' };
    if (status !== undefined && status !== 'review') return { shape, bounds: anyone };
    const assigneeIds = await nearestReports(context);
    const taskIds = await tasksLeftToHr(context);
    return { shape, bounds: { ...anyone, creatorIds: [actorId], assigneeIds, taskIds } };
  }
  return { shape: { whose: view, status }, bounds: { ...anyone, actorId } };
}

/** A place tells whether a task is open, when it is due and when it closed: see `placeInList`. */
function placesOf({ company, now }: Scope, { view, status, overdue, closedSince }: TaskFilter) {
  const from = [Number.MIN_SAFE_INTEGER];
  const to = [Number.MAX_SAFE_INTEGER];
  if (status) (status === 'open' || isOpen(status) ? to : from).push(FIRST_CLOSED_PLACE);
  if (view === 'review') to.push(FIRST_CLOSED_PLACE);
  if (overdue !== undefined) (overdue ? to : from).push(now);
  if (closedSince) to.push(placeWhenClosedAt(startOfDay(company.zone, closedSince)) + 1);
  return { from: Math.max(...from), to: Math.min(...to) };
}

const details = [
  'priority',
  'assigneeId',
  'departmentId',
  'dueDate',
  'finishedOn',
  'onTime',
  'q',
] as const;

/** Whether the filter says more than a shape and its bounds can. */
export const hasDetails = (filter: TaskFilter) => details.some((key) => filter[key] !== undefined);

/** The one definition of a set of tasks, from which both its count and its list are made. */
export async function filterTasks(context: Scope | Reading, filter: TaskFilter, due?: DateRange) {
  const { db } = context;
  const { shape, bounds } = await resolveFilter(context, filter);
  const { q, assigneeId, dueDate, finishedOn } = filter;
  const companyWide = due ? 'all' : 'page';
  const reads = shape.whose === 'company' ? companyWide : 'few';
  const found = q
    ? await searchCondition(db, { shelf: TASK_SHELF, query: q, idColumn: 'tasks.id', reads })
    : undefined;
  const isNarrowed = Boolean(found?.areFew || assigneeId || dueDate || finishedOn || due);
  let tasks = tasksOfShape(db, { ...shape, isNarrowed }, bounds);

  if (due) tasks = tasks.where((task) => task.between(dueDateIn(shape), due.from, due.to));
  for (const column of ['priority', 'assigneeId', 'dueDate', 'finishedOn', 'onTime'] as const) {
    const value = filter[column];
    if (value !== undefined) tasks = tasks.where(column, '=', value);
  }
  if (filter.departmentId) {
    tasks = tasks.where('assigneeId', 'in', membersOf(db, filter.departmentId));
  }
  return found ? tasks.where(found.condition) : tasks;
}
