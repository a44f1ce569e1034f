import { toIso, type Instant, type Zone } from '../calendar';
import { editChecklist } from './checklist';
import type { ChecklistItem, NewTask, TaskChange, TaskEdit, TaskRecord } from './contract';
import { dueFrom } from './due';
import { isOpen } from './status';

interface Moment {
  zone: Zone;
  now: Instant;
}

/** A task as it is first stored. */
export function startTask(
  fields: NewTask & { id: string },
  creator: { id: string; companyId: string },
  moment: Moment,
): TaskRecord {
  const createdAt = toIso(moment.now);
  const blank: TaskRecord = {
    id: fields.id,
    companyId: creator.companyId,
    title: '',
    description: '',
    creatorId: creator.id,
    assigneeId: creator.id,
    ...dueFrom(moment.zone, null),
    priority: 'medium',
    status: 'todo',
    progress: 0,
    checklist: [],
    repeat: null,
    createdAt,
    updatedAt: createdAt,
    closedAt: null,
  };
  return applyEdit(blank, fields, moment);
}

/** The server stores this result, and the app shows it while the edit is still waiting. */
export function applyEdit<T extends TaskRecord>(task: T, edit: TaskEdit, { zone, now }: Moment): T {
  const status = edit.status ?? task.status;
  const checklist = edit.checklist ? withIds(edit.checklist, now) : task.checklist;
  // Sending a task's own `dueAt` back must not turn its date into a time.
  const keepsDue = edit.dueAt === undefined || edit.dueAt === task.dueAt;
  return {
    ...task,
    title: edit.title ?? task.title,
    description: edit.description ?? task.description,
    assigneeId: edit.assigneeId ?? task.assigneeId,
    ...(keepsDue ? null : dueFrom(zone, edit.dueAt ?? null)),
    priority: edit.priority ?? task.priority,
    status,
    progress: edit.status === 'done' ? 100 : (edit.progress ?? task.progress),
    checklist: edit.checklistEdits?.reduce(editChecklist, checklist) ?? checklist,
    repeat: edit.repeat === undefined ? task.repeat : edit.repeat,
    updatedAt: toIso(now),
    closedAt: task.closedAt ?? (isOpen(status) ? null : toIso(now)),
  };
}

function withIds(items: NonNullable<TaskEdit['checklist']>, now: Instant): ChecklistItem[] {
  return items.map(({ id, text, done = false }, index) => ({
    id: id ?? `${now.toString(36)}-${index}`,
    text,
    done,
  }));
}

/** What differs, as the timeline tells it. Empty if the edit changed nothing. */
export function changesBetween(before: TaskRecord, after: TaskRecord): TaskChange[] {
  const differs = (field: keyof TaskRecord) => before[field] !== after[field];
  const { title, assigneeId, dueDate, dueTime, priority, status, progress, repeat } = after;
  const changes: TaskChange[] = [];
  if (differs('status')) changes.push({ kind: 'status', from: before.status, status });
  if (differs('title')) changes.push({ kind: 'title', title });
  if (differs('description')) changes.push({ kind: 'description' });
  if (differs('assigneeId')) changes.push({ kind: 'assignee', assigneeId });
  if (differs('dueAt')) changes.push({ kind: 'due', dueDate, dueTime });
  if (differs('priority')) changes.push({ kind: 'priority', priority });
  if (differs('repeat')) changes.push({ kind: 'repeat', repeat });
  const finished = differs('status') && status === 'done';
  if (differs('progress') && !finished) changes.push({ kind: 'progress', progress });
  if (differs('checklist')) changes.push(...checklistChanges(before.checklist, after.checklist));
  return changes;
}

function checklistChanges(before: ChecklistItem[], after: ChecklistItem[]) {
  const changes = after
    .filter(({ id, done }) => before.some((old) => old.id === id && old.done !== done))
    .map(({ text, done }): TaskChange => ({ kind: 'tick', text, done }));
  const wording = (items: ChecklistItem[]) => JSON.stringify(items, ['id', 'text']);
  if (wording(before) !== wording(after)) changes.push({ kind: 'checklist' });
  return changes;
}
