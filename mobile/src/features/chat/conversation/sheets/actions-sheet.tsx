import {
  mayEdit,
  mayRecall,
  reactionEmojis,
  type Conversation,
  type Message,
} from '@allone/domain/chat';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';

import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { ActionSheet } from '@/ui/overlay/action-sheet';
import { Pressable } from '@/ui/pressable';
import { XStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { changeDraft } from '../../drafts';
import { askToRecall, copyText, toggleReaction } from '../message-actions';
import { useRoom } from '../room';

interface Props {
  conversation: Conversation;
  message: Message;
  onEdit: (message: Message) => void;
  onClose: () => void;
}

interface Choice {
  label: string;
  run: () => unknown;
  danger?: boolean;
}

export function ActionsSheet({ conversation, message, onEdit, onClose }: Props) {
  const { id, seq, text, conversationId, senderId } = message;
  const { show } = useRoom();
  const userId = useAccount().user.id;

  const choices = compact<Choice | false>([
    { label: t('chat.reply'), run: () => changeDraft(conversationId, { replyTo: { id, seq } }) },
    text !== null && { label: t('chat.copy'), run: () => copyText(text) },
    { label: t('chat.forward'), run: () => show('forward', message) },
    text !== null && {
      label: t('chat.makeTask'),
      run: () => router.push(`/tasks/new?conversationId=${conversationId}&messageId=${id}`),
    },
    senderId === userId &&
      conversation.type === 'group' && {
        label: t('chat.whoRead'),
        run: () => show('receipts', message),
      },
    mayEdit(message, userId) && { label: t('common.edit'), run: () => onEdit(message) },
    mayRecall(message, conversation, userId) && {
      label: t('chat.recall'),
      run: () => askToRecall(message),
      danger: true,
    },
  ]);

  function answer(chosen: string | null) {
    onClose();
    choices.find(({ label }) => label === chosen)?.run();
  }

  return (
    <ActionSheet
      title={t('chat.actions')}
      header={<Emojis message={message} onChosen={onClose} />}
      actions={choices.map(({ label, danger }) => ({ value: label, label, danger }))}
      answer={answer}
    />
  );
}

function Emojis({ message, onChosen }: { message: Message; onChosen: () => void }) {
  const userId = useAccount().user.id;

  function react(emoji: (typeof reactionEmojis)[number]) {
    onChosen();
    toggleReaction(message, emoji, userId);
  }

  return (
    <XStack justifyContent="space-evenly" paddingVertical="$sm">
      {reactionEmojis.map((emoji) => {
        const isMine = message.reactions.some(
          (one) => one.emoji === emoji && one.userIds.includes(userId),
        );
        return (
          <Pressable
            key={emoji}
            label={t('chat.react', { emoji })}
            selected={isMine}
            onPress={() => react(emoji)}
            width={48}
            height={48}
            alignItems="center"
            justifyContent="center"
            borderRadius="$full"
            backgroundColor={isMine ? '$brandWash' : undefined}
          >
            <Text variant="figure" maxFontSizeMultiplier={1}>
              {emoji}
            </Text>
          </Pressable>
        );
      })}
    </XStack>
  );
}
