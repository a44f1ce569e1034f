import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';

import { sendOnEnter } from './composer-keys';
import { Input } from './input';
import { Pressable } from './pressable';
import { XStack, YStack } from './stack';
import { Text } from './text';
import { space, TOUCH_TARGET, typeScale } from './theme/metrics';
import { textSize } from './theme/text-size';

const MAX_LINES = 4;
const PADDING = (TOUCH_TARGET - typeScale.body.lineHeight) / 2;

interface ComposerBarProps {
  /** The field's name, and its placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  sendLabel: string;
  onSend: () => void;
  /** By default, whenever there is text. */
  canSend?: boolean;
  /** Why the last send was refused. */
  error?: string | null;
  /** Stands in the button's place while there is nothing to send. */
  idle?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A field that grows to four lines, with its Send button. Put it inside `AboveKeyboard`. */
export function ComposerBar(props: ComposerBarProps) {
  const { label, value, onChange, sendLabel, onSend, error, idle, ref } = props;
  const canSend = props.canSend ?? value.trim() !== '';

  return (
    <YStack backgroundColor="$bar" paddingVertical={7} paddingHorizontal="$sm" gap="$xs">
      {error ? (
        <Text role="alert" variant="detail" tone="danger" paddingHorizontal="$xs">
          {error}
        </Text>
      ) : null}
      <XStack alignItems="flex-end" gap="$sm">
        <YStack flex={1} borderRadius="$sm" backgroundColor="$surface" paddingVertical={PADDING}>
          {/* A browser's field does not grow by itself, so unseen text gives it its height. */}
          <Text aria-hidden opacity={0} numberOfLines={MAX_LINES} paddingHorizontal="$md">
            {`${value}\u200b`}
          </Text>
          <Input
            ref={ref}
            multiline
            aria-label={label}
            placeholder={label}
            value={value}
            onChangeText={onChange}
            {...sendOnEnter(onSend)}
            style={{
              position: 'absolute',
              inset: 0,
              paddingHorizontal: space.md,
              paddingVertical: PADDING,
              lineHeight: textSize('body').lineHeight,
            }}
          />
        </YStack>
        {idle && !canSend ? (
          idle
        ) : (
          <Pressable
            keepsFocus
            disabled={!canSend}
            onPress={onSend}
            minHeight={TOUCH_TARGET}
            justifyContent="center"
            paddingHorizontal="$md"
            borderRadius="$sm"
            backgroundColor={canSend ? '$brandFill' : '$fill'}
          >
            <Text weight="medium" color={canSend ? '$onBrand' : '$disabled'}>
              {sendLabel}
            </Text>
          </Pressable>
        )}
      </XStack>
    </YStack>
  );
}
