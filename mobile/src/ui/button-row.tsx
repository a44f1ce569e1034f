import { Children, type ReactNode } from 'react';

import { XStack, YStack } from './stack';
import { useLargeText } from './use-text-scale';

/** Buttons of equal width. With large text each takes what its label needs, on two lines if it must. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const flexBasis = useLargeText() ? 'auto' : 0;
  return (
    <XStack gap="$sm" flexWrap="wrap">
      {Children.map(
        children,
        (button) =>
          button && (
            <YStack flexGrow={1} flexBasis={flexBasis} maxWidth="100%">
              {button}
            </YStack>
          ),
      )}
    </XStack>
  );
}
