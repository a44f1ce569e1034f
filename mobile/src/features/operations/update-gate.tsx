import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { PropsWithChildren } from 'react';

import { useAppVersion } from '@/platform/app-version';
import { updateApp } from '@/platform/device/app-update';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { YStack } from '@/ui/stack';

/** Stands in for the whole app once the server has said that this version is too old. */
export function UpdateGate({ children }: PropsWithChildren) {
  const tooOld = useAppVersion((state) => state.tooOld);
  if (!tooOld) return children;

  return (
    <YStack flex={1} backgroundColor="$page" role="alert">
      <EmptyState
        icon={CircleArrowUp}
        title={t('operations.updateTitle')}
        message={t(updateApp ? 'operations.updateHere' : 'operations.updateElsewhere')}
        action={
          updateApp
            ? { label: t('operations.update'), onPress: () => void updateApp?.() }
            : undefined
        }
      />
    </YStack>
  );
}
