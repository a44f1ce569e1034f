import type { Conversation, Message } from '@allone/domain/chat';
import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '@/platform/session';
import { withData } from '@/platform/query';
import { t } from '@/text';
import { AfterFirstFrame, Lagging } from '@/ui/deferred';
import { AboveKeyboard } from '@/ui/keyboard';
import { Loaded } from '@/ui/loaded';
import { NoticeBar } from '@/ui/notice-bar';
import { ScreenFrame } from '@/ui/screen-frame';
import { YStack } from '@/ui/stack';

import { Composer } from '../composer/composer';
import { EditComposer } from '../composer/edit-composer';
import { useUnsent } from '../message-queue';
import { useOnScreen } from '../on-screen';
import { useChat } from '../store';
import { useMembers } from '../use-members';
import { WithConversation, type Opening } from '../with-conversation';
import { titleOf } from '../wording';
import { AnnouncementBar } from './announcement-bar';
import { MessageList } from './message-list';
import { MessageOverlay, type Overlay } from './message-overlay';
import { RoomContext, type Room } from './room';
import { TypingLine } from './typing-line';
import { usePosition } from './use-position';

export function ConversationScreen() {
  return (
    <WithConversation>
      {(conversation, opening) => (
        <OpenConversation conversation={conversation} opening={opening} />
      )}
    </WithConversation>
  );
}

interface Props {
  conversation: Conversation;
  opening: Opening;
}

function OpenConversation({ conversation, opening }: Props) {
  const { id, type, memberCount } = conversation;
  const title = titleOf(conversation);

  return (
    <ScreenFrame
      title={type === 'group' ? t('chat.groupTitle', { title, count: memberCount }) : title}
      back="/chat"
      actions={[
        {
          label: t('chat.details'),
          icon: Ellipsis,
          onPress: () => router.push(`/chat/${id}/details`),
        },
      ]}
    >
      <AfterFirstFrame>
        <ConversationBody conversation={conversation} opening={opening} />
      </AfterFirstFrame>
    </ScreenFrame>
  );
}

function ConversationBody({ conversation, opening }: Props) {
  const { id, type, faces } = conversation;
  const { messageId } = useLocalSearchParams<{ messageId?: string }>();
  const userId = useAccount().user.id;
  const insets = useSafeAreaInsets();
  const isSeen = useOnScreen(id);
  const timeline = useChat(({ timelines }) => timelines[id]);
  const unsent = useUnsent(id);
  const hasSpoken = timeline?.messages.some(({ senderId }) => senderId === userId) ?? false;
  const members = useMembers(id, hasSpoken).data;
  const { position, jumpTo, jumpToEnd, scrollToEnd } = usePosition(id, messageId);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [editing, setEditing] = useState<Message | null>(null);

  const room: Room = {
    isGroup: type === 'group',
    members,
    markedSeq: typeof position?.at === 'number' ? position.at : undefined,
    jumpTo,
    show: (what, message) => setOverlay({ what, seq: message.seq }),
  };
  const showLatest = timeline?.hasNewer ? jumpToEnd : scrollToEnd;
  const leaver = type === 'direct' && faces[0]?.status === 'disabled' && faces[0];
  const shownAt = (timeline || unsent.length > 0) && position ? position : undefined;

  return (
    <RoomContext value={room}>
      <AnnouncementBar conversation={conversation} />

      <AboveKeyboard>
        {/* Squeezed to nothing as a window narrows, the list would lose its place. */}
        <YStack flex={1} minWidth={280}>
          <Loaded query={withData(opening, shownAt)}>
            {(at) => (
              // New rows are slow to place, so Send is answered first.
              <Lagging>
                <MessageList
                  position={at}
                  {...{ conversation, timeline, unsent, isSeen }}
                  onShowLatest={showLatest}
                />
              </Lagging>
            )}
          </Loaded>
        </YStack>
        <TypingLine conversationId={id} />
        {leaver ? (
          <NoticeBar
            flush
            tone="neutral"
            message={t('chat.partnerLeft', { name: leaver.fullName })}
          />
        ) : editing ? (
          <EditComposer key={editing.id} message={editing} onDone={() => setEditing(null)} />
        ) : (
          <Composer conversation={conversation} onSend={showLatest} />
        )}
      </AboveKeyboard>
      <YStack height={insets.bottom} backgroundColor="$bar" />

      {overlay && timeline && (
        <MessageOverlay
          conversation={conversation}
          overlay={overlay}
          messages={timeline.messages}
          onEdit={setEditing}
          onClose={() => setOverlay(null)}
        />
      )}
    </RoomContext>
  );
}
