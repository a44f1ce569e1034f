import { YStack } from '@/ui/stack';
import type { ColorName } from '@/ui/theme/palette';

export function Swatch({ color }: { color: ColorName }) {
  return <YStack width={10} height={10} borderRadius={2} backgroundColor={`$${color}`} />;
}
