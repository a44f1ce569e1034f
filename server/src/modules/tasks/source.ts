import type { TaskSource } from '@allone/domain/tasks';
import { findMessage } from '#modules/chat/index';
import type { Reading } from '#platform/features/index';

/** Anybody else must not learn even that the task came from a chat. */
export async function mayReadSource({ db, actor }: Reading, source: TaskSource) {
  const message = await findMessage(db, actor.id, source.messageId);
  return message?.conversationId === source.conversationId;
}
