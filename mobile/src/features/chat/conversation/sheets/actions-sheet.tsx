import {
  mayEdit,
  mayRecall,
  reactionEmojis,
  type Conversation,
  type Message,
} from '@allone/domain/chat';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { Hairline } from '@/ui/hairline';
import { ChoiceButton } from '@/ui/overlay/choice-button';
import { Panel } from '@/ui/overlay/panel';
import { Pressable } from '@/ui/pressable';
import { XStack, YStack } from '@/ui/stack';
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
  tone?: 'danger';
}

export function ActionsSheet({ conversation, message, onEdit, onClose }: Props) {
  const { id, seq, text, conversationId, senderId, reactions } = message;
  const { show } = useRoom();
  const userId = useAccount().user.id;
  const closeAnd = (run: () => unknown) => () => {
    onClose();
    run();
  };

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
      tone: 'danger',
    },
  ]);

  return (
    <Panel shape="sheet" label={t('chat.actions')} onClose={onClose}>
      <ScrollView style={{ flexGrow: 0 }}>
        <XStack justifyContent="space-evenly" paddingVertical="$sm">
          {reactionEmojis.map((emoji) => {
            const isMine = reactions.some(
              (one) => one.emoji === emoji && one.userIds.includes(userId),
            );
            return (
              <Pressable
                key={emoji}
                label={t('chat.react', { emoji })}
                selected={isMine}
                onPress={closeAnd(() => toggleReaction(message, emoji, userId))}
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
        {choices.map(({ label, run, tone }) => (
          <YStack key={label}>
            <Hairline />
            <ChoiceButton label={label} tone={tone} onPress={closeAnd(run)} />
          </YStack>
        ))}
      </ScrollView>
      <YStack borderTopWidth={8} borderColor="$fill">
        <ChoiceButton label={t('common.cancel')} onPress={onClose} />
      </YStack>
    </Panel>
  );
}
