import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform } from 'react-native';

import { Hairline } from './hairline';
import { List, type Paging } from './list';
import { Pressable } from './pressable';
import { XStack, YStack } from './stack';
import { Text } from './text';
import { TOUCH_TARGET } from './theme/metrics';

export interface TableColumn<Item> {
  key: string;
  title: string;
  /** The least width. Spare room is shared out in the same proportions. */
  width: number;
  align?: 'left' | 'right';
  /** For the first column: it stays in view while the others scroll under it. */
  pinned?: boolean;
  render: (row: Item) => ReactNode;
}

interface TableProps<Item> {
  label: string;
  rows: readonly Item[];
  keyOf: (row: Item) => string;
  columns: readonly TableColumn<Item>[];
  onRowPress?: (row: Item) => void;
  empty?: ReactElement;
  paging?: Paging;
}

export function Table<Item>({
  label,
  rows,
  keyOf,
  columns,
  onRowPress,
  empty,
  paging,
}: TableProps<Item>) {
  const [scrolled] = useState(() => new Animated.Value(0));
  if (rows.length === 0 && empty) return empty;
  const width = columns.reduce((sum, column) => sum + column.width, 0);

  const renderRow = (row: Item) => {
    const cells = columns.map((column) => (
      <Cell key={column.key} column={column} scrolled={scrolled} content={column.render(row)} />
    ));
    return onRowPress ? (
      <Pressable {...rowLayout} role="row" onPress={() => onRowPress(row)}>
        {cells}
      </Pressable>
    ) : (
      <XStack {...rowLayout} role="row">
        {cells}
      </XStack>
    );
  };

  return (
    <Animated.ScrollView
      horizontal
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
        useNativeDriver: Platform.OS !== 'web',
      })}
    >
      <YStack role="table" aria-label={label} width={width} flexGrow={1}>
        <XStack {...rowLayout} role="row" backgroundColor="$bar">
          {columns.map((column) => (
            <Cell
              key={column.key}
              column={column}
              scrolled={scrolled}
              content={column.title}
              heading
            />
          ))}
        </XStack>
        <Hairline />
        <List
          items={rows}
          keyOf={keyOf}
          renderItem={renderRow}
          paging={paging}
          inset={0}
          rowHeight={TOUCH_TARGET}
        />
      </YStack>
    </Animated.ScrollView>
  );
}

const rowLayout = {
  flexDirection: 'row',
  minHeight: TOUCH_TARGET,
  backgroundColor: '$surface',
} as const;

interface CellProps<Item> {
  column: TableColumn<Item>;
  content: ReactNode;
  heading?: boolean;
  /** How far the table has scrolled sideways. */
  scrolled: Animated.Value;
}

function Cell<Item>({
  column: { width, align, pinned },
  content,
  heading,
  scrolled,
}: CellProps<Item>) {
  const share = { flexGrow: width, flexShrink: 1, flexBasis: width };
  const isText = typeof content === 'string' || typeof content === 'number';
  const cell = (
    <XStack
      role={heading ? 'columnheader' : 'cell'}
      {...(pinned ? { flexGrow: 1, backgroundColor: heading ? '$bar' : '$surface' } : share)}
      alignItems="center"
      justifyContent={align === 'right' ? 'flex-end' : 'flex-start'}
      gap="$sm"
      paddingHorizontal="$md"
      paddingVertical="$sm"
    >
      {isText ? (
        <Text
          variant="detail"
          tone={heading ? 'secondary' : 'neutral'}
          textAlign={align}
          flexShrink={1}
        >
          {content}
        </Text>
      ) : (
        content
      )}
    </XStack>
  );
  if (!pinned) return cell;
  return (
    <Animated.View style={{ ...share, zIndex: 1, transform: [{ translateX: scrolled }] }}>
      {cell}
    </Animated.View>
  );
}
