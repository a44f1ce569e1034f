import type { Zone } from '@allone/domain/calendar';
import { dueFrom, type ChecklistEdit, type Task, type TaskEdit } from '@allone/domain/tasks';
import { compact } from 'es-toolkit';

import { t } from '@/text';

import type { QueuedItem } from './sync/queue';
import { describeDue } from './wording';

const labelled = (label: string, value?: string | false) => value && `${label}: ${value}`;

/** Everything that a queued change holds, as plain text that can be copied. */
export function describeQueued({ payload, files }: QueuedItem, zone: Zone) {
  if (payload.op === 'attach') return files.map(({ name }) => name).join('\n');
  const edit: TaskEdit = payload.op === 'create' ? payload.fields : payload.edit;
  const assignee = payload.op === 'create' ? payload.task.assignee : payload.assignee;
  const { status, priority, progress, dueAt, repeat, checklist = [], checklistEdits = [] } = edit;
  const items = [
    ...checklist.map(({ text }) => text),
    ...checklistEdits.map((one) => textOfItem(one, payload.task)),
  ];
  const repeatText = repeat ? t(`tasks.repeats.${repeat}`) : t('tasks.noRepeat');

  return compact([
    labelled(t('tasks.title'), edit.title),
    labelled(t('tasks.description'), edit.description),
    labelled(t('tasks.assignee'), assignee?.fullName),
    labelled(t('tasks.status'), status && t(`tasks.statuses.${status}`)),
    labelled(t('tasks.priority'), priority && t(`tasks.priorities.${priority}`)),
    labelled(t('tasks.progress'), progress !== undefined && t('tasks.percent', { progress })),
    labelled(t('tasks.due'), dueAt !== undefined && describeDue(dueFrom(zone, dueAt))),
    labelled(t('tasks.repeat'), repeat !== undefined && repeatText),
    labelled(t('tasks.checklist.title'), compact(items).join('\n')),
    edit.comment,
  ]).join('\n');
}

function textOfItem(edit: ChecklistEdit, { checklist }: Task) {
  return ('text' in edit && edit.text) || checklist.find(({ id }) => id === edit.id)?.text;
}
