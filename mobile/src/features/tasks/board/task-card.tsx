import { isOpen, movesOf, type Task } from '@allone/domain/tasks';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';

import { nameOf, PersonAvatar } from '@/features/staff';
import { t } from '@/text';
import { DragHandle } from '@/ui/drag-handle';
import { bodyStyle } from '@/ui/drag-surface';
import { IconButton } from '@/ui/icon-button';
import { Pressable } from '@/ui/pressable';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useDrag, type Drag } from '@/ui/use-drag';

import { chooseMove } from '../sync/change-task';
import { useOpenTask } from '../lists/open-task';
import { TaskFacts } from '../marks';

export interface CardDragging {
  onCarry: (task: Task, drag: Drag) => void;
  onDrop: (task: Task, drag: Drag | null) => void;
}

export function TaskCard({ task, onCarry, onDrop }: { task: Task } & CardDragging) {
  const { selected, open } = useOpenTask(task.id);
  const canMove = movesOf(task).length > 0;
  const { handle, body } = useDrag({
    onMove: (drag) => onCarry(task, drag),
    onEnd: (drag) => onDrop(task, drag),
  });

  return (
    <View style={bodyStyle} {...(canMove && body)}>
      <XStack
        marginHorizontal="$xs"
        marginBottom={6}
        borderRadius="$sm"
        borderWidth={1}
        borderColor={selected ? '$brand' : 'transparent'}
        backgroundColor="$surface"
      >
        <Pressable
          flex={1}
          padding="$md"
          paddingRight={canMove ? 0 : '$md'}
          borderRadius="$sm"
          selected={selected}
          onPress={open}
        >
          <CardFace task={task} />
        </Pressable>
        {canMove && (
          <YStack justifyContent="space-between">
            <DragHandle {...handle} />
            <IconButton
              icon={Ellipsis}
              size={18}
              color="secondary"
              label={t('tasks.move', { title: task.title })}
              onPress={() => chooseMove(task)}
            />
          </YStack>
        )}
      </XStack>
    </View>
  );
}

export function CardFace({ task }: { task: Task }) {
  return (
    <>
      <Text
        variant="detail"
        weight="medium"
        tone={isOpen(task.status) ? 'neutral' : 'secondary'}
        numberOfLines={2}
      >
        {task.title}
      </Text>
      <TaskFacts task={task} />
      <XStack alignItems="center" gap={6} marginTop="auto" paddingTop="$sm">
        <PersonAvatar person={task.assignee} size={20} />
        <Text flex={1} variant="caption" tone="secondary" numberOfLines={1}>
          {nameOf(task.assignee)}
        </Text>
      </XStack>
    </>
  );
}
