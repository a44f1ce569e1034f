import { ActivityIndicator } from 'react-native';

import { haptics } from '@/platform/device/haptics';

import type { Action } from './action';
import { Icon, type Glyph } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { useColors } from './theme/use-colors';

const looks = {
  brand: { ground: 'brandFill', ink: 'onBrand' },
  quiet: { ground: 'fill', ink: 'text' },
  danger: { ground: 'dangerFill', ink: 'white' },
} as const;
const disabledLook = { ground: 'fill', ink: 'disabled' } as const;

interface ButtonProps extends Action {
  variant?: keyof typeof looks;
  small?: boolean;
  icon?: Glyph;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'brand',
  small,
  icon,
  busy,
  disabled,
}: ButtonProps) {
  const colors = useColors();
  const { ground, ink } = disabled && !busy ? disabledLook : looks[variant];

  return (
    <Pressable
      onPress={() => {
        haptics.selection();
        onPress();
      }}
      disabled={disabled || busy}
      busy={busy}
      reach={small ? 6 : undefined}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      minHeight={small ? 32 : 48}
      paddingVertical="$xs"
      paddingHorizontal={small ? '$md' : '$lg'}
      borderRadius={small ? '$sm' : '$md'}
      backgroundColor={`$${ground}`}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !busy && <Icon icon={icon} size={small ? 16 : 20} color={ink} />}
      <Text
        variant={small ? 'detail' : 'body'}
        weight="medium"
        color={`$${ink}`}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
    </Pressable>
  );
}
