import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';

import { t } from '@/text';

import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { Pressable } from '../pressable';
import { XStack, YStack } from '../stack';
import { Text } from '../text';
import { ROW_HEIGHT } from '../theme/metrics';
import { useLargeText } from '../use-text-scale';
import { FieldNote } from './field-note';

const LABEL_WIDTH = 124;

interface FieldRowProps {
  label: string;
  error?: string;
  hint?: string;
  /** Makes the row a button that shows `value`, for a field that opens a picker. */
  onPress?: () => void;
  value?: string;
  placeholder?: string;
  /** Adds a clear button. */
  onClear?: () => void;
  trailing?: ReactNode;
  /** Puts the label above the content. Large text does so by itself. */
  stacked?: boolean;
  children?: ReactNode;
}

export function FieldRow(props: FieldRowProps) {
  const { label, error, hint, onPress, value, placeholder = t('common.choose'), onClear } = props;
  const stacked = useLargeText() || props.stacked;

  const layout = {
    flex: 1,
    flexDirection: stacked ? 'column' : 'row',
    alignItems: stacked ? 'stretch' : 'center',
    columnGap: '$sm',
    minHeight: ROW_HEIGHT,
    paddingLeft: '$lg',
    paddingRight: onClear || props.trailing ? 0 : '$md',
  } as const;

  const content = (
    <>
      <Text
        tone={error ? 'danger' : 'neutral'}
        width={stacked ? undefined : LABEL_WIDTH}
        paddingTop={stacked ? '$md' : '$xs'}
        paddingBottom={stacked ? 0 : '$xs'}
      >
        {label}
      </Text>
      <XStack flex={stacked ? undefined : 1} alignItems="center">
        {props.children ?? (
          <Text flex={1} paddingVertical="$sm" tone={value ? 'neutral' : 'secondary'}>
            {value || placeholder}
          </Text>
        )}
        {onPress && !onClear && <Icon icon={ChevronRight} size={18} color="disabled" />}
      </XStack>
    </>
  );

  return (
    <YStack backgroundColor="$surface">
      <XStack alignItems="center">
        {onPress ? (
          <Pressable {...layout} label={`${label}: ${value || placeholder}`} onPress={onPress}>
            {content}
          </Pressable>
        ) : (
          <YStack {...layout}>{content}</YStack>
        )}
        {onClear && (
          <IconButton
            icon={CircleX}
            size={18}
            color="secondary"
            label={t('common.clear')}
            onPress={onClear}
          />
        )}
        {props.trailing}
      </XStack>
      {error || hint ? (
        <YStack paddingHorizontal="$lg" paddingBottom="$md" marginTop={-4} pointerEvents="none">
          <FieldNote error={error} hint={hint} />
        </YStack>
      ) : null}
    </YStack>
  );
}
