import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';

import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import type { HeaderAction } from '@/ui/header-bar';

/** The bell with its unread count, for a `Screen`'s `actions`. */
export function useNotificationBell(): HeaderAction {
  return {
    label: t('notifications.title'),
    icon: Bell,
    badge: useApiQuery('GET /notifications/unread').data?.count,
    onPress: () => router.push('/notifications'),
  };
}
