import type { ReactNode } from 'react';

import { YStack } from './stack';

// A browser moves the page out of the keyboard's way by itself.
export { ScrollView as KeyboardScrollView } from 'react-native';

export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <YStack flex={1} pointerEvents="box-none">
      {children}
    </YStack>
  );
}
