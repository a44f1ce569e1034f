import { router } from 'expo-router';

import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function NotFoundScreen() {
  return (
    <Screen title={t('frame.notFound')}>
      <EmptyState
        message={t('frame.notFoundHelp')}
        action={{ label: t('frame.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
