import type { TaskStatus } from '@allone/domain/tasks';
import { memoize } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '#platform/database/index';

/** What decides the text of a query. There are few shapes, so each can be prepared. */
export interface Shape {
  whose: 'company' | 'mine' | 'assigned' | 'people' | 'review';
  status?: TaskStatus;
  /** Further conditions pick out few tasks, and have an index of their own. */
  isNarrowed?: boolean;
}

export interface Bounds {
  actorId: string;
  /** For `people`: a task counts if it has one of these creators, or one of these assignees. */
  creatorIds: string[];
  assigneeIds: string[];
  /** For `review`: the same, and these tasks too. */
  taskIds: string[];
  /** Places in the list, the first included and the second not. */
  from: number;
  to: number;
}

// For a few people's tasks their own indexes are the short way, but the planner would rather walk
// the company's tasks in order. It cannot: the index for that serves only queries that repeat
// `anyStatus`, which is always true, and no index fits the other two expressions.
const anyStatus = sql<SqlBool>`status <> ''`;
export const hasStatus = (status: TaskStatus) => sql<SqlBool>`status || '' = ${sql.lit(status)}`;
const byPlace = sql`place + 0`;

/** Likewise, only the whole company's month is read from the index of due dates. */
export const dueDateIn = ({ whose }: Shape) =>
  whose === 'company' ? sql.ref<string>('dueDate') : sql<string>`due_date || ''`;

/** Builds a prepared query once for each shape. */
export function perShape<Query>(build: (shape: Shape) => Query) {
  return memoize(build, { getCacheKey: ({ whose, status }: Shape) => `${whose} ${status}` });
}

/** Give `limit` where only the start of the list is wanted, so that less is read. */
export function tasksOfShape(db: Db, shape: Shape, bounds: Bounds, limit?: number) {
  const { whose, status, isNarrowed } = shape;
  const { actorId, from, to } = bounds;
  const inRange = db.selectFrom('tasks').where('place', '>=', from).where('place', '<', to);
  if (whose === 'company' && !isNarrowed) {
    return status ? inRange.where('status', '=', status) : inRange.where(anyStatus);
  }

  const tasks = status ? inRange.where(hasStatus(status)) : inRange;
  if (whose === 'company') return tasks;
  if (whose === 'mine') return tasks.where('assigneeId', '=', actorId);
  if (whose === 'assigned') {
    return tasks.where('creatorId', '=', actorId).where('assigneeId', '!=', actorId);
  }

  function idsOf(column: 'creatorId' | 'assigneeId' | 'id', values: string[]) {
    const all = tasks.select('id').where(column, 'in', values);
    const wanted = limit ? all.orderBy(byPlace).orderBy('id').limit(limit) : all;
    return db.selectFrom(wanted.as('wanted')).select('wanted.id');
  }
  const ids = idsOf('creatorId', bounds.creatorIds).unionAll(
    idsOf('assigneeId', bounds.assigneeIds),
  );
  const all = whose === 'review' ? ids.unionAll(idsOf('id', bounds.taskIds)) : ids;
  return db.selectFrom('tasks').where('id', 'in', all);
}
