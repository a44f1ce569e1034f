import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ROW_HEIGHT } from './theme/metrics';

/** Scrolls the focused field, with its error and the next row, above the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={ROW_HEIGHT} {...props} />;
}

/** Fills its parent, less whatever the keyboard covers. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      pointerEvents="box-none"
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
