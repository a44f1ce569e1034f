import { t } from '@/text';
import { Pressable } from '@/ui/pressable';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { BAR_TEXT_SCALE } from '@/ui/theme/metrics';

import { useTemplates } from '../parts/use-templates';

interface DayGridProps {
  days: { label: string; templateId: string | null }[];
  onPress?: (index: number) => void;
}

const cellText = {
  variant: 'caption',
  textAlign: 'center',
  maxFontSizeMultiplier: BAR_TEXT_SCALE,
} as const;

/** Days in rows of seven, each with its shift's hours. */
export function DayGrid({ days, onPress }: DayGridProps) {
  const { templates } = useTemplates();
  return (
    <XStack flexWrap="wrap" paddingVertical="$sm" paddingHorizontal={2} backgroundColor="$surface">
      {days.map(({ label, templateId }, index) => {
        const template = templates.find(({ id }) => id === templateId);
        const name = `${label}: ${template?.name ?? t('shifts.dayOff')}`;
        const look = {
          minHeight: 60,
          alignItems: 'center',
          paddingVertical: '$xs',
          borderRadius: '$sm',
          backgroundColor: template ? '$brandSoft' : '$fill',
        } as const;
        const content = (
          <>
            <Text {...cellText} tone="secondary" numberOfLines={1}>
              {label}
            </Text>
            <Text {...cellText} weight="medium">
              {template ? `${template.startTime}\n${template.endTime}` : t('shifts.patterns.off')}
            </Text>
          </>
        );
        return (
          <YStack key={index} width="14.28%" padding={1}>
            {onPress ? (
              <Pressable {...look} label={name} onPress={() => onPress(index)}>
                {content}
              </Pressable>
            ) : (
              <YStack {...look}>{content}</YStack>
            )}
          </YStack>
        );
      })}
    </XStack>
  );
}
