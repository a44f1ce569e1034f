import { sumBy } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform } from 'react-native';

import { Lagging } from './deferred';
import { Hairline } from './hairline';
import { List, type Paging } from './list';
import { Pressable } from './pressable';
import { XStack, YStack } from './stack';
import { Text } from './text';
import { BAR_TEXT_SCALE, TOUCH_TARGET } from './theme/metrics';
import { useReach } from './use-reach';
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
  const { reach, extendReach } = useReach();
  if (rows.length === 0 && empty) return empty;
  const filled = countWithin(columns, reach);

  const renderRow = (row: Item) => (
    <TableRow {...{ row, columns, filled, scrolled }} onPress={onRowPress} />
  );

  return (
    <Animated.ScrollView
      horizontal
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: extendReach,
      })}
    >
      <YStack role="table" aria-label={label} width={widthOf(columns)} flexGrow={1}>
        <XStack {...rowLayout} role="row" backgroundColor="$bar">
          {columns.map((column) => (
            <Cell key={column.key} column={column} scrolled={scrolled} />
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

function widthOf<Item>(columns: readonly TableColumn<Item>[]) {
  return sumBy(columns, ({ width }) => width);
}

/** How many of the columns start within that distance. */
function countWithin<Item>(columns: readonly TableColumn<Item>[], distance: number) {
  return columns.filter((_, index) => widthOf(columns.slice(0, index)) < distance).length;
}

const rowLayout = {
  flexDirection: 'row',
  minHeight: TOUCH_TARGET,
  backgroundColor: '$surface',
} as const;

interface TableRowProps<Item> {
  row: Item;
  columns: readonly TableColumn<Item>[];
  /** How many columns have cells. One blank keeps the room of the rest. */
  filled: number;
  scrolled: Animated.Value;
  onPress?: (row: Item) => void;
}

function TableRow<Item>({ row, columns, filled, scrolled, onPress }: TableRowProps<Item>) {
  const blank = widthOf(columns.slice(filled));
  const cells = (
    <>
      {columns.slice(0, filled).map((column) => (
        <Cell key={column.key} column={column} scrolled={scrolled} row={row} />
      ))}
      {blank > 0 && <YStack {...shareOf(blank)} />}
    </>
  );

  return onPress ? (
    <Pressable {...rowLayout} role="row" onPress={() => onPress(row)}>
      {cells}
    </Pressable>
  ) : (
    <XStack {...rowLayout} role="row">
      {cells}
    </XStack>
  );
}

const shareOf = (width: number) => ({ flexGrow: width, flexShrink: 1, flexBasis: width });
const currentHeading = { tone: 'brand', weight: 'bold' } as const;
const justified = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface CellProps<Item> {
  column: TableColumn<Item>;
  /** Without one, the cell is the column's heading. */
  row?: Item;
  /** How far the table has scrolled sideways. */
  scrolled: Animated.Value;
}

function Cell<Item>({ column, row, scrolled }: CellProps<Item>) {
  const { width, align, pinned, current } = column;
  const heading = row === undefined;
  const content = heading ? column.title : column.render(row);
  const share = shareOf(width);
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
