import { movesOf, type Task } from '@allone/domain/tasks';
import type { ReactNode } from 'react';

import { nameOf, PersonAvatar } from '@/features/staff';
import { useAccount } from '@/platform/session';
import { Row } from '@/ui/row';

import { chooseMove } from '../sync/change-task';
import { StatusTag, TaskFacts } from '../marks';
import { useOpenTask } from './open-task';

/** A press opens the task, and a long press offers its moves. Its list wants `inset={68}`. */
export function TaskRow({ task, control }: { task: Task; control?: ReactNode }) {
  const { selected, open } = useOpenTask(task.id);
  const isOwn = task.assigneeId === useAccount().user.id;
  return (
    <Row
      leading={<PersonAvatar person={task.assignee} />}
      title={task.title}
      subtitle={isOwn ? undefined : nameOf(task.assignee)}
      lines={2}
      selected={selected}
      onPress={open}
      onLongPress={movesOf(task).length > 0 ? () => chooseMove(task) : undefined}
      control={control}
    >
      <TaskFacts task={task}>
        <StatusTag status={task.status} />
      </TaskFacts>
    </Row>
  );
}
