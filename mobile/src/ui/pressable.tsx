import type { StackStyleBase, WithThemeValues } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Pressable as NativePressable, type Role } from 'react-native';

import { controlProps } from './control-props';
import { YStack } from './stack';
import { useViewStyle } from './theme/flatten';

export interface PressableProps extends WithThemeValues<StackStyleBase> {
  onPress?: () => void;
  onLongPress?: () => void;
  /** What a screen reader says, where the text inside is not enough. */
  label?: string;
  role?: Role;
  disabled?: boolean;
  busy?: boolean;
  selected?: boolean;
  checked?: boolean;
  /** Leaves the focus in the text input that has it. */
  keepsFocus?: boolean;
  /** How far the target reaches above and below a control that is drawn slimmer than 44. */
  reach?: number;
  testID?: string;
  children?: ReactNode;
}

/**
 * The base of everything that can be tapped. It stands on React Native's Pressable, which in a
 * browser also answers the keyboard and a long press; Tamagui's own `onPress` does neither.
 */
export function Pressable({
  onPress,
  onLongPress,
  label,
  role = 'button',
  disabled,
  busy,
  selected,
  checked,
  keepsFocus,
  reach,
  testID,
  children,
  ...styleProps
}: PressableProps) {
  const style = useViewStyle(styleProps);

  return (
    <NativePressable
      role={role}
      aria-label={label}
      aria-busy={busy}
      aria-checked={checked}
      disabled={disabled}
      hitSlop={{ top: reach, bottom: reach }}
      testID={testID}
      onPress={onPress && (() => void onPress())}
      onLongPress={onLongPress && (() => void onLongPress())}
      style={style}
      {...controlProps({ role, selected, disabled, keepsFocus, onPress, onLongPress })}
    >
      {({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => (
        <>
          {/* Browsers know no hitSlop. */}
          {reach ? (
            <YStack position="absolute" top={-reach} bottom={-reach} left={0} right={0} />
          ) : null}
          {children}
          {(pressed || hovered) && !disabled && (
            <YStack
              position="absolute"
              inset={0}
              pointerEvents="none"
              borderRadius={styleProps.borderRadius}
              backgroundColor={pressed ? '$press' : '$hover'}
            />
          )}
        </>
      )}
    </NativePressable>
  );
}
