import { toIso } from '@allone/domain/calendar';
import type { Task, TaskAction, TaskRecord } from '@allone/domain/tasks';
import { lockRows, prepare, type Db, type Row } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Reading, Writing } from '#platform/features/index';
import { circleOf, type Circle } from './circle';

export const taskColumns = [
  'id',
  'title',
  'description',
  'creatorId',
  'assigneeId',
  'dueAt',
  'dueDate',
  'dueTime',
  'priority',
  'status',
  'progress',
  'checklist',
  'repeat',
  'createdAt',
  'updatedAt',
  'closedAt',
] as const;

export type TaskRow = Pick<Row<'tasks'>, (typeof taskColumns)[number]>;

export function recordOf(row: TaskRow, companyId: string): TaskRecord {
  return {
    id: row.id,
    companyId,
    title: row.title,
    description: row.description,
    creatorId: row.creatorId,
    assigneeId: row.assigneeId,
    dueAt: toIso(row.dueAt),
    dueDate: row.dueDate,
    dueTime: row.dueTime,
    priority: row.priority,
    status: row.status,
    progress: row.progress,
    checklist: row.checklist,
    repeat: row.repeat,
    createdAt: toIso(row.createdAt),
    updatedAt: toIso(row.updatedAt),
    closedAt: toIso(row.closedAt),
  };
}

/** Adds to the record itself: copying each one took a tenth of a list's time. */
export function presentTask(record: TaskRecord, circle: Circle, actions: TaskAction[]): Task {
  const assignee = circle.person(record.assigneeId);
  return Object.assign(record, { assignee, creator: circle.person(record.creatorId), actions });
}

/** Leaves out those that the actor may not see. */
export async function presentTasks(
  { db, actor, company }: Reading,
  rows: TaskRow[],
): Promise<Task[]> {
  const circle = await circleOf(db, rows);
  const tasks: Task[] = [];
  for (const row of rows) {
    const actions = circle.actionsOf(actor, row);
    if (actions) tasks.push(presentTask(recordOf(row, company.id), circle, actions));
  }
  return tasks;
}

export async function visibleTasks(context: Reading, ids: string[]) {
  const query = context.db.selectFrom('tasks').select(taskColumns).where('id', 'in', ids);
  return presentTasks(context, await query.execute());
}

const findById = prepare((db, { id }: { id: string }) =>
  db.selectFrom('tasks').selectAll().where('id', '=', id),
);

/** A task that the actor may see, with what they may do to it. */
export async function requireTask({ db, actor, company }: Reading, id: string) {
  const [row] = await findById(db, { id });
  if (!row) throw notFound('Task');
  const circle = await circleOf(db, [row]);
  const actions = circle.actionsOf(actor, row);
  if (!actions) throw notFound('Task');
  return { row, circle, task: presentTask(recordOf(row, company.id), circle, actions) };
}

export async function lockTask(change: Writing, id: string) {
  await lockRows(change.db, 'tasks', [id]);
  return requireTask(change, id);
}

/** Locks these tasks and reads them again, since another writer may have come first. */
export async function lockAll(db: Db, tasks: { id: string }[]) {
  const ids = tasks.map(({ id }) => id);
  await lockRows(db, 'tasks', ids);
  return db.selectFrom('tasks').selectAll().where('id', 'in', ids).execute();
}
