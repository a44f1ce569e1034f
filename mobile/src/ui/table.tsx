import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform } from 'react-native';

import { Lagging } from './deferred';
import { Hairline } from './hairline';
import { List, type Paging } from './list';
import { Pressable } from './pressable';
import { XStack, YStack } from './stack';
import { Text } from './text';
import { BAR_TEXT_SCALE, TOUCH_TARGET } from './theme/metrics';
import { useTextScale } from './use-text-scale';

export interface TableColumn<Item> {
  key: string;
  title: string;
  /** The least width. Spare room is shared out in the same proportions. */
  width: number;
  align?: 'left' | 'center' | 'right';
  /** For the first column: it stays in view while the others scroll under it. */
  pinned?: boolean;
  /** Marks the heading, as for today. */
  current?: boolean;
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

/** Other columns mean every cell anew, so the tap that asks for them is answered first. */
export function Table<Item>(props: TableProps<Item>) {
  return (
    <Lagging>
      <Grid {...props} />
    </Lagging>
  );
}

function Grid<Item>({
  label,
  rows,
  keyOf,
  columns: atNormalSize,
  onRowPress,
  empty,
  paging,
}: TableProps<Item>) {
  const [scrolled] = useState(() => new Animated.Value(0));
  const columns = widened(atNormalSize, useTextScale());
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
          recycle
        />
      </YStack>
    </Animated.ScrollView>
  );
}

/** Columns grow with the text. The first grows less, or it would fill a phone's screen. */
function widened<Item>(columns: readonly TableColumn<Item>[], textScale: number) {
  return columns.map((column, index) => ({
    ...column,
    width: column.width * (index === 0 ? Math.min(textScale, BAR_TEXT_SCALE) : textScale),
  }));
}

const rowLayout = {
  flexDirection: 'row',
  minHeight: TOUCH_TARGET,
  backgroundColor: '$surface',
} as const;

const currentHeading = { tone: 'brand', weight: 'bold' } as const;
const justified = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface CellProps<Item> {
  column: TableColumn<Item>;
  content: ReactNode;
  heading?: boolean;
  /** How far the table has scrolled sideways. */
  scrolled: Animated.Value;
}

function Cell<Item>({
  column: { width, align, pinned, current },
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
      justifyContent={justified[align ?? 'left']}
      gap="$sm"
      paddingHorizontal="$md"
      paddingVertical="$sm"
    >
      {isText ? (
        <Text
          variant="detail"
          tone={heading ? 'secondary' : 'neutral'}
          {...(heading && current && currentHeading)}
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
