import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { useCan } from '@/platform/session';
import { t } from '@/text';
import type { HeaderAction } from '@/ui/header-bar';

/** The header's way to publish slots, which only HR has. */
export function usePublishAction(): HeaderAction[] {
  const onPress = () => router.push('/shifts/publish');
  return useCan('administer') ? [{ label: t('shifts.publish.title'), icon: Plus, onPress }] : [];
}
