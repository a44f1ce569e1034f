import type { Message, ReactionEmoji } from '@allone/domain/chat';
import { setStringAsync } from 'expo-clipboard';

import { api } from '@/platform/api';
import { t } from '@/text';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';

import { chat } from '../session';

export function toggleReaction({ id, reactions }: Message, emoji: ReactionEmoji, userId: string) {
  const on = !reactions.some((one) => one.emoji === emoji && one.userIds.includes(userId));
  api('PUT /messages/:id/reactions', { params: { id }, body: { emoji, on } })
    .then(chat().receive)
    .catch(showFailure);
}

export function copyText(text: string) {
  setStringAsync(text).then(() => toast.success(t('chat.copied')), showFailure);
}

export async function askToRecall({ id }: Message) {
  const question = { title: t('chat.recallQuestion'), message: t('chat.recallHelp') };
  if (!(await confirm({ ...question, confirmLabel: t('chat.recall'), danger: true }))) return;
  await api('POST /messages/:id/recall', { params: { id } })
    .then(chat().receive)
    .catch(showFailure);
}
