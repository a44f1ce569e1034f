import { datesIn, type DateRange } from '@allone/domain/calendar';

import { formatDate, useCompanyTime } from '@/platform/time';
import { Pressable } from '@/ui/pressable';
import { XStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { weekdayName } from '../wording';

interface WeekStripProps {
  week: DateRange;
  selected: string | undefined;
  /** A second press on a day goes back to the whole week. */
  onSelect: (date: string | undefined) => void;
}

export function WeekStrip({ week, selected, onSelect }: WeekStripProps) {
  const { today } = useCompanyTime();
  return (
    <XStack paddingHorizontal="$md" paddingBottom="$xs" gap={2}>
      {datesIn(week).map((date) => {
        const isSelected = date === selected;
        const ink = isSelected
          ? '$onBrand'
          : date === today
            ? '$brand'
            : date < today
              ? '$secondary'
              : '$text';
        return (
          <Pressable
            key={date}
            role="checkbox"
            checked={isSelected}
            label={formatDate(date, 'long')}
            onPress={() => onSelect(isSelected ? undefined : date)}
            flex={1}
            minHeight={52}
            alignItems="center"
            justifyContent="center"
            borderRadius="$md"
            backgroundColor={isSelected ? '$brandFill' : '$surface'}
          >
            <Text variant="caption" color={ink} numberOfLines={1}>
              {weekdayName(date)}
            </Text>
            <Text color={ink} weight={date === today ? 'bold' : undefined}>
              {Number(date.slice(8))}
            </Text>
          </Pressable>
        );
      })}
    </XStack>
  );
}
