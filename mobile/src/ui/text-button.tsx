import type { Action } from './action';
import { Pressable } from './pressable';
import { Text } from './text';
import { TOUCH_TARGET } from './theme/metrics';

export function TextButton({
  label,
  onPress,
  disabled,
  maxTextScale,
}: Action & { maxTextScale?: number }) {
  return (
    <Pressable
      onPress={onPress}
      disabled={disabled}
      minWidth={TOUCH_TARGET}
      maxWidth="100%"
      minHeight={TOUCH_TARGET}
      paddingHorizontal="$md"
      borderRadius="$md"
      justifyContent="center"
    >
      <Text
        weight="medium"
        color={disabled ? '$disabled' : '$brand'}
        maxFontSizeMultiplier={maxTextScale}
      >
        {label}
      </Text>
    </Pressable>
  );
}
