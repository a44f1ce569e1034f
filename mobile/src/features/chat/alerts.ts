import { countsAsUnread, quoteOf, type Message } from '@allone/domain/chat';

import { dismissAlert, pushLocally } from '@/platform/push';
import { currentAccount } from '@/platform/session';
import { t } from '@/text';

import { onScreen, THE_LIST } from './on-screen';
import { chatStore } from './store';
import { titleOf, wordsOfQuote } from './wording';

const alertIdOf = (conversationId: string) => `chat/${conversationId}`;

/** Notifies of somebody else's new message, unless its chat is muted or in view. */
export function alertOf(message: Message) {
  const { conversationId: id, seq, sender } = message;
  const conversation = chatStore.getState().conversations?.[id];
  const isNews = countsAsUnread(message, currentAccount()?.user.id ?? '');
  if (!conversation || !isNews || conversation.muted || seq <= conversation.readSeq) return;
  if (onScreen.has(id) || onScreen.has(THE_LIST)) return;

  const name = sender.fullName;
  pushLocally({
    id: alertIdOf(id),
    title:
      conversation.type === 'direct'
        ? t('chat.pushDirect', { name })
        : t('chat.pushGroup', { name, title: titleOf(conversation) }),
    body: wordsOfQuote(quoteOf(message)),
    path: `/chat/${id}`,
  });
}

export function withdrawAlert(conversationId: string) {
  void dismissAlert(alertIdOf(conversationId));
}
