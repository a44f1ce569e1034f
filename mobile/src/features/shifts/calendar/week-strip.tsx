import { datesIn, type DateRange } from '@allone/domain/calendar';

import { formatDate, useCompanyTime } from '@/platform/time';
import { Pressable } from '@/ui/pressable';
import { XStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { BAR_TEXT_SCALE } from '@/ui/theme/metrics';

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
            <Text variant="caption" color={ink} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {weekdayName(date)}
            </Text>
            <Text
              color={ink}
              weight={date === today ? 'bold' : undefined}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {Number(date.slice(8))}
            </Text>
          </Pressable>
        );
      })}
    </XStack>
  );
}
