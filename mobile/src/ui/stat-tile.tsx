import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';

import { HAIRLINE } from './hairline';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { XStack, YStack } from './stack';
import { Text } from './text';
import type { Tone } from './theme/tone';
import { useLargeText } from './use-text-scale';

/** Leaves two tiles to a line on a phone. */
const LARGE_TEXT_TILE_WIDTH = 170;
/** Keeps "168:00" on one line of such a tile. */
const LARGEST_FIGURE_SCALE = 1.5;

interface StatGridProps {
  minTileWidth?: number;
  children: ReactNode;
}

/** As many tiles to a line as fit, parted by hairlines. It goes inside a `Group`. */
export function StatGrid({ minTileWidth = 112, children }: StatGridProps) {
  const tileWidth = useLargeText() ? LARGE_TEXT_TILE_WIDTH : minTileWidth;
  return (
    <YStack overflow="hidden" backgroundColor="$surface">
      <XStack flexWrap="wrap" marginRight={-HAIRLINE} marginBottom={-HAIRLINE}>
        {Children.toArray(children).map((tile, index) => (
          <YStack
            key={isValidElement(tile) ? tile.key : index}
            flexGrow={1}
            flexBasis={tileWidth}
            borderRightWidth={HAIRLINE}
            borderBottomWidth={HAIRLINE}
            borderColor="$hairline"
          >
            {tile}
          </YStack>
        ))}
      </XStack>
    </YStack>
  );
}

interface StatTileProps {
  label: string;
  value: string | number;
  detail?: string;
  tone?: Tone;
  selected?: boolean;
  onPress?: () => void;
}

export function StatTile({ label, value, detail, tone, selected, onPress }: StatTileProps) {
  const spoken = [`${label}: ${value}`, detail].filter(Boolean).join(', ');
  const layout = {
    flexGrow: 1,
    gap: 2,
    padding: '$lg',
    backgroundColor: selected ? '$brandSoft' : '$surface',
  } as const;
  const content = (
    <>
      <XStack alignItems="center" gap={2}>
        <Text variant="detail" tone="secondary" flexShrink={1}>
          {label}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={14} color="disabled" />}
      </XStack>
      <Text variant="figure" tone={tone} maxFontSizeMultiplier={LARGEST_FIGURE_SCALE}>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      ) : null}
    </>
  );

  return onPress ? (
    <Pressable {...layout} label={spoken} selected={selected} onPress={onPress}>
      {content}
    </Pressable>
  ) : (
    <YStack {...layout} role="group" aria-label={spoken}>
      {content}
    </YStack>
  );
}
