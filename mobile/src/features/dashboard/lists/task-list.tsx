import type { Person } from '@allone/domain/staff';
import { mayRemind, type Task, type TaskFilter } from '@allone/domain/tasks';
import { useState } from 'react';

import { PeopleSheet } from '@/features/staff';
import { TaskRow } from '@/features/tasks';
import { useApiList, useApiMutation } from '@/platform/query';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { XStack, YStack } from '@/ui/stack';

import { FigureList, PAGE } from './figure-list';

export function TaskList({ query: filter }: { query: TaskFilter }) {
  const query = useApiList(
    'GET /tasks',
    { query: { ...filter, ...PAGE } },
    // A task becomes overdue with no write, and only the dashboard's push tells of that.
    { alsoStaleOn: ['/dashboard/lists'] },
  );
  return (
    <FigureList
      query={query}
      keyOf={({ id }) => id}
      renderItem={(task) => <CountedTask task={task} listedOverdue={filter.overdue} />}
      empty={t(filter.overdue ? 'dashboard.noneOverdue' : 'dashboard.noTasks')}
    />
  );
}

function CountedTask({ task, listedOverdue }: { task: Task; listedOverdue?: boolean }) {
  return (
    <YStack backgroundColor="$surface">
      <TaskRow task={task} />
      {listedOverdue && <OverdueActions task={task} />}
    </YStack>
  );
}

function OverdueActions({ task }: { task: Task }) {
  const { user } = useAccount();
  const [choosing, setChoosing] = useState(false);
  const params = { id: task.id };
  const remind = useApiMutation('POST /tasks/:id/remind', {
    onSuccess: () => toast.success(t('dashboard.reminded', { name: task.assignee.fullName })),
    onError: showFailure,
  });
  const update = useApiMutation('PATCH /tasks/:id', {
    stale: ['/tasks'],
    onSuccess: ({ assignee }) =>
      toast.success(t('dashboard.reassigned', { name: assignee.fullName })),
    onError: showFailure,
  });

  const reminds = mayRemind(user, task) && task.assignee.status === 'active';
  const reassigns = task.actions.includes('manage');
  if (!reminds && !reassigns) return null;

  return (
    <XStack gap="$sm" paddingLeft={68} paddingBottom="$md" flexWrap="wrap">
      {reminds && (
        <Button
          small
          variant="quiet"
          label={t('tasks.remind')}
          busy={remind.isPending}
          onPress={() => remind.mutate({ params })}
        />
      )}
      {reassigns && (
        <Button
          small
          variant="quiet"
          label={t('dashboard.reassign')}
          busy={update.isPending}
          onPress={() => setChoosing(true)}
        />
      )}
      <PeopleSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('dashboard.reassignTitle')}
        excludeIds={[task.assigneeId]}
        onSelect={({ id }: Person) => update.mutate({ params, body: { assigneeId: id } })}
      />
    </XStack>
  );
}
