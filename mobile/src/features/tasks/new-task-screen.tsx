import { startTask, taskActions, taskLimits, type TaskSource } from '@allone/domain/tasks';
import { date } from '@allone/domain/wire';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useApiQuery } from '@/platform/query';
import { useAccount } from '@/platform/session';
import { serverNow, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { NotLoaded } from '@/ui/loaded';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/screen';

import { queueChange, queueFiles } from './sync/queue';
import { blankValues, fieldsOf, type FormValues } from './form/form-values';
import { TaskForm } from './form/task-form';
import { showListOf } from './lists/view-store';

export function NewTaskScreen() {
  const { messageId, dueDate } = useLocalSearchParams<{ messageId?: string; dueDate?: string }>();
  if (messageId) return <FromMessage messageId={messageId} />;
  return <NewTask given={{ dueDate: date.safeParse(dueDate).data ?? null }} />;
}

function FromMessage({ messageId }: { messageId: string }) {
  const params = { id: messageId };
  const query = useApiQuery('GET /messages/:id', { params }, { persist: false });
  // What was typed must outlast the message.
  const [message, setMessage] = useState(query.data);
  if (query.data && query.data !== message) setMessage(query.data);
  if (!message) {
    return (
      <Screen title={t('tasks.new')} back="/tasks">
        <NotLoaded query={query} />
      </Screen>
    );
  }

  const text = message.text?.trim() ?? '';
  // By code point, so that no character is cut in half.
  const title = [...(text.split('\n')[0] ?? '')].slice(0, taskLimits.title / 2).join('');
  return (
    <NewTask
      given={{ title, description: title === text ? '' : text }}
      source={{ conversationId: message.conversationId, messageId }}
    />
  );
}

function NewTask({ given, source }: { given: Partial<FormValues>; source?: TaskSource }) {
  const { user } = useAccount();
  const { zone } = useCompanyTime();

  async function save(values: FormValues) {
    const fields = { ...fieldsOf(values, zone), id: randomUUID(), source };
    const record = startTask(fields, user, { zone, now: serverNow() });
    const task = { ...record, assignee: values.assignee, creator: user, actions: [...taskActions] };
    await queueChange({ op: 'create', task, fields });
    showListOf(values.assignee.id === user.id);
    toast.success(t('tasks.created'));
    await queueFiles(task, values.files).catch(showFailure);
  }

  return (
    <TaskForm
      title={t('tasks.new')}
      initial={{ ...blankValues(user), ...given }}
      actions={taskActions}
      note={source && t('tasks.fromChatHelp')}
      shortcut={t('tasks.create')}
      onSave={save}
    />
  );
}
