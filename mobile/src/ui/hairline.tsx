import { PixelRatio } from 'react-native';

import { YStack } from './stack';

/** One pixel of the device. */
export const HAIRLINE = 1 / PixelRatio.get();

/** A border, because a browser may round a box this thin down to nothing. */
export function Hairline({ inset = 0 }: { inset?: number }) {
  return <YStack borderTopWidth={HAIRLINE} borderColor="$hairline" marginLeft={inset} />;
}
