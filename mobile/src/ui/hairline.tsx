import { PixelRatio } from 'react-native';

import { YStack } from './stack';

/** One pixel of the device. */
export const HAIRLINE = 1 / PixelRatio.get();

export function Hairline({ inset = 0 }: { inset?: number }) {
  return <YStack height={HAIRLINE} marginLeft={inset} backgroundColor="$hairline" />;
}
