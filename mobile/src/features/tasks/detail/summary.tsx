import { isOpen, isOverdue, mayRemind, movesOf, type Task } from '@allone/domain/tasks';

import { useApiMutation } from '@/platform/query';
import { useAccount } from '@/platform/session';
import { useClock } from '@/platform/time';
import { t } from '@/text';
import type { Action } from '@/ui/action';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { ProgressBar } from '@/ui/progress-bar';
import { RichText } from '@/ui/rich-text';
import { Segmented } from '@/ui/segmented';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { editTask, moveTask } from '../sync/change-task';
import { StatusTag, WaitingTag } from '../marks';
import { moveName } from '../wording';

const PROGRESS_STEPS = [0, 25, 50, 75, 100];

export function Summary({ task }: { task: Task }) {
  return (
    <Group padded>
      <XStack gap="$sm">
        <StatusTag status={task.status} />
        <WaitingTag task={task} />
      </XStack>
      <Text role="heading" aria-level={2} variant="title" userSelect="text">
        {task.title}
      </Text>
      {task.description !== '' && <RichText text={task.description} />}
      <Progress task={task} />
      <Moves task={task} />
    </Group>
  );
}

function Progress({ task }: { task: Task }) {
  const label = t('tasks.progress');
  const percent = (progress: number) => t('tasks.percent', { progress });
  return (
    <YStack gap="$xs">
      <XStack justifyContent="space-between">
        <Text variant="detail" tone="secondary">
          {label}
        </Text>
        <Text variant="detail" weight="medium">
          {percent(task.progress)}
        </Text>
      </XStack>
      <ProgressBar label={label} value={task.progress / 100} />
      {isOpen(task.status) && task.actions.includes('work') && (
        <YStack marginHorizontal={-12}>
          <Segmented
            label={label}
            options={PROGRESS_STEPS.map((step) => ({ value: String(step), label: percent(step) }))}
            value={String(task.progress)}
            onChange={(step) => editTask(task, { progress: Number(step) })}
          />
        </YStack>
      )}
    </YStack>
  );
}

/** The step forward is the main button, and the rest stand small below it. */
function Moves({ task }: { task: Task }) {
  const { user } = useAccount();
  const isLate = useClock((now) => isOverdue(task, now));
  const remind = useApiMutation('POST /tasks/:id/remind', {
    stale: [`/tasks/${task.id}`],
    onSuccess: () => toast.success(t('tasks.reminded')),
    onError: showFailure,
  });

  const moves = movesOf(task).map((to) => {
    const name = moveName(task.status, to);
    return {
      isForward: name !== 'back' && name !== 'cancelled',
      action: { label: t(`tasks.moves.${name}`), onPress: () => moveTask(task, to) },
    };
  });
  const forward = moves.find(({ isForward }) => isForward);
  const lesser: Action[] = moves.filter(({ isForward }) => !isForward).map(({ action }) => action);
  if (isLate && mayRemind(user, task)) {
    const onPress = () => remind.mutate({ params: { id: task.id } });
    lesser.unshift({ label: t('tasks.remind'), onPress });
  }

  return (
    <>
      {forward && <Button {...forward.action} />}
      {lesser.length > 0 && (
        <XStack flexWrap="wrap" gap="$md">
          {lesser.map((action) => (
            <YStack key={action.label} flexGrow={1}>
              <Button small variant="quiet" {...action} />
            </YStack>
          ))}
        </XStack>
      )}
    </>
  );
}
