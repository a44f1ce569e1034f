import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { use, type ReactNode } from 'react';

import { InsetGroups } from './group';
import { Pressable } from './pressable';
import { XStack, YStack } from './stack';
import { Text } from './text';
import { BAR_TEXT_SCALE, ROW_HEIGHT } from './theme/metrics';

interface MonthGridProps {
  /** As in `2027-01`. Days are passed as in `2027-01-31`. */
  month: string;
  /** What stands under a day's number. */
  renderDay?: (date: string) => ReactNode;
  /** The same in words, for screen readers. */
  describeDay?: (date: string) => string | undefined;
  onSelect?: (date: string) => void;
  selected?: string;
  today?: string;
}

export function MonthGrid(props: MonthGridProps) {
  const rounded = use(InsetGroups);
  const start = parseISO(props.month);
  const weeks = eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map(
    (monday) => Array.from({ length: 7 }, (_, offset) => addDays(monday, offset)),
  );

  return (
    <YStack padding="$sm" borderRadius={rounded ? '$md' : 0} backgroundColor="$surface">
      <XStack aria-hidden paddingVertical="$xs">
        {weeks[0]?.map((day) => (
          <Text
            key={day.getDay()}
            flex={1}
            variant="caption"
            tone="secondary"
            textAlign="center"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {format(day, 'EEE')}
          </Text>
        ))}
      </XStack>
      {weeks.map((week, index) => (
        <XStack key={index}>
          {week.map((day) => (
            <YStack key={day.getDay()} flex={1}>
              {day.getMonth() === start.getMonth() && <Day {...props} day={day} />}
            </YStack>
          ))}
        </XStack>
      ))}
    </YStack>
  );
}

function Day({
  day,
  renderDay,
  describeDay,
  onSelect,
  selected,
  today,
}: MonthGridProps & { day: Date }) {
  const date = format(day, 'yyyy-MM-dd');
  const isToday = date === today;

  return (
    <Pressable
      label={[format(day, 'EEEE d MMMM'), describeDay?.(date)].filter(Boolean).join(', ')}
      selected={date === selected}
      disabled={!onSelect}
      onPress={() => onSelect?.(date)}
      flexGrow={1}
      alignItems="center"
      minHeight={ROW_HEIGHT}
      paddingVertical="$xs"
      borderRadius="$sm"
      backgroundColor={date === selected ? '$brandSoft' : 'transparent'}
    >
      <YStack
        minWidth={28}
        minHeight={28}
        justifyContent="center"
        borderRadius="$full"
        backgroundColor={isToday ? '$brandFill' : 'transparent'}
      >
        <Text
          variant="detail"
          weight="medium"
          textAlign="center"
          color={isToday ? '$onBrand' : '$text'}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {day.getDate()}
        </Text>
      </YStack>
      {renderDay?.(date)}
    </Pressable>
  );
}
