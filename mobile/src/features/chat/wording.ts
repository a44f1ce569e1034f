import { quoteOf, type Conversation, type Message, type Quote } from '@allone/domain/chat';

import { nameOf } from '@/features/staff';
import { t } from '@/text';

const NAMES_IN_TITLE = 4;

export function titleOf({ title, faces }: Conversation): string {
  return title ?? faces.slice(0, NAMES_IN_TITLE).map(nameOf).join(', ');
}

export function wordsOfQuote({ kind, text }: Quote): string {
  const words = text?.replace(/\s+/g, ' ');
  if (kind === 'image' || kind === 'file')
    return `[${t(`chat.kinds.${kind}`)}] ${words ?? ''}`.trim();
  return words ?? t(`chat.kinds.${kind}`);
}

/** The line that stands for a notice or a recalled message, or null for any other. */
export function eventTextOf(message: Message, userId: string): string | null {
  const { notice, recalledAt, sender } = message;
  const isOwn = sender.id === userId;
  if (recalledAt)
    return isOwn ? t('chat.ownRecalled') : t('chat.recalledBy', { name: sender.fullName });
  if (!notice) return null;
  const { type, subject: names, more } = notice;
  const subject = more > 0 ? t('chat.andMore', { names, count: more }) : names;
  return t(`chat.notices.${type}`, { name: isOwn ? t('chat.you') : sender.fullName, subject });
}

export function previewOf({ type, lastMessage }: Conversation, userId: string): string {
  if (!lastMessage) return t('chat.noMessages');
  const text = wordsOfQuote(quoteOf(lastMessage));
  const name = lastMessage.senderId === userId ? t('chat.you') : lastMessage.sender.fullName;
  const isNamed = type === 'group' || lastMessage.senderId === userId;
  return eventTextOf(lastMessage, userId) ?? (isNamed ? t('chat.said', { name, text }) : text);
}
