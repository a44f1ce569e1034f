import { isOpen } from '@allone/domain/tasks';

import { t } from '@/text';
import { Group } from '@/ui/group';

import { useTaskList } from '../sync/use-tasks';
import { TaskRow } from './task-row';

const SHOWN = 5;

/** The top of one's own list, for Home. */
export function NextTasks() {
  const tasks = useTaskList({ view: 'mine' }).data ?? [];
  const next = tasks.filter(({ status }) => isOpen(status)).slice(0, SHOWN);
  if (next.length === 0) return null;

  return (
    <Group title={t('tasks.next')} inset={68}>
      {next.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Group>
  );
}
