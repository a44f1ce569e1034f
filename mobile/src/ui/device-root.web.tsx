import type { ReactNode } from 'react';

import { YStack } from './stack';
import { useColors } from './theme/use-colors';

// The gesture and keyboard libraries are left out here: they would weigh on the first screen.
export function DeviceRoot({ children }: { children: ReactNode }) {
  const { page } = useColors();
  return (
    <YStack flex={1} backgroundColor="$page">
      <meta name="theme-color" content={page} />
      {children}
    </YStack>
  );
}
