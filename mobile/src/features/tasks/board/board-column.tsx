import type { TaskFilter, TaskStatus } from '@allone/domain/tasks';

import { t } from '@/text';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { tones } from '@/ui/theme/tone';

import { useTaskList } from '../sync/use-tasks';
import { statusTones } from '../wording';
import { TaskCard, type CardDragging } from './task-card';

interface BoardColumnProps extends CardDragging {
  filter: TaskFilter;
  status: TaskStatus;
  width: number;
  /** Its cards mount only once the column has come near the window. */
  reached: boolean;
  /** While a card is held: whether it may be dropped here, and whether it is about to be. */
  dropState?: 'closed' | 'open' | 'over';
}

export function BoardColumn({
  filter,
  status,
  width,
  reached,
  dropState,
  ...dragging
}: BoardColumnProps) {
  const tasks = useTaskList({ ...filter, status });
  const { ink, soft } = tones[statusTones[status]];
  const name = t(`tasks.statuses.${status}`);
  const isTarget = dropState === 'open' || dropState === 'over';

  return (
    <YStack
      role="region"
      aria-label={name}
      width={width}
      borderRadius="$md"
      borderWidth={2}
      borderStyle={dropState === 'open' ? 'dashed' : 'solid'}
      borderColor={isTarget ? '$brand' : 'transparent'}
      backgroundColor={`$${soft}`}
      opacity={dropState === 'closed' ? 0.5 : 1}
    >
      <XStack gap="$sm" padding="$sm" paddingHorizontal="$md">
        <Text role="heading" aria-level={2} variant="detail" weight="bold" color={`$${ink}`}>
          {name}
        </Text>
        {tasks.data && (
          <Text variant="detail" tone="secondary">
            {t(tasks.hasNextPage ? 'tasks.board.countWithMore' : 'tasks.board.count', {
              number: tasks.data.length,
            })}
          </Text>
        )}
      </XStack>
      {reached && (
        <Loaded query={tasks}>
          {(items) => (
            <List
              items={items}
              keyOf={(task) => task.id}
              renderItem={(task) => <TaskCard task={task} {...dragging} />}
              paging={tasks}
              inset={false}
              rowHeight={116}
              empty={
                <Text variant="detail" tone="secondary" textAlign="center">
                  {t('tasks.board.empty')}
                </Text>
              }
            />
          )}
        </Loaded>
      )}
    </YStack>
  );
}
