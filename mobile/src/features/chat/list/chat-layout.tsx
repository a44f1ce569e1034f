import MessageCircle from 'lucide-react-native/icons/message-circle';

import { t } from '@/text';
import { SplitView } from '@/ui/split-view';

import { ChatList } from './chat-list';
import { useShareChatPath } from './chat-path';

/** Around an open chat. It stands outside the tabs, so a phone gives the chat its whole screen. */
export function ChatLayout() {
  useShareChatPath();
  return (
    <SplitView href="/chat" list={<ChatList />} prompt={t('chat.choose')} icon={MessageCircle} />
  );
}
