import type { Task } from '@allone/domain/tasks';

import { TaskRow } from '@/features/tasks';
import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { YStack } from '@/ui/stack';

const MAX_TASKS = 3;

export function useMatchingTasks(q: string) {
  const { data } = useApiQuery(
    'GET /tasks',
    { query: { q, limit: MAX_TASKS } },
    { enabled: q !== '', persist: false, keepPrevious: true },
  );
  return q === '' || !data ? [] : data.items;
}

export function MatchingTasks({ tasks }: { tasks: Task[] }) {
  return (
    <YStack paddingBottom="$sm">
      <Group title={t('shell.tasks')} inset={68}>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </Group>
    </YStack>
  );
}
