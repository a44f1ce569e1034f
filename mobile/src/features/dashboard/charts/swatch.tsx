import { YStack } from '@/ui/stack';
import type { ColorName } from '@/ui/theme/palette';

import { useChartColors } from './use-chart-colors';

export function Swatch({ color }: { color: ColorName }) {
  const fill = useChartColors()[color];
  return <YStack width={10} height={10} borderRadius={2} style={{ backgroundColor: fill }} />;
}
