import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Action } from './action';
import { Icon, type Glyph } from './icon';
import { Pressable } from './pressable';
import { XStack, YStack } from './stack';
import { Text } from './text';
import { TOUCH_TARGET, typeScale } from './theme/metrics';
import { tones, type Tone } from './theme/tone';
import { useLargeText, useTextScale } from './use-text-scale';

const icons: Record<Tone, Glyph> = {
  neutral: Info,
  info: Info,
  brand: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeBarProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Action;
  /** Square corners, for a bar that runs from edge to edge. */
  flush?: boolean;
}

export function NoticeBar({ message, title, tone = 'info', icon, action, flush }: NoticeBarProps) {
  const { ink, soft } = tones[tone];
  const stacked = useLargeText();
  const firstLine = typeScale.detail.lineHeight * useTextScale();
  return (
    <XStack
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      flexDirection={stacked ? 'column' : 'row'}
      alignItems={stacked ? 'stretch' : 'center'}
      paddingLeft="$lg"
      paddingRight={action ? '$xs' : '$lg'}
      borderRadius={flush ? 0 : '$md'}
      backgroundColor={`$${soft}`}
    >
      <XStack flex={stacked ? undefined : 1} gap="$sm" paddingVertical="$md">
        <YStack height={firstLine} justifyContent="center">
          <Icon icon={icon ?? icons[tone]} size={20} color={ink} />
        </YStack>
        <YStack flex={1}>
          {title ? (
            <Text variant="detail" weight="bold">
              {title}
            </Text>
          ) : null}
          <Text variant="detail">{message}</Text>
        </YStack>
      </XStack>
      {action && (
        <Pressable
          onPress={action.onPress}
          disabled={action.disabled}
          maxWidth={stacked ? '100%' : '40%'}
          alignSelf={stacked ? 'flex-end' : 'center'}
          minHeight={TOUCH_TARGET}
          paddingHorizontal="$md"
          justifyContent="center"
          borderRadius="$md"
        >
          <Text variant="detail" weight="bold" color={action.disabled ? '$disabled' : `$${ink}`}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </XStack>
  );
}
