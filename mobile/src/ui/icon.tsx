import type House from 'lucide-react-native/icons/house';

import { YStack } from './stack';
import type { ColorName } from './theme/palette';
import { tones, type Tone } from './theme/tone';
import { useColors } from './theme/use-colors';

/** Any icon from `lucide-react-native/icons/*`. */
export type Glyph = typeof House;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

export function Icon({ icon: Drawing, size = 24, color = 'text', fill }: IconProps) {
  const colors = useColors();
  return (
    <YStack aria-hidden>
      <Drawing
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={size < 20 ? 2 : 1.6}
      />
    </YStack>
  );
}

interface IconTileProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 44 }: IconTileProps) {
  return (
    <YStack
      width={size}
      height={size}
      borderRadius="$sm"
      alignItems="center"
      justifyContent="center"
      backgroundColor={tones[tone].solid}
    >
      <Icon icon={icon} size={Math.round(size * 0.58)} color="white" />
    </YStack>
  );
}
