import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';

import { useQueued } from '@/platform/outbox';
import { withData } from '@/platform/query';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Pressable } from '@/ui/pressable';
import { Screen } from '@/ui/screen';
import { useOpenDetail } from '@/ui/split-view';
import { YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { useCatchUp } from '../background';
import { useDraftsAmong } from '../drafts';
import { messageQueue } from '../message-queue';
import { THE_LIST, useOnScreen } from '../on-screen';
import { useChat, useUnreadCount } from '../store';
import { inListOrder } from '../sync/state';
import { useOpenAmong } from './chat-path';
import { ChatRow } from './chat-row';
import { useNewChat } from './use-new-chat';
import { useScrollToUnread } from './use-scroll-to-unread';

export function ChatList() {
  const catchUp = useCatchUp();
  const conversations = useListed();
  const list = useScrollToUnread(conversations);
  const unread = useUnreadCount();
  const newChat = useNewChat();
  const start = { label: t('chat.start'), onPress: newChat.start };

  return (
    <Screen
      title={unread > 0 ? t('chat.titleWithUnread', { count: unread }) : t('chat.title')}
      back={false}
      actions={[{ ...start, icon: CirclePlus }]}
      scroll={false}
    >
      <Loaded query={withData(catchUp, conversations)}>
        {(items) => (
          <List
            ref={list}
            items={items}
            keyOf={(conversation) => conversation.id}
            renderItem={(conversation) => <ChatRow conversation={conversation} />}
            header={
              <YStack>
                <SearchButton />
              </YStack>
            }
            countText={t('chat.count', { count: items.length })}
            onRefresh={catchUp.refetch}
            inset={68}
            rowHeight={64}
            empty={
              <EmptyState
                icon={MessageCircle}
                title={t('chat.empty')}
                message={t('chat.emptyHelp')}
                action={start}
              />
            }
          />
        )}
      </Loaded>
      {newChat.sheets}
      <NoteOnScreen />
    </Screen>
  );
}

/** Apart, so that coming to the front and leaving it render nothing else. */
function NoteOnScreen() {
  useOnScreen(THE_LIST);
  return null;
}

/** A direct chat in which nothing has been said shows only to the one who has begun to write. */
function useListed() {
  const conversations = useChat((state) => state.conversations);
  const all = conversations && inListOrder(conversations);
  const silent = (all ?? [])
    .filter(({ type, lastMessage }) => type === 'direct' && !lastMessage)
    .map(({ id }) => id);
  const queued = useQueued(messageQueue, ({ lane }) => silent.includes(lane));
  const begun = [
    useOpenAmong(silent),
    ...useDraftsAmong(silent),
    ...queued.map(({ lane }) => lane),
  ];
  return all?.filter(({ id }) => !silent.includes(id) || begun.includes(id));
}

function SearchButton() {
  const open = useOpenDetail();
  return (
    <Pressable
      onPress={() => open('/chat/search')}
      reach={4}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      minHeight={36}
      marginHorizontal="$md"
      marginTop="$xs"
      marginBottom="$sm"
      borderRadius="$sm"
      backgroundColor="$surface"
    >
      <Icon icon={Search} size={18} color="secondary" />
      <Text tone="secondary">{t('common.search')}</Text>
    </Pressable>
  );
}
