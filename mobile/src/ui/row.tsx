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
import { useLargeText } from './use-text-scale';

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

/** With large text, what would squeeze the title drops below it. Icons and switches still fit. */
const keepsItsWidth = { flexGrow: 1, flexShrink: 1, flexBasis: '70%', minWidth: 150 } as const;
const wrappedControl = {
  flexWrap: 'wrap',
  flexShrink: 1,
  justifyContent: 'flex-end',
  alignContent: 'center',
  marginLeft: 'auto',
  paddingVertical: '$sm',
} as const;

export function Row(props: RowProps) {
  const { onPress, onLongPress, checked, selected, disabled, label, control } = props;
  const role = props.role ?? (checked === undefined ? 'button' : 'checkbox');
  const large = useLargeText();
  const layout = {
    ...(large ? keepsItsWidth : { flex: 1 }),
    flexDirection: 'row',
    alignItems: 'center',
    gap: '$md',
    minHeight: props.leading ? 64 : ROW_HEIGHT,
    paddingVertical: '$sm',
    paddingLeft: props.leading ? '$md' : '$lg',
    paddingRight: control ? '$sm' : '$lg',
  } as const;
  const content = <RowContent {...props} role={role} large={large} />;

  return (
    <XStack
      flexWrap={large ? 'wrap' : undefined}
      backgroundColor={selected ? '$brandSoft' : '$surface'}
    >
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
        <XStack {...(large && wrappedControl)} alignItems="center" gap="$sm" paddingRight="$md">
          {control}
        </XStack>
      )}
    </XStack>
  );
}

function RowContent(props: RowProps & { large: boolean }) {
  const { icon, role, checked, danger, large } = props;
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
      {large ? (
        <XStack flex={1} flexWrap="wrap" alignItems="center" columnGap="$sm" rowGap="$xs">
          <RowText {...props} />
        </XStack>
      ) : (
        <RowText {...props} />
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

function RowText(props: RowProps & { large: boolean }) {
  const { title, subtitle, value, danger, disabled, large } = props;
  const lines = large && props.lines ? 2 * props.lines : props.lines;

  return (
    <>
      <YStack {...(large ? keepsItsWidth : { flex: 1 })}>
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
        <Text
          tone="secondary"
          textAlign={large ? 'left' : 'right'}
          maxWidth={large ? '100%' : '55%'}
        >
          {value}
        </Text>
      ) : null}
      {props.trailing && (
        <XStack alignItems="center" gap="$sm" maxWidth="100%">
          {props.trailing}
        </XStack>
      )}
    </>
  );
}
