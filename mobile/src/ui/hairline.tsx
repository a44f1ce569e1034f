import { StyleSheet } from 'react-native';

import { YStack } from './stack';

export const HAIRLINE = StyleSheet.hairlineWidth;

export function Hairline({ inset = 0 }: { inset?: number }) {
  return <YStack height={HAIRLINE} marginLeft={inset} backgroundColor="$hairline" />;
}
