import type { Conversation } from '@allone/domain/chat';
import { LegendList } from '@legendapp/list/react-native';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, useState } from 'react';

import { useAccount } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import type { ListRef } from '@/ui/list';
import { NoticeBar } from '@/ui/notice-bar';
import { Pressable } from '@/ui/pressable';
import { YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme/metrics';

import { withdrawAlert } from '../alerts';
import type { Unsent } from '../message-queue';
import { chat } from '../session';
import type { Timeline } from '../sync/state';
import { entriesOf, seqUpTo, type Entry } from './entries';
import { EntryRow } from './entry-row';
import { startOf } from './start';
import type { Position } from './use-position';

interface Props {
  conversation: Conversation;
  timeline: Timeline | undefined;
  unsent: Unsent[];
  position: Position;
  /** Messages count as read only while this is true. */
  isSeen: boolean;
  onShowLatest: () => void;
}

const VIEWABILITY = { itemVisiblePercentThreshold: 1 };
const renderItem = ({ item }: { item: Entry }) => <EntryRow entry={item} />;

export function MessageList(props: Props) {
  const { conversation, timeline, unsent, position, isSeen, onShowLatest } = props;
  const list = useRef<ListRef>(null);
  const { id, unreadCount, readSeq, lastMessage } = conversation;
  const userId = useAccount().user.id;
  const { dateOf } = useCompanyTime();
  const [markAtOpening] = useState(unreadCount > 0 ? readSeq : null);
  const [lowestKey, setLowestKey] = useState<string>();
  const [failedLoad, setFailedLoad] = useState<'loadOlder' | 'loadNewer' | null>(null);

  const entries = entriesOf(timeline, unsent, { userId, readSeq: markAtOpening, dateOf });
  const lowest = entries.findIndex(({ key }) => key === lowestKey);
  const seenSeq = seqUpTo(entries, lowest);

  useEffect(() => {
    if (!isSeen) return;
    chat().markRead(id, seenSeq);
    withdrawAlert(id);
  }, [id, isSeen, seenSeq]);

  useEffect(() => {
    if (position.endRequests > 0) void list.current?.scrollToEnd({ animated: false });
  }, [position.endRequests]);

  function load(more: 'loadOlder' | 'loadNewer') {
    setFailedLoad(null);
    const loading = chat()[more](id);
    loading.catch(() => setFailedLoad(more));
  }

  if (entries.length === 0) {
    return (
      <EmptyState
        icon={MessageCircle}
        title={t('chat.noMessages')}
        message={t('chat.noMessagesHelp')}
      />
    );
  }
  const below = lowest < 0 ? [] : entries.slice(lowest + 1).filter(({ kind }) => kind !== 'time');
  const isBehind = timeline?.hasNewer || below.length > 1;
  const hasNews = unreadCount > 0 && seenSeq < (lastMessage?.seq ?? 0);

  return (
    <>
      {failedLoad && (
        <NoticeBar
          flush
          tone="danger"
          message={t('chat.olderFailed')}
          action={{ label: t('common.retry'), onPress: () => load(failedLoad) }}
        />
      )}
      <LegendList
        key={position.visit}
        ref={list}
        aria-label={t('chat.messages')}
        data={entries}
        keyExtractor={(entry) => entry.key}
        renderItem={renderItem}
        recycleItems={false}
        estimatedItemSize={88}
        {...startOf(position, entries)}
        maintainVisibleContentPosition
        maintainScrollAtEnd={!timeline?.hasNewer}
        maintainScrollAtEndThreshold={0.12}
        onStartReached={() => load('loadOlder')}
        onStartReachedThreshold={1}
        // Once it has told of one end, the list keeps quiet about a jump straight to the other.
        onEndReached={timeline?.hasNewer ? () => load('loadNewer') : undefined}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={({ viewableItems }) => setLowestKey(viewableItems.at(-1)?.key)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      />
      {isBehind && <LatestPill count={hasNews ? unreadCount : 0} onPress={onShowLatest} />}
    </>
  );
}

function LatestPill({ count, onPress }: { count: number; onPress: () => void }) {
  return (
    <YStack position="absolute" right="$md" bottom="$sm">
      <Pressable
        onPress={onPress}
        flexDirection="row"
        alignItems="center"
        gap="$xs"
        minHeight={TOUCH_TARGET}
        paddingHorizontal="$md"
        borderRadius="$full"
        borderWidth={1}
        borderColor="$hairline"
        backgroundColor="$surface"
      >
        <Icon icon={ChevronsDown} size={18} color="brand" />
        <Text variant="detail" tone="brand">
          {count > 0 ? t('chat.newMessages', { count }) : t('chat.toLatest')}
        </Text>
      </Pressable>
    </YStack>
  );
}
