import type { Home } from '@allone/domain/home';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Inbox from 'lucide-react-native/icons/inbox';

import { useUnreadCount } from '@/features/chat';
import { openMyTasks } from '@/features/tasks';
import { useCan } from '@/platform/session';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { StatGrid, StatTile } from '@/ui/stat-tile';

export function Waiting({ home: { tasks, documentsToSign, requestsToDecide } }: { home: Home }) {
  // Chat counts each message as it arrives, which spares Home a request for every one of them.
  const unread = useUnreadCount();
  const leadsTeam = useCan('leadTeam');

  return (
    <Group title={t('home.waiting')} inset={0}>
      <StatGrid>
        <StatTile
          label={t('home.openTasks')}
          value={tasks.open}
          tone={tasks.overdue > 0 ? 'danger' : undefined}
          detail={tasks.overdue > 0 ? t('home.overdue', { count: tasks.overdue }) : undefined}
          onPress={openMyTasks}
        />
        <StatTile
          label={t('home.unread')}
          value={unread}
          detail={t('home.inChats')}
          onPress={() => router.navigate('/chat')}
        />
        <StatTile
          label={t('home.toSign')}
          value={documentsToSign}
          tone={documentsToSign > 0 ? 'warning' : undefined}
          onPress={() => router.push('/documents')}
        />
      </StatGrid>
      {leadsTeam && (
        <Row
          icon={Inbox}
          tone="warning"
          title={t('home.approvals')}
          value={String(requestsToDecide)}
          onPress={() => router.push('/approvals')}
        />
      )}
      {tasks.toReview > 0 && (
        <Row
          icon={ClipboardCheck}
          tone="info"
          title={t('home.toReview')}
          value={String(tasks.toReview)}
          onPress={() => router.push('/tasks/review')}
        />
      )}
    </Group>
  );
}
