import type { Action } from '../action';
import { Pressable } from '../pressable';
import { Text } from '../text';
import { ROW_HEIGHT } from '../theme/metrics';

/** A centred line of text to tap, in a dialog or an action sheet. */
export function ChoiceButton({
  label,
  onPress,
  disabled,
  tone,
}: Action & { tone?: 'brand' | 'danger' }) {
  return (
    <Pressable
      onPress={onPress}
      disabled={disabled}
      flexGrow={1}
      minHeight={ROW_HEIGHT}
      padding="$sm"
      justifyContent="center"
    >
      <Text
        color={disabled ? '$disabled' : `$${tone ?? 'text'}`}
        fontWeight={tone ? '500' : '400'}
        textAlign="center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
