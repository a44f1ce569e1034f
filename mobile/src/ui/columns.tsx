import type { ReactNode } from 'react';

import { XStack, YStack } from './stack';
import { useIsWide } from './use-is-wide';
import { useTextScale } from './use-text-scale';

const LEAST_WIDTH = 400;

/** Two columns of groups: side by side where both fit, and otherwise one below the other. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const wide = useIsWide();
  const halfOrWhole = { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WIDTH * useTextScale() };
  const column = { gap: '$sm', ...(wide ? halfOrWhole : { width: '100%' }) } as const;
  return (
    <XStack flexWrap="wrap" columnGap="$lg" rowGap="$sm">
      <YStack {...column}>{first}</YStack>
      <YStack {...column}>{second}</YStack>
    </XStack>
  );
}
