import { dateIn, type CalendarDate, type Instant, type Zone } from '@allone/domain/calendar';
import {
  isPastDue,
  nextAlarm,
  placeInList,
  type TaskChange,
  type TaskRecord,
  type TaskSource,
} from '@allone/domain/tasks';
import { pick } from 'es-toolkit';
import { prepare, type Row } from '#platform/database/index';
import type { Change } from '#platform/features/index';
import { newId } from '#platform/ids';
import { reindex } from '#platform/search/index';
import type { Circle } from './circle';

export const TASK_SHELF = 'tasks';

const instantOf = (iso: string | null) => (iso === null ? null : Date.parse(iso));
const wordsOf = (task: Pick<TaskRecord, 'title' | 'description'>) =>
  `${task.title}\n${task.description}`;

/** A task's columns, with those that are derived from it for the sake of the indexes. */
export function columnsOf(task: TaskRecord, zone: Zone) {
  const closedAt = instantOf(task.closedAt);
  const finishedAt = task.status === 'done' ? closedAt : null;
  return {
    ...pick(task, ['title', 'description', 'assigneeId', 'priority', 'status', 'progress']),
    ...pick(task, ['dueDate', 'dueTime', 'repeat']),
    checklist: JSON.stringify(task.checklist),
    dueAt: instantOf(task.dueAt),
    updatedAt: Date.parse(task.updatedAt),
    closedAt,
    place: placeInList(task),
    finishedOn: finishedAt === null ? null : dateIn(zone, finishedAt),
    onTime: finishedAt === null ? null : !isPastDue(task, finishedAt),
  };
}

interface Origin {
  source?: TaskSource;
  /** For a repeat, its series' first date. */
  repeatsFrom?: CalendarDate;
}

export async function insertTask(change: Change, task: TaskRecord, origin: Origin) {
  const { db, company, now } = change;
  await db
    .insertInto('tasks')
    .values({
      ...columnsOf(task, company.zone),
      id: task.id,
      creatorId: task.creatorId,
      createdAt: now,
      alarmAt: nextAlarm(company.zone, task, now),
      repeatsFrom: origin.repeatsFrom ?? task.dueDate,
      source: origin.source ? JSON.stringify(origin.source) : null,
    })
    .execute();
  await reindex(db, [{ shelf: TASK_SHELF, recordId: task.id, after: wordsOf(task) }]);
  await recordChanges(change, task.id, [{ kind: origin.repeatsFrom ? 'repeated' : 'created' }]);
}

const workKinds: TaskChange['kind'][] = ['progress', 'tick', 'checklist'];

// The commonest edit names no indexed column, so it rewrites no index.
const saveWork = prepare(
  (db, work: { id: string; progress: number; checklist: string; updatedAt: Instant }) =>
    db
      .updateTable('tasks')
      .set({ progress: work.progress, checklist: work.checklist, updatedAt: work.updatedAt })
      .where('id', '=', work.id),
);

export async function saveTask(
  change: Change,
  before: Row<'tasks'>,
  task: TaskRecord,
  changes: TaskChange[],
) {
  const { db, company, now } = change;
  await recordChanges(change, task.id, changes);
  if (changes.every(({ kind }) => workKinds.includes(kind))) {
    const checklist = JSON.stringify(task.checklist);
    await saveWork(db, { id: task.id, progress: task.progress, checklist, updatedAt: now });
    return;
  }

  const columns = columnsOf(task, company.zone);
  const rescheduled = columns.dueAt !== before.dueAt;
  await db
    .updateTable('tasks')
    .set({
      ...columns,
      alarmAt: rescheduled || task.closedAt ? nextAlarm(company.zone, task, now) : before.alarmAt,
      repeatsFrom:
        task.dueDate === before.dueDate && task.repeat === before.repeat
          ? before.repeatsFrom
          : task.dueDate,
    })
    .where('id', '=', task.id)
    .execute();

  const words = { before: wordsOf(before), after: wordsOf(task) };
  if (words.before !== words.after) {
    await reindex(db, [{ shelf: TASK_SHELF, recordId: task.id, ...words }]);
  }
}

type Entry = Omit<Row<'taskChanges'>, 'companyId' | 'changes'> & { changes: string };

const insertEntry = prepare((db, entry: Entry) =>
  db.insertInto('taskChanges').values({
    taskId: entry.taskId,
    createdAt: entry.createdAt,
    serial: entry.serial,
    authorId: entry.authorId,
    changes: entry.changes,
  }),
);

/** Adds an entry to the task's timeline. */
export async function recordChanges(change: Change, taskId: string, changes: TaskChange[]) {
  await insertEntry(change.db, {
    taskId,
    createdAt: change.now,
    serial: newId(),
    authorId: change.actorId,
    changes: JSON.stringify(changes),
  });
}

export function markTasksStale(change: Change, circle: Circle, path: `/${string}` = '/tasks') {
  change.markStale(circle.watcherIds(), path);
  change.markStale('overseeCompany', path);
}
