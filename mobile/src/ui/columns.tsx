import type { ReactNode } from 'react';

import { XStack, YStack } from './stack';

/** Two columns of groups: side by side where both fit, and otherwise one below the other. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  return (
    <XStack flexWrap="wrap" columnGap="$lg" rowGap="$sm">
      <YStack {...column}>{first}</YStack>
      <YStack {...column}>{second}</YStack>
    </XStack>
  );
}

const column = { flexGrow: 1, flexShrink: 1, flexBasis: 400, gap: '$sm' } as const;
