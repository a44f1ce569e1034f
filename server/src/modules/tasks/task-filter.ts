import { startOfDay } from '@allone/domain/calendar';
import { can } from '@allone/domain/permissions';
import {
  FIRST_CLOSED_PLACE,
  isOpen,
  placeWhenClosedAt,
  type TaskFilter,
  type TaskStatus,
} from '@allone/domain/tasks';
import { sql, type SqlBool } from 'kysely';
import { teamOf } from '#modules/staff/index';
import { prepare, type Db } from '#platform/database/index';
import type { Reading, Scope } from '#platform/features/index';
import { idsMatching } from '#platform/search/index';
import { TASK_SHELF } from './store-task';

/** What decides the text of a query. There are few shapes, so each can be prepared. */
export interface Shape {
  whose: 'company' | 'team' | 'mine' | 'assigned' | 'review';
  status?: TaskStatus;
}

/** The values that every shape takes. */
export interface Bounds {
  actorId: string;
  /** The actor, and those below them whose tasks count too. */
  peopleIds: string[];
  /** Places in the list, the first included and the second not. */
  from: number;
  to: number;
}

const findTeam = prepare((db, { id }: { id: string }) => teamOf(db, id));
const findReports = prepare((db, { id }: { id: string }) =>
  db.selectFrom('users').select('id').where('managerId', '=', id),
);

/** Without an actor, as for the dashboard's figures, the filter runs over the whole company. */
export async function resolveFilter(context: Scope | Reading, filter: TaskFilter) {
  const actor = 'actor' in context ? context.actor : null;
  const { view = 'all' } = filter;
  const seesAll = !actor || can(actor, 'overseeCompany');
  const whose = view === 'all' ? (seesAll ? 'company' : 'team') : view;
  const status = filter.status === 'open' ? undefined : filter.status;

  const findOthers = { team: findTeam, review: findReports }[whose as string];
  const others = actor && can(actor, 'leadTeam') ? await findOthers?.(context.db, actor) : [];
  const actorId = actor?.id ?? '';
  const peopleIds = [actorId, ...(others ?? []).map(({ id }) => id)];

  const shape: Shape = { whose, status };
  const bounds: Bounds = { actorId, peopleIds, ...placesOf(context, filter) };
  return { shape, bounds };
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

// Written so that no index fits it: for a few people's tasks, their own index is the short way.
const hasStatus = (status: TaskStatus) => sql<SqlBool>`status || '' = ${sql.lit(status)}`;

export function tasksOfShape(db: Db, { whose, status }: Shape, bounds: Bounds) {
  const { actorId, peopleIds, from, to } = bounds;
  const all = db.selectFrom('tasks').where('place', '>=', from).where('place', '<', to);
  if (whose === 'company') return status ? all.where('status', '=', status) : all;

  const tasks = status ? all.where(hasStatus(status)) : all;
  switch (whose) {
    case 'mine':
      return tasks.where('assigneeId', '=', actorId);
    case 'assigned':
      return tasks.where('creatorId', '=', actorId).where('assigneeId', '!=', actorId);
    case 'team':
      return tasks.where((task) =>
        task.or([task('assigneeId', 'in', peopleIds), task('creatorId', 'in', peopleIds)]),
      );
    case 'review':
      return tasks
        .where(hasStatus('review'))
        .where((task) =>
          task.or([
            task('creatorId', '=', actorId),
            task('assigneeId', 'in', peopleIds).and('assigneeId', '!=', actorId),
          ]),
        );
  }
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
export async function filterTasks(context: Scope | Reading, filter: TaskFilter) {
  const { db } = context;
  const { shape, bounds } = await resolveFilter(context, filter);
  let tasks = tasksOfShape(db, shape, bounds);

  for (const column of ['priority', 'assigneeId', 'dueDate', 'finishedOn', 'onTime'] as const) {
    const value = filter[column];
    if (value !== undefined) tasks = tasks.where(column, '=', value);
  }
  if (filter.departmentId) {
    tasks = tasks.where('assigneeId', 'in', membersOf(db, filter.departmentId));
  }
  if (filter.q) tasks = tasks.where('id', 'in', idsMatching(db, TASK_SHELF, filter.q));
  // A query builder cannot be the value of a promise.
  return { tasks };
}

export function membersOf(db: Db, departmentId: string) {
  return db.selectFrom('users').select('users.id').where('departmentId', '=', departmentId);
}
