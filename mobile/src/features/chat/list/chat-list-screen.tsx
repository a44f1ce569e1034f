import MessageCircle from 'lucide-react-native/icons/message-circle';

import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { ListPane } from '@/ui/list-pane';
import { XStack } from '@/ui/stack';
import { useIsWide } from '@/ui/use-is-wide';

import { ChatList } from './chat-list';

/** The tab: on a wide screen the list has the place that it keeps beside an open chat. */
export function ChatListScreen() {
  if (!useIsWide()) return <ChatList />;
  return (
    <XStack flex={1} backgroundColor="$page">
      <ListPane detailOpen={false}>
        <ChatList />
      </ListPane>
      <EmptyState icon={MessageCircle} message={t('chat.choose')} />
    </XStack>
  );
}
