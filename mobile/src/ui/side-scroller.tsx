import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A line of controls that scrolls sideways when long words or large text make it too wide. */
export function SideScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  );
}
