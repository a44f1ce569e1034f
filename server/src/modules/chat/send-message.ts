import { mentionsOf, type MessageAck, type NewMessage } from '@allone/domain/chat';
import { compact } from 'es-toolkit';
import { claimMedia } from '#modules/media/index';
import { peopleByIds } from '#modules/staff/index';
import { lockRows } from '#platform/database/index';
import { conflict, invalid, notFound, type Refusal } from '#platform/errors';
import type { EventHandler, Staging, Writing } from '#platform/features/index';
import { appendMessage, type Content } from './append-message';
import { requireMembership } from './membership';
import { requireReadable } from './message-queries';
import type { Indexer } from './search/indexer';

export async function sendMessage(change: Writing, message: NewMessage) {
  const { text, imageKey, fileKey, forwardOfId } = message;
  const parts = compact([imageKey, fileKey, forwardOfId]);
  if (!text && parts.length === 0) throw invalid('text', 'Write a message first');
  if (parts.length > 1) throw invalid('fileKey', 'Send one image or file in each message');
  if (text && forwardOfId) throw invalid('text', 'A forwarded message keeps its own text');

  const content = forwardOfId
    ? await copyOf(change, forwardOfId, message.conversationId)
    : await contentOf(change, message);
  return appendMessage(change, message, content);
}

async function contentOf(change: Writing, message: NewMessage): Promise<Content> {
  const { conversationId, text, imageKey, fileKey, replyToId, mentionIds } = message;
  if (imageKey) await claimMedia(change, [imageKey], { kind: 'image', field: 'imageKey' });
  if (fileKey) await claimMedia(change, [fileKey], { kind: 'file', field: 'fileKey' });

  const quoted = replyToId ? await requireReadable(change, replyToId) : null;
  if (quoted && (quoted.conversationId !== conversationId || quoted.notice)) {
    throw notFound('Message');
  }
  const mentions = text?.includes('@')
    ? await findMentions(change, conversationId, text, mentionIds)
    : null;
  return { text: text || null, imageKey, fileKey, replyToSeq: quoted?.seq, mentions };
}

/** The names come from the staff list, so that a mention cannot show one person and alert another. */
export async function findMentions(
  change: Writing,
  conversationId: string,
  text: string,
  mentionIds: string[] = [],
) {
  const { type } = await requireMembership(change, conversationId);
  const people = await peopleByIds(change.db, mentionIds);
  if (mentionIds.some((id) => !people.has(id))) throw notFound('Person');
  const picked = [...people.values()].map(({ id, fullName }) => ({ userId: id, name: fullName }));
  const mentions = mentionsOf(text, picked, type);
  return mentions.length > 0 ? mentions : null;
}

async function copyOf(change: Writing, messageId: string, targetId: string): Promise<Content> {
  // Read again under the lock: a recall in between would take the file away.
  const { conversationId } = await requireReadable(change, messageId);
  await lockRows(change.db, 'conversations', [conversationId, targetId]);
  const { text, imageKey, fileKey, notice, recalledAt } = await requireReadable(change, messageId);
  if (notice || recalledAt !== null) throw conflict('recalled', 'This message is no longer there');
  return { text, imageKey, fileKey, isForwarded: true };
}

/** A repeat breaks the unique `tempId`, or fails sooner if the chat has changed since. */
async function firstSending({ db, actor }: Staging, tempId: string, error: unknown) {
  const first = await db
    .selectFrom('messages')
    .select(['id', 'seq'])
    .where('senderId', '=', actor.id)
    .where('tempId', '=', tempId)
    .executeTakeFirst();
  if (!first) throw error;
  return first;
}

function failedAck(refusal: Refusal, payload: unknown): MessageAck {
  const given = payload instanceof Object && 'tempId' in payload ? payload.tempId : '';
  const [problem = refusal.message] = Object.values(refusal.fields ?? {});
  const tempId = typeof given === 'string' ? given : '';
  const { status, code } = refusal;
  return { tempId, id: null, state: 'failed', status, code, message: problem };
}

export function sendHandler(indexer: Indexer): EventHandler<'message:send'> {
  return {
    async handle(context, message, sender) {
      const { tempId, conversationId } = message;
      const { id, seq } = await context
        .write((change) => sendMessage(change, message))
        .catch((error: unknown) => firstSending(context, tempId, error));
      sender.emit('message:ack', { tempId, id, state: 'sent', seq });
      indexer.expect(context.company, conversationId);
    },
    refuse: (refusal, payload, sender) => sender.emit('message:ack', failedAck(refusal, payload)),
  };
}
