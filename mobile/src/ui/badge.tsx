import type { ReactNode } from 'react';

import { t } from '@/text';

import { XStack, YStack } from './stack';
import { Text } from './text';
import { BAR_TEXT_SCALE } from './theme/metrics';

export function Badge({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <YStack
      minWidth={18}
      minHeight={18}
      paddingHorizontal={5}
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      backgroundColor="$dangerFill"
    >
      <Text variant="caption" color="$white" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {count > 99 ? '99+' : count}
      </Text>
    </YStack>
  );
}

/** Hangs a badge on the top corner of an icon or an avatar. */
export function Badged({ count = 0, children }: { count?: number; children: ReactNode }) {
  return (
    <YStack>
      {children}
      {count > 0 && (
        <XStack
          position="absolute"
          top={-7}
          right={-28}
          width={64}
          justifyContent="center"
          pointerEvents="none"
        >
          <Badge count={count} />
        </XStack>
      )}
    </YStack>
  );
}

/** A control's spoken name, with its badge. */
export function labelWithCount(label: string, count = 0): string {
  return count > 0 ? `${label}, ${t('common.newItems', { count })}` : label;
}
