import type { Conversation, Message } from '@allone/domain/chat';
import { fold, matchesQuery, queryTerms } from '@allone/domain/search';
import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { useApiList } from '@/platform/query';
import { useStamp } from '@/platform/time';
import { useSearchText } from '@/platform/use-search-text';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Group, GroupTitle } from '@/ui/group';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchBar } from '@/ui/search-bar';
import { YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { ConversationAvatar } from './conversation-avatar';
import { MatchingPeople, useMatchingPeople } from './matching-people';
import { MatchingTasks, useMatchingTasks } from './matching-tasks';
import { useChat, useConversation } from './store';
import { inListOrder } from './sync/state';
import { titleOf } from './wording';

const MAX_CHATS = 4;
const LEAD_IN = 16;

export function SearchScreen() {
  const { conversationId } = useLocalSearchParams<{ conversationId?: string }>();
  const [typed, setTyped] = useState('');
  const q = useSearchText(typed);

  const options = { enabled: q !== '', persist: false, keepPrevious: true, staleTime: 0 };
  const found = useApiList('GET /messages', { query: { q, conversationId } }, options);
  const conversations = useChat((state) => state.conversations) ?? {};
  const chats = inListOrder(conversations)
    .filter((one) => !conversationId && q !== '' && matchesQuery(titleOf(one), q))
    .slice(0, MAX_CHATS);
  const people = useMatchingPeople(conversationId ? '' : q, chats);
  const tasks = useMatchingTasks(conversationId ? '' : q);
  const foundByName = chats.length + people.length + tasks.length > 0;
  const title = t(conversationId ? 'chat.searchHere' : 'chat.search');

  return (
    <Screen
      title={t('common.search')}
      back="/chat"
      scroll={false}
      toolbar={<SearchBar autoFocus value={typed} onChange={setTyped} placeholder={title} />}
    >
      {chats.length > 0 && <MatchingChats chats={chats} />}
      {q === '' ? (
        <EmptyState icon={Search} message={t('chat.searchHelp')} />
      ) : (
        <Loaded query={found}>
          {(messages) => (
            <List
              items={messages}
              keyOf={(message) => message.id}
              renderItem={(message) => <FoundMessage message={message} query={q} />}
              header={
                <>
                  {people.length > 0 && <MatchingPeople people={people} />}
                  {tasks.length > 0 && <MatchingTasks tasks={tasks} />}
                  {foundByName && messages.length > 0 && <GroupTitle title={t('chat.messages')} />}
                </>
              }
              paging={found}
              inset={68}
              rowHeight={64}
              empty={foundByName ? undefined : <EmptyState message={t('common.noMatches')} />}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}

function MatchingChats({ chats }: { chats: Conversation[] }) {
  return (
    <YStack paddingBottom="$sm">
      <Group title={t('chat.chats')} inset={68}>
        {chats.map((conversation) => (
          <Row
            key={conversation.id}
            title={titleOf(conversation)}
            lines={1}
            leading={<ConversationAvatar conversation={conversation} />}
            onPress={() => router.push(`/chat/${conversation.id}`)}
          />
        ))}
      </Group>
    </YStack>
  );
}

function FoundMessage({ message, query }: { message: Message; query: string }) {
  const conversation = useConversation(message.conversationId);
  const stamp = useStamp();
  if (!conversation) return null;
  const text = fromFirstMatch(message.text ?? '', query);

  return (
    <Row
      title={titleOf(conversation)}
      lines={1}
      leading={<ConversationAvatar conversation={conversation} />}
      trailing={
        <Text variant="caption" tone="secondary">
          {stamp.brief(message.sentAt)}
        </Text>
      }
      chevron={false}
      onPress={() => router.push(`/chat/${conversation.id}?messageId=${message.id}`)}
    >
      <Text variant="detail" tone="secondary" numberOfLines={2}>
        {t('chat.said', { name: message.sender.fullName, text })}
      </Text>
    </Row>
  );
}

/** Skips ahead in a long text, so that what was looked for shows. Folding hardly moves it. */
function fromFirstMatch(text: string, query: string) {
  const flat = text.normalize().replace(/\s+/g, ' ');
  const at = fold(flat).indexOf(queryTerms(query)[0] ?? '');
  return at > 2 * LEAD_IN ? `…${flat.slice(at - LEAD_IN).replace(/^\S{0,12} /u, '')}` : flat;
}
