import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from './action';
import { Button } from './button';
import { FieldOrder } from './form/field-order';
import { InsetGroups } from './group';
import { KeyboardScrollView } from './keyboard';
import { NoticeBar } from './notice-bar';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { YStack } from './stack';
import { space } from './theme/metrics';
import { useContentWidth } from './use-content-width';

interface FormScreenProps extends ScreenFrameProps {
  submit: Action & { busy?: boolean };
  /** Why the last save failed. It stands right above the button. */
  error?: string;
  /** Lesser actions, below the button. */
  after?: ReactNode;
}

export function FormScreen({ submit, error, after, children, ...frame }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const maxWidth = useContentWidth('narrow');
  const submitFromKeyboard = () => {
    if (!submit.disabled && !submit.busy) submit.onPress();
  };

  return (
    <ScreenFrame {...frame} maxWidth={maxWidth}>
      <KeyboardScrollView keyboardShouldPersistTaps="handled">
        <YStack
          width="100%"
          maxWidth={maxWidth}
          alignSelf="center"
          gap="$lg"
          paddingTop="$sm"
          paddingHorizontal="$lg"
          paddingBottom={insets.bottom + space.xl}
        >
          <InsetGroups value>
            <FieldOrder onSubmit={submitFromKeyboard}>{children}</FieldOrder>
            {error ? <NoticeBar tone="danger" message={error} /> : null}
            <Button {...submit} />
            {after}
          </InsetGroups>
        </YStack>
      </KeyboardScrollView>
    </ScreenFrame>
  );
}
