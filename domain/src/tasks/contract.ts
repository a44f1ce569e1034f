import { z } from 'zod';
import { comment, commentText } from '../comments/contract';
import { media, mediaKey } from '../media/contract';
import { person } from '../staff/contract';
import {
  clearable,
  date,
  id,
  instant,
  listOf,
  month,
  pageQuery,
  queryFlag,
  requiredText,
  text,
  timeOfDay,
  type RouteTable,
} from '../wire';
import { taskLimits } from './limits';
import { taskRepeats } from './repeat';
import { taskActions, taskPriorities, taskStatuses } from './status';

const status = z.enum(taskStatuses);
const priority = z.enum(taskPriorities);
const repeat = z.enum(taskRepeats);

export const checklistItem = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits or dashes'),
  text: requiredText(taskLimits.checklistText),
  done: z.boolean(),
});
export type ChecklistItem = z.infer<typeof checklistItem>;

const itemId = checklistItem.shape.id;
const checklistEdit = z.discriminatedUnion('op', [
  checklistItem.partial({ done: true }).extend({ op: z.literal('add') }),
  checklistItem.partial({ text: true, done: true }).extend({ op: z.literal('change') }),
  /** A null `before` is the end of the list. */
  z.object({ op: z.literal('move'), id: itemId, before: itemId.nullable() }),
  z.object({ op: z.literal('remove'), id: itemId }),
]);
export type ChecklistEdit = z.infer<typeof checklistEdit>;

const taskRecord = z.object({
  id,
  companyId: id,
  title: z.string(),
  description: z.string(),
  creatorId: id,
  assigneeId: id,
  dueAt: instant.nullable(),
  /** The company date of `dueAt`, and its time of day unless the task is due by the day's end. */
  dueDate: date.nullable(),
  dueTime: timeOfDay.nullable(),
  priority,
  status,
  progress: z.number(),
  checklist: z.array(checklistItem),
  /** Set on the latest task of a series only. */
  repeat: repeat.nullable(),
  createdAt: instant,
  updatedAt: instant,
  closedAt: instant.nullable(),
});
export type TaskRecord = z.infer<typeof taskRecord>;

export const task = taskRecord.extend({
  assignee: person,
  creator: person,
  /** What the caller may do while the task is open. */
  actions: z.array(z.enum(taskActions)),
});
export type Task = z.infer<typeof task>;

const source = z.object({ conversationId: id, messageId: id });
export type TaskSource = z.infer<typeof source>;

const taskDetail = task.extend({
  attachments: z.array(media),
  /** The chat message that it was made from, for those who may read that message. */
  source: source.nullable(),
});
export type TaskDetail = z.infer<typeof taskDetail>;

const progressMessage = 'Use a whole number from 0 to 100';
const dueMessage = 'Use a date such as 2027-01-31, or an instant, from 1900 to 2199';

export const taskFields = z.object({
  title: requiredText(taskLimits.title),
  description: text(taskLimits.description).optional(),
  assigneeId: id.optional(),
  /** An instant, or a date, which means the end of that company day. */
  dueAt: clearable(
    z
      .union([z.iso.date(), z.iso.datetime({ offset: true })], dueMessage)
      .refine((due) => date.safeParse(due.slice(0, 10)).success, dueMessage),
  ),
  priority: priority.optional(),
  progress: z.int(progressMessage).min(0, progressMessage).max(100, progressMessage).optional(),
  checklist: z
    .array(checklistItem.partial({ id: true, done: true }))
    .max(taskLimits.checklistItems, `Use at most ${taskLimits.checklistItems} items`)
    .optional(),
  repeat: clearable(repeat),
});

const newTask = taskFields.extend({
  id: id.optional(),
  status: z.literal('todo', 'A new task starts as todo').optional(),
  source: source.optional(),
});
export type NewTask = z.infer<typeof newTask>;

const taskEdit = taskFields.partial().extend({
  status: status.optional(),
  /** Unlike `checklist`, which replaces the list, these merge with other people's edits. */
  checklistEdits: z
    .array(checklistEdit)
    .max(3 * taskLimits.checklistItems)
    .optional(),
  /**
   * Refuses the edit unless the task still repeats. Once its next one has appeared, a late stop
   * would do nothing, and a late change of `repeat` would start a second series.
   */
  ifRepeating: z.boolean().optional(),
  /** Added as a comment. A move from review back to in_progress needs one. */
  comment: commentText.optional(),
});
export type TaskEdit = z.infer<typeof taskEdit>;

const taskChange = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['created', 'repeated', 'description', 'checklist', 'reminded']) }),
  z.object({ kind: z.literal('status'), from: status, status }),
  z.object({ kind: z.literal('title'), title: z.string() }),
  z.object({ kind: z.literal('assignee'), assigneeId: id }),
  task.pick({ dueDate: true, dueTime: true }).extend({ kind: z.literal('due') }),
  z.object({ kind: z.literal('priority'), priority }),
  z.object({ kind: z.literal('repeat'), repeat: repeat.nullable() }),
  z.object({ kind: z.literal('progress'), progress: z.number() }),
  z.object({ kind: z.literal('tick'), text: z.string(), done: z.boolean() }),
  z.object({ kind: z.enum(['attach', 'detach']), name: z.string() }),
]);
export type TaskChange = z.infer<typeof taskChange>;

const timelineEntry = z.discriminatedUnion('type', [
  comment.extend({ type: z.literal('comment') }),
  z.object({
    type: z.literal('change'),
    id,
    /** Null for what the server did by itself. */
    author: person.nullable(),
    /** The new assignee, where that is among the changes. */
    assignee: person.nullable(),
    changes: z.array(taskChange),
    createdAt: instant,
  }),
]);
export type TimelineEntry = z.infer<typeof timelineEntry>;

const taskFilter = z.object({
  /** `assigned`: by the caller, to others. `review`: those that wait for the caller’s review. */
  view: z.enum(['all', 'mine', 'assigned', 'review']).optional(),
  status: z.enum([...taskStatuses, 'open']).optional(),
  priority: priority.optional(),
  assigneeId: id.optional(),
  /** The assignee's department. */
  departmentId: id.optional(),
  overdue: queryFlag.optional(),
  dueDate: date.optional(),
  /** Leaves out tasks that were closed before this company day. */
  closedSince: date.optional(),
  /** Only tasks that were marked done on this company day. */
  finishedOn: date.optional(),
  /** Only done tasks that met their due date or had none; with `false`, that missed it. */
  onTime: queryFlag.optional(),
  /** Words of the title or the description. */
  q: text(100).optional(),
});
export type TaskFilter = z.infer<typeof taskFilter>;

const dueDay = z.object({ date, count: z.number(), overdue: z.number() });
export type DueDay = z.infer<typeof dueDay>;

const workload = z.object({ person, open: z.number(), inReview: z.number(), overdue: z.number() });
export type Workload = z.infer<typeof workload>;

export const taskCounts = z.object({ open: z.number(), overdue: z.number(), toReview: z.number() });
export type TaskCounts = z.infer<typeof taskCounts>;

export const taskRoutes = {
  'GET /tasks': {
    summary: 'List the tasks that one may see: open ones by due date, then closed ones',
    query: pageQuery.extend(taskFilter.shape),
    reply: listOf(task),
  },
  'GET /tasks/counts': {
    summary: 'Count one’s own open and overdue tasks, and those waiting for one’s review',
    reply: taskCounts,
  },
  'GET /tasks/calendar': {
    summary: 'Count the tasks that are due on each day of a month',
    query: taskFilter.extend({ month }),
    reply: listOf(dueDay),
  },
  'GET /tasks/workload': {
    summary: 'List by name the people to whom one may give tasks, with their open ones counted',
    access: 'leadTeam',
    query: pageQuery,
    reply: listOf(workload),
  },
  'GET /tasks/:id': { summary: 'One task, with its files', reply: taskDetail },
  'GET /tasks/:id/timeline': {
    summary: 'List a task’s changes and comments, newest first',
    query: pageQuery,
    reply: listOf(timelineEntry),
  },
  'POST /tasks': { summary: 'Create a task, by default for oneself', body: newTask, reply: task },
  'PATCH /tasks/:id': { summary: 'Change or move a task', body: taskEdit, reply: task },
  'POST /tasks/:id/remind': { summary: 'Remind the assignee of an overdue task' },
  'POST /tasks/:id/attachments': {
    summary: 'Attach one’s own upload to a task',
    body: z.object({ key: mediaKey }),
    reply: media,
  },
  'DELETE /tasks/:id/attachments/:key': { summary: 'Take a file off a task' },
} satisfies RouteTable;
