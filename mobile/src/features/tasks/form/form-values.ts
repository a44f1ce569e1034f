import type { Zone } from '@allone/domain/calendar';
import type { Person } from '@allone/domain/staff';
import {
  checklistEditsBetween,
  dueInput,
  NEEDS_DUE_DATE,
  type ChecklistItem,
  type Task,
  type TaskEdit,
} from '@allone/domain/tasks';
import { taskFields } from '@allone/domain/tasks/contract';
import { date, timeOfDay } from '@allone/domain/wire';
import { pick, pickBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Upload } from '@/platform/api';
import { t } from '@/text';

const plainFields = { title: true, description: true, priority: true, progress: true } as const;

/** The contract's rules, with the due date in the two parts that a person picks. */
export const taskForm = taskFields
  .pick({ ...plainFields, repeat: true })
  .required(plainFields)
  .extend({
    assignee: z.custom<Person>(),
    dueDate: date.nullable(),
    dueTime: timeOfDay.nullable(),
    checklist: z.custom<ChecklistItem[]>(),
    /** An item that was typed and not yet added, which saving adds. */
    nextItem: z.string().trim(),
    files: z.custom<Upload[]>(),
  })
  .refine(({ repeat, dueDate }) => !repeat || dueDate, { path: ['repeat'], error: NEEDS_DUE_DATE })
  .refine(({ dueTime, dueDate }) => !dueTime || dueDate, {
    path: ['dueDate'],
    error: () => t('tasks.timeNeedsDate'),
  });

export type FormValues = z.output<typeof taskForm>;

export function blankValues(assignee: Person): FormValues {
  return {
    title: '',
    description: '',
    assignee,
    dueDate: null,
    dueTime: null,
    priority: 'medium',
    progress: 0,
    repeat: null,
    checklist: [],
    nextItem: '',
    files: [],
  };
}

export function valuesOf(task: Task): FormValues {
  return {
    ...blankValues(task.assignee),
    ...pick(task, ['title', 'description', 'dueDate', 'dueTime', 'priority', 'progress']),
    ...pick(task, ['repeat', 'checklist']),
  };
}

/** The form as the API takes it. */
export function fieldsOf(values: FormValues, zone: Zone) {
  const { assignee, dueDate, dueTime, checklist, nextItem } = values;
  const added = nextItem ? [{ id: randomUUID(), text: nextItem, done: false }] : [];
  return {
    ...pick(values, ['title', 'description', 'priority', 'progress', 'repeat']),
    assigneeId: assignee.id,
    dueAt: dueDate && dueInput(zone, dueDate, dueTime),
    checklist: [...checklist, ...added],
  };
}

/** Only what this person changed, so that it merges with what others changed meanwhile. */
export function editBetween(opened: FormValues, saved: FormValues, zone: Zone): TaskEdit {
  const { checklist: oldItems, ...before } = fieldsOf(opened, zone);
  const { checklist: newItems, ...after } = fieldsOf(saved, zone);
  const checklistEdits = checklistEditsBetween(oldItems, newItems);
  return {
    ...pickBy(after, (value, field) => value !== before[field]),
    ...(before.repeat && after.repeat !== before.repeat && { ifRepeating: true }),
    ...(checklistEdits.length > 0 && { checklistEdits }),
  };
}
