import { isSaid, mayEdit, mayRecall, seenFrom, withReaction } from '@allone/domain/chat';
import { compact } from 'es-toolkit';
import { removeUnreferenced } from '#modules/media/index';
import { conflict, forbidden } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { reindex } from '#platform/search/index';
import { announce, jsonOrNull, mentionColumns } from './append-message';
import { lockMembership, membersSince } from './membership';
import { presentOne, requireReadable, type MessageRow } from './message-queries';
import { indexEntryOf } from './search/index-entry';
import { findMentions } from './send-message';

async function lockMessage(change: Writing, id: string) {
  const { conversationId } = await requireReadable(change, id);
  const conversation = await lockMembership(change, conversationId);
  const row = await requireReadable(change, id);
  const message = seenFrom(row.joinedSeq, await presentOne(change.db, row));
  return { conversation, row, message };
}

type Locked = Awaited<ReturnType<typeof lockMessage>>;

/** Gives the change its number, and tells the members who can see the message. */
async function save(change: Writing, { conversation, row }: Locked, changes: Partial<MessageRow>) {
  const { db } = change;
  const { conversationId, seq } = row;
  const changedSeq = conversation.lastSeq + 1;
  const after = { ...row, ...changes, changedSeq };
  await db
    .updateTable('conversations')
    .set({ lastSeq: changedSeq })
    .where('id', '=', conversationId)
    .execute();
  await db
    .updateTable('messages')
    .set({
      ...changes,
      changedSeq,
      notice: undefined,
      ...mentionColumns(after),
      reactions: jsonOrNull(after.reactions),
    })
    .where('conversationId', '=', conversationId)
    .where('seq', '=', seq)
    .execute();
  if (after.text !== row.text && seq <= conversation.indexedSeq) {
    await reindex(db, [{ ...indexEntryOf(row), before: row.text, after: after.text }]);
  }

  const message = await presentOne(db, after);
  await announce(change, 'message:changed', message, await membersSince(db, conversationId, seq));
  return seenFrom(conversation.joinedSeq, message);
}

const gone = () => conflict('recalled', 'This message is no longer there');

export async function editMessage(
  change: Writing,
  { params, body }: Pick<Input<'PATCH /messages/:id'>, 'params' | 'body'>,
) {
  const locked = await lockMessage(change, params.id);
  const { message } = locked;
  if (!isSaid(message)) throw gone();
  if (!mayEdit(message, change.actor.id)) throw forbidden('You can edit only what you wrote');
  if (message.text === body.text) return message;

  const mentions = await findMentions(change, message.conversationId, body.text, body.mentionIds);
  return save(change, locked, { text: body.text, mentions, editedAt: change.now });
}

export async function recallMessage(
  change: Writing,
  { params }: Pick<Input<'POST /messages/:id/recall'>, 'params'>,
) {
  const { actor, services, company, now } = change;
  const locked = await lockMessage(change, params.id);
  const { conversation, row, message } = locked;
  if (message.recalledAt) return message;
  if (!mayRecall(message, conversation, actor.id)) {
    throw forbidden("Only its sender and the group's owner can recall a message");
  }

  const keys = compact([row.imageKey, row.fileKey]);
  if (keys.length > 0) {
    change.afterCommit(async () => {
      await removeUnreferenced(services.unattended(company), keys, now + 1);
    });
  }
  return save(change, locked, {
    text: null,
    imageKey: null,
    fileKey: null,
    mentions: null,
    reactions: null,
    replyToSeq: null,
    recalledAt: now,
  });
}

export async function react(
  change: Writing,
  { params, body }: Pick<Input<'PUT /messages/:id/reactions'>, 'params' | 'body'>,
) {
  const locked = await lockMessage(change, params.id);
  const { message } = locked;
  if (!isSaid(message)) throw gone();
  const reactions = withReaction(message.reactions, { ...body, userId: change.actor.id });
  return reactions === message.reactions ? message : save(change, locked, { reactions });
}
