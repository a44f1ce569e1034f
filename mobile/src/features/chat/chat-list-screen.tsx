import MessageCircle from 'lucide-react-native/icons/message-circle';

import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function ChatListScreen() {
  return (
    <Screen title={t('shell.chat')} back={false}>
      <EmptyState icon={MessageCircle} title={t('chat.empty')} />
    </Screen>
  );
}
