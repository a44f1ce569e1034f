import { isOpen, isPastDue, type Task, type TaskStatus } from '@allone/domain/tasks';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ComponentProps, ReactNode } from 'react';

import { useClock, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Icon } from '@/ui/icon';
import { XStack } from '@/ui/stack';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { useWaiting } from './sync/use-tasks';
import { describeDue, statusTones } from './wording';

export function StatusTag({ status }: { status: TaskStatus }) {
  return <Tag label={t(`tasks.statuses.${status}`)} tone={statusTones[status]} />;
}

export function WaitingTag({ task }: { task: Task }) {
  const isWaiting = useWaiting().some(({ payload }) => payload.task.id === task.id);
  return isWaiting && <Tag label={t('tasks.waiting')} icon={CloudUpload} />;
}

type DueTextProps = { task: Task; plainTone?: 'neutral' | 'secondary' } & ComponentProps<
  typeof Text
>;

/** Red once it has passed, unless the task is done. A cancelled task's is struck through too. */
export function DueText({ task, plainTone = 'secondary', ...style }: DueTextProps) {
  const { today } = useCompanyTime();
  const isRed = useClock((now) => isPastDue(task, now)) && task.status !== 'done';
  const due = describeDue(task, today);
  return (
    <Text
      tone={isRed ? 'danger' : plainTone}
      textDecorationLine={isRed && !isOpen(task.status) ? 'line-through' : 'none'}
      {...style}
    >
      {isRed && isOpen(task.status) ? t('tasks.overdueSince', { due }) : due}
    </Text>
  );
}

/** The small print under a task's title, in a row or on a card. */
export function TaskFacts({ task, children }: { task: Task; children?: ReactNode }) {
  const { priority, checklist, progress } = task;
  const ticks = { done: checklist.filter(({ done }) => done).length, total: checklist.length };
  const open = isOpen(task.status);

  return (
    <XStack flexWrap="wrap" alignItems="center" columnGap="$sm" rowGap={2} paddingTop="$xs">
      {children}
      {open && priority !== 'medium' && (
        <Tag
          label={t(`tasks.priorities.${priority}`)}
          tone={priority === 'high' ? 'danger' : 'neutral'}
          icon={priority === 'high' ? ChevronsUp : ChevronsDown}
        />
      )}
      {task.dueDate && <DueText task={task} variant="caption" />}
      {task.repeat && <Icon icon={Repeat} size={12} color="secondary" />}
      {open && ticks.total > 0 && (
        <XStack alignItems="center" gap={2}>
          <Icon icon={ListChecks} size={12} color="secondary" />
          <Text variant="caption" tone="secondary">
            {t('tasks.checklist.count', ticks)}
          </Text>
        </XStack>
      )}
      {open && progress > 0 && (
        <Text variant="caption" tone="secondary">
          {t('tasks.percent', { progress })}
        </Text>
      )}
      <WaitingTag task={task} />
    </XStack>
  );
}
