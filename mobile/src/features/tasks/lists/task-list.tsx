import type { TaskFilter } from '@allone/domain/tasks';
import type { ReactElement } from 'react';

import { refreshAll } from '@/platform/query';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';

import { useTaskList } from '../sync/use-tasks';
import { TaskRow } from './task-row';

interface TaskListProps {
  filter: TaskFilter;
  /** Stays while the rows load. */
  header?: ReactElement;
  empty: ReactElement;
}

export function TaskList({ filter, header, empty }: TaskListProps) {
  const tasks = useTaskList(filter);
  return (
    <List
      items={tasks.data ?? []}
      keyOf={(task) => task.id}
      renderItem={(task) => <TaskRow task={task} />}
      header={header}
      empty={<Loaded query={tasks}>{() => empty}</Loaded>}
      paging={tasks}
      onRefresh={refreshAll}
      inset={68}
      rowHeight={76}
    />
  );
}
