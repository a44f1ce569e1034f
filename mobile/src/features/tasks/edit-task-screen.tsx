import { isOpen, type TaskDetail } from '@allone/domain/tasks';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { NotLoaded } from '@/ui/loaded';
import { showFailure } from '@/ui/overlay/show-failure';
import { Screen } from '@/ui/screen';

import { queueChange, queueFiles } from './sync/queue';
import { useTask } from './sync/use-tasks';
import { editBetween, valuesOf, type FormValues } from './form/form-values';
import { TaskForm } from './form/task-form';

export function EditTaskScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query } = useTask(id);
  // The form stays as it was opened, even if the task is changed or taken away meanwhile.
  const [opened, setOpened] = useState(query.data);
  if (query.data && opened?.id !== id) setOpened(query.data);

  if (!opened) {
    return (
      <Screen title={t('tasks.editTask')} back="/tasks">
        <NotLoaded query={query} />
      </Screen>
    );
  }
  if (!isOpen(opened.status) || opened.actions.length === 0) {
    return <Redirect href={`/tasks/${id}`} />;
  }
  return <EditTask key={opened.id} opened={opened} latest={query.data ?? opened} />;
}

function EditTask({ opened, latest: task }: { opened: TaskDetail; latest: TaskDetail }) {
  const { zone } = useCompanyTime();
  const initial = valuesOf(opened);

  async function save(values: FormValues) {
    const edit = editBetween(initial, values, zone);
    const assignee = edit.assigneeId ? values.assignee : undefined;
    if (Object.keys(edit).length > 0) await queueChange({ op: 'edit', task, edit, assignee });
    await queueFiles(task, values.files).catch(showFailure);
  }

  return (
    <TaskForm
      title={t('tasks.editTask')}
      initial={initial}
      actions={opened.actions}
      attached={task.attachments.length}
      onSave={save}
    />
  );
}
