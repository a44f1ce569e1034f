import type { Action } from './action';
import { Pressable } from './pressable';
import { Text } from './text';
import { BAR_TEXT_SCALE, TOUCH_TARGET } from './theme/metrics';

export function TextButton({ label, onPress, disabled }: Action) {
  return (
    <Pressable
      onPress={onPress}
      disabled={disabled}
      minWidth={TOUCH_TARGET}
      minHeight={TOUCH_TARGET}
      paddingHorizontal="$md"
      borderRadius="$md"
      justifyContent="center"
    >
      <Text
        weight="medium"
        color={disabled ? '$disabled' : '$brand'}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}
