import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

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
  if (rows.length === 0 && empty) return empty;
  const width = columns.reduce((sum, column) => sum + column.width, 0);

  const renderRow = (row: Item) => {
    const cells = columns.map((column) => (
      <Cell key={column.key} column={column} content={column.render(row)} />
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
    <ScrollView horizontal style={{ flex: 1 }} contentContainerStyle={{ flexGrow: 1 }}>
      <YStack role="table" aria-label={label} width={width} flexGrow={1}>
        <XStack {...rowLayout} role="row" backgroundColor="$bar">
          {columns.map((column) => (
            <Cell key={column.key} column={column} content={column.title} heading />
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
    </ScrollView>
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
}

function Cell<Item>({ column: { width, align }, content, heading }: CellProps<Item>) {
  const isText = typeof content === 'string' || typeof content === 'number';
  return (
    <XStack
      role={heading ? 'columnheader' : 'cell'}
      flexGrow={width}
      flexShrink={1}
      flexBasis={width}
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
}
