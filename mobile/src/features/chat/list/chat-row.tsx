import type { Conversation } from '@allone/domain/chat';
import { compact } from 'es-toolkit';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';

import { haptics } from '@/platform/device/haptics';
import { useAccount } from '@/platform/session';
import { useStamp } from '@/platform/time';
import { t } from '@/text';
import { Icon } from '@/ui/icon';
import { chooseAction } from '@/ui/overlay/ask';
import { Pressable } from '@/ui/pressable';
import { useOpenDetail } from '@/ui/split-view';
import { XStack, YStack } from '@/ui/stack';
import { SwipeActions } from '@/ui/swipe-actions';
import { Text } from '@/ui/text';

import { ConversationAvatar } from '../conversation-avatar';
import { useDraft } from '../drafts';
import { useUnsent } from '../message-queue';
import { changeSettings } from '../own-settings';
import { chat } from '../session';
import { previewOf, titleOf } from '../wording';
import { useOpenAmong } from './chat-path';

export function ChatRow({ conversation }: { conversation: Conversation }) {
  const selected = useOpenAmong([conversation.id]) !== undefined;
  const { flag, preview } = usePreview(conversation, selected);
  const { id, pinned, muted, unreadCount, lastMessage } = conversation;
  const open = useOpenDetail();
  const stamp = useStamp();
  const title = titleOf(conversation);
  const time = lastMessage && stamp.brief(lastMessage.sentAt);

  const actions = [
    {
      label: t(pinned ? 'chat.unpin' : 'chat.pin'),
      tone: 'info' as const,
      onPress: () => changeSettings(id, { pinned: !pinned }),
    },
    {
      label: t(muted ? 'chat.unmute' : 'chat.mute'),
      tone: 'warning' as const,
      onPress: () => changeSettings(id, { muted: !muted }),
    },
  ];

  async function showMenu() {
    haptics.selection();
    const markRead = {
      label: t('chat.markRead'),
      onPress: () => chat().markRead(id, lastMessage?.seq ?? 0),
    };
    const all = unreadCount > 0 ? [markRead, ...actions] : actions;
    const choices = all.map(({ label }) => ({ value: label, label }));
    const chosen = await chooseAction({ title, actions: choices });
    all.find(({ label }) => label === chosen)?.onPress();
  }

  const label = compact([
    title,
    unreadCount > 0 && t('chat.unread', { count: unreadCount }),
    flag,
    preview,
    time,
    pinned && t('chat.pinned'),
    muted && t('chat.muted'),
  ]).join(', ');

  return (
    <SwipeActions actions={actions}>
      <Pressable
        label={label}
        selected={selected}
        onPress={() => open(`/chat/${id}`)}
        onLongPress={showMenu}
        flexDirection="row"
        alignItems="center"
        gap="$md"
        minHeight={64}
        paddingVertical={10}
        paddingLeft="$md"
        paddingRight="$lg"
        backgroundColor={selected ? '$brandSoft' : pinned ? '$bar' : '$surface'}
      >
        <YStack>
          <ConversationAvatar conversation={conversation} badge={muted ? 0 : unreadCount} />
          {muted && unreadCount > 0 && <UnreadDot />}
        </YStack>
        <YStack flex={1}>
          <XStack alignItems="center" gap="$sm">
            <Text flex={1} numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" tone="secondary">
              {time}
            </Text>
          </XStack>
          <XStack alignItems="center" gap="$xs">
            {flag ? (
              <Text variant="detail" tone="danger">
                [{flag}]
              </Text>
            ) : null}
            <Text variant="detail" tone="secondary" flex={1} numberOfLines={1}>
              {preview}
            </Text>
            {muted && <Icon icon={BellOff} size={14} color="secondary" />}
            {pinned && <Icon icon={Pin} size={14} color="secondary" />}
          </XStack>
        </YStack>
      </Pressable>
    </SwipeActions>
  );
}

function UnreadDot() {
  return (
    <YStack
      position="absolute"
      top={-4}
      right={-4}
      width={10}
      height={10}
      borderRadius="$full"
      backgroundColor="$dangerFill"
    />
  );
}

/** The row's second line, with what most needs attention in front of it. */
function usePreview(conversation: Conversation, isOpen: boolean) {
  const userId = useAccount().user.id;
  const draft = useDraft(conversation.id).text.trim();
  const unsent = useUnsent(conversation.id);
  const failed = unsent.find(({ failure }) => failure !== null);
  const waiting = (failed ?? unsent.at(-1))?.payload;
  const preview = previewOf(conversation, userId);

  if (conversation.isMentioned && !failed) return { flag: t('chat.flags.mentioned'), preview };
  if (waiting && (failed || !isOpen)) {
    return {
      flag: t(failed ? 'chat.flags.failed' : 'chat.flags.sending'),
      preview: waiting.text ?? t(`chat.kinds.${waiting.attachment?.kind ?? 'text'}`),
    };
  }
  return draft && !isOpen ? { flag: t('chat.flags.draft'), preview: draft } : { preview };
}
