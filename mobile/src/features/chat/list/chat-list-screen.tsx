import MessageCircle from 'lucide-react-native/icons/message-circle';

import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { HAIRLINE } from '@/ui/hairline';
import { PaneContext } from '@/ui/pane';
import { XStack, YStack } from '@/ui/stack';
import { useIsWide } from '@/ui/use-is-wide';

import { ChatList } from './chat-list';

/** The tab: on a wide screen the list has the place that it keeps beside an open chat. */
export function ChatListScreen() {
  if (!useIsWide()) return <ChatList />;
  return (
    <XStack flex={1} backgroundColor="$page">
      <YStack width={320} borderRightWidth={HAIRLINE} borderColor="$hairline">
        <PaneContext value={{ isList: true }}>
          <ChatList />
        </PaneContext>
      </YStack>
      <EmptyState icon={MessageCircle} message={t('chat.choose')} />
    </XStack>
  );
}
