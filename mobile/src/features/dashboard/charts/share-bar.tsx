import { sumBy } from 'es-toolkit';
import Svg, { Rect } from 'react-native-svg';

import { YStack } from '@/ui/stack';

import type { Share } from './series';
import { useChartColors } from './use-chart-colors';

const HEIGHT = 8;

/** Parts of a whole, side by side. Its figures stand in the text beside it. */
export function ShareBar({ shares }: { shares: Share[] }) {
  const colors = useChartColors();
  const total = (some: Share[]) => sumBy(some, ({ value }) => value);
  const whole = Math.max(total(shares), 1);

  return (
    <YStack aria-hidden borderRadius="$full" overflow="hidden" backgroundColor="$hairline">
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${whole} 1`} preserveAspectRatio="none">
        {shares.map(({ label, color, value }, index) => (
          <Rect
            key={label}
            x={total(shares.slice(0, index))}
            width={value}
            height={1}
            fill={colors[color]}
          />
        ))}
      </Svg>
    </YStack>
  );
}
