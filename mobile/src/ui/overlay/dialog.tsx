import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { t } from '@/text';

import { Hairline, HAIRLINE } from '../hairline';
import { XStack, YStack } from '../stack';
import { Text } from '../text';
import { useLargeText } from '../use-text-scale';
import type { Confirmation } from './ask';
import { ChoiceButton } from './choice-button';
import { Panel } from './panel';
import { useScreenChange } from './use-screen-change';

interface DialogProps extends Confirmation {
  onConfirm: () => void;
  onCancel: () => void;
  confirmDisabled?: boolean;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  danger,
  onConfirm,
  onCancel,
  confirmDisabled,
  children,
}: DialogProps) {
  useScreenChange(onCancel);
  const stacked = useLargeText();
  const half = stacked ? undefined : 1;

  return (
    <Panel shape="dialog" label={title} onClose={onCancel} dismissible={false}>
      <ScrollView keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
        <YStack gap="$md" padding="$xl">
          <Text role="heading" aria-level={2} weight="bold" textAlign="center">
            {title}
          </Text>
          {message ? (
            <Text tone="secondary" textAlign="center" userSelect="text">
              {message}
            </Text>
          ) : null}
          {children}
        </YStack>
      </ScrollView>
      <Hairline />
      <XStack flexDirection={stacked ? 'column-reverse' : 'row'}>
        {cancelLabel !== null && (
          <YStack
            flex={half}
            borderRightWidth={stacked ? 0 : HAIRLINE}
            borderTopWidth={stacked ? HAIRLINE : 0}
            borderColor="$hairline"
          >
            <ChoiceButton label={cancelLabel} onPress={onCancel} />
          </YStack>
        )}
        <YStack flex={half}>
          <ChoiceButton
            label={confirmLabel}
            tone={danger ? 'danger' : 'brand'}
            disabled={confirmDisabled}
            onPress={onConfirm}
          />
        </YStack>
      </XStack>
    </Panel>
  );
}
