import type { Notification } from '@allone/domain/notifications';
import { router, type Href } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';

import { useApiList, useApiMutation, useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { showFailure } from '@/ui/overlay/show-failure';
import { Screen } from '@/ui/screen';

import { NotificationRow } from './notification-row';
import { PermissionNotice } from './permission-notice';

const stale = ['/notifications'];

export function NotificationsScreen() {
  const notifications = useApiList('GET /notifications');
  const unread = useApiQuery('GET /notifications/unread');
  const markOne = useApiMutation('POST /notifications/:id/read', { stale });
  const markAll = useApiMutation('POST /notifications/read', {
    stale,
    onError: showFailure,
  });

  function open({ id, read, subject }: Notification) {
    if (!read) markOne.mutate({ params: { id } });
    if (subject) router.push(subject.path as Href);
  }

  const markAllAction = {
    label: t('notifications.markAll'),
    icon: CheckCheck,
    disabled: !unread.data?.count,
    onPress: () => markAll.mutate({}),
  };

  return (
    <Screen
      title={t('notifications.title')}
      actions={[markAllAction]}
      toolbar={<PermissionNotice />}
      scroll={false}
    >
      <Loaded query={notifications}>
        {(items) => (
          <List
            items={items}
            keyOf={(item) => item.id}
            renderItem={(item) => (
              <NotificationRow notification={item} onPress={() => open(item)} />
            )}
            inset={68}
            rowHeight={72}
            paging={notifications}
            onRefresh={notifications.refetch}
            empty={
              <EmptyState
                icon={Bell}
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
