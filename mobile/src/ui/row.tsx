import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { CheckMark } from './check-mark';
import { Icon, IconTile, type Glyph } from './icon';
import { Pressable } from './pressable';
import { XStack, YStack } from './stack';
import { Text } from './text';
import { ROW_HEIGHT } from './theme/metrics';
import type { Tone } from './theme/tone';

interface RowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: Glyph;
  tone?: Tone;
  leading?: ReactNode;
  /** Something to read, such as a tag. A button goes in `control`. */
  trailing?: ReactNode;
  /** Buttons at the end, which stay outside the row's own press. */
  control?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  chevron?: boolean;
  selected?: boolean;
  checked?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  danger?: boolean;
  disabled?: boolean;
  /** Cuts the title and the subtitle to this many lines each. By default they wrap. */
  lines?: number;
  /** What a screen reader says in place of the row's text. */
  label?: string;
  children?: ReactNode;
}

export function Row(props: RowProps) {
  const { onPress, onLongPress, checked, selected, disabled, label, control } = props;
  const role = props.role ?? (checked === undefined ? 'button' : 'checkbox');
  const layout = {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: '$md',
    minHeight: props.leading ? 64 : ROW_HEIGHT,
    paddingVertical: '$sm',
    paddingLeft: props.leading ? '$md' : '$lg',
    paddingRight: control ? '$sm' : '$lg',
  } as const;
  const content = <RowContent {...props} role={role} />;

  return (
    <XStack backgroundColor={selected ? '$brandSoft' : '$surface'}>
      {onPress || onLongPress ? (
        <Pressable
          {...layout}
          {...{ role, label, checked, selected, disabled, onPress, onLongPress }}
        >
          {content}
        </Pressable>
      ) : (
        <XStack {...layout}>{content}</XStack>
      )}
      {control && (
        <XStack alignItems="center" gap="$sm" paddingRight="$md">
          {control}
        </XStack>
      )}
    </XStack>
  );
}

function RowContent(props: RowProps) {
  const { title, subtitle, value, icon, role, checked, danger, disabled, lines } = props;
  const chevron =
    props.chevron ?? (!!props.onPress && role === 'button' && !danger && !props.control);

  return (
    <>
      {role === 'checkbox' && <CheckMark checked={checked === true} />}
      {props.leading}
      {icon && (
        <YStack marginRight="$xs">
          <IconTile icon={icon} tone={danger ? 'danger' : props.tone} size={36} />
        </YStack>
      )}
      <YStack flex={1}>
        <Text color={disabled ? '$disabled' : danger ? '$danger' : '$text'} numberOfLines={lines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="secondary" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : null}
        {props.children}
      </YStack>
      {value ? (
        <Text tone="secondary" textAlign="right" maxWidth="55%">
          {value}
        </Text>
      ) : null}
      {props.trailing && (
        <XStack alignItems="center" gap="$sm">
          {props.trailing}
        </XStack>
      )}
      {role === 'radio' && checked && <Icon icon={Check} color="brand" />}
      {chevron && (
        <YStack marginHorizontal={-4}>
          <Icon icon={ChevronRight} size={18} color="disabled" />
        </YStack>
      )}
    </>
  );
}
