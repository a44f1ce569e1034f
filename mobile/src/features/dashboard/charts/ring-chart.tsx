import { arc, pie } from 'd3-shape';
import { sumBy } from 'es-toolkit';
import Svg, { Circle, Path } from 'react-native-svg';

import { YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { BAR_TEXT_SCALE } from '@/ui/theme/metrics';

import { formatCount } from '../formats';
import type { Share } from './series';
import { useChartColors } from './use-chart-colors';

const RADIUS = 60;
const THICKNESS = 16;

const toSlices = pie<Share>()
  .value(({ value }) => value)
  .sortValues(null)
  .padAngle(0.03);

/** Parts of a whole around their total. Their figures stand in the legend beside it. */
export function RingChart({ shares, unit }: { shares: Share[]; unit: string }) {
  const colors = useChartColors();
  const size = 2 * RADIUS;
  const total = sumBy(shares, ({ value }) => value);
  const ring = { innerRadius: RADIUS - THICKNESS, outerRadius: RADIUS };

  return (
    <YStack width={size} height={size} alignItems="center" justifyContent="center">
      <YStack aria-hidden position="absolute">
        <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${size} ${size}`}>
          {total === 0 && (
            <Circle
              r={RADIUS - THICKNESS / 2}
              fill="none"
              stroke={colors.hairline}
              strokeWidth={THICKNESS}
            />
          )}
          {toSlices(shares.filter(({ value }) => value > 0)).map((slice) => (
            <Path
              key={slice.data.label}
              d={arc()({ ...slice, ...ring }) ?? ''}
              fill={colors[slice.data.color]}
            />
          ))}
        </Svg>
      </YStack>
      <Text variant="title" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {formatCount(total)}
      </Text>
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {unit}
      </Text>
    </YStack>
  );
}
