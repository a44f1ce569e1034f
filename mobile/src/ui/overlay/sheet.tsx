import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { t } from '@/text';

import type { Action } from '../action';
import { FieldOrder } from '../form/field-order';
import { HeaderBar } from '../header-bar';
import { IconButton } from '../icon-button';
import { useUnloadWarning } from '../page';
import { YStack } from '../stack';
import { confirmDiscard } from './ask';
import { Panel } from './panel';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Stands in the header. Return in the sheet's last field runs it too. */
  action?: Action;
  footer?: ReactNode;
  /** `false` gives a tall sheet for content that scrolls by itself. */
  scroll?: boolean;
  /** Holds unsaved input, so closing asks first. */
  dirty?: boolean;
  children: ReactNode;
}

export function Sheet({ open, ...sheet }: SheetProps) {
  return open ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({
  onClose,
  title,
  action,
  footer,
  scroll = true,
  dirty = false,
  children,
}: Omit<SheetProps, 'open'>) {
  useUnloadWarning(dirty);
  // A notification can open another screen at any time. The sheet then waits with its own.
  if (!useIsFocused()) return null;

  const close = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  const submit = () => {
    if (!action?.disabled) action?.onPress();
  };

  return (
    <Panel shape={scroll ? 'sheet' : 'tallSheet'} label={title} onClose={close}>
      <YStack paddingVertical="$sm">
        <HeaderBar
          title={title}
          leading={<IconButton icon={X} size={22} label={t('common.close')} onPress={close} />}
          actions={action && [action]}
        />
      </YStack>
      <FieldOrder onSubmit={submit}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
            <YStack gap="$sm" paddingBottom={footer ? 0 : '$md'}>
              {children}
            </YStack>
          </ScrollView>
        ) : (
          <YStack flex={1}>{children}</YStack>
        )}
      </FieldOrder>
      {footer && (
        <YStack gap="$sm" padding="$lg">
          {footer}
        </YStack>
      )}
    </Panel>
  );
}
