import { movesOf, taskStatuses, type TaskFilter, type TaskStatus } from '@allone/domain/tasks';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { YStack } from '@/ui/stack';
import { useReach } from '@/ui/use-reach';

import { moveTask } from '../sync/change-task';
import { BoardColumn } from './board-column';
import { CardFace } from './task-card';
import { GAP, useCardDrag } from './use-card-drag';

const NARROWEST_COLUMN = 232;

export function Board({ filter }: { filter: TaskFilter }) {
  const [width, setWidth] = useState(0);
  const columnWidth = Math.max(NARROWEST_COLUMN, (width - GAP) / taskStatuses.length - GAP);
  const { frame, scroller, onScroll, held, carry, drop } = useCardDrag(columnWidth, moveTask);
  const { reach, extendReach } = useReach();

  function dropState(status: TaskStatus) {
    if (!held || held.task.status === status) return undefined;
    if (!movesOf(held.task).includes(status)) return 'closed';
    return held.over === status ? 'over' : 'open';
  }

  return (
    <View
      ref={frame}
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        onScroll={(event) => {
          onScroll(event);
          extendReach(event);
        }}
        scrollEventThrottle={16}
        contentContainerStyle={{ gap: GAP, padding: GAP, paddingTop: GAP / 2 }}
      >
        {taskStatuses.map((status, index) => (
          <BoardColumn
            key={status}
            filter={filter}
            status={status}
            width={columnWidth}
            reached={index * (columnWidth + GAP) < reach}
            dropState={dropState(status)}
            onCarry={carry}
            onDrop={drop}
          />
        ))}
      </ScrollView>
      {held && (
        <YStack
          aria-hidden
          position="absolute"
          left={held.x - columnWidth / 2}
          top={held.y - 40}
          width={columnWidth - GAP}
          padding="$md"
          pointerEvents="none"
          borderRadius="$sm"
          borderWidth={2}
          borderColor="$brand"
          backgroundColor="$surface"
        >
          <CardFace task={held.task} />
        </YStack>
      )}
    </View>
  );
}
