import { tempIdAt, type NewMessage } from '@allone/domain/chat';
import { randomUUID } from 'expo-crypto';

import { uploadMedia } from '@/features/media';
import { api, ApiError, isTemporary, type Upload } from '@/platform/api';
import { defineQueue, openQueuedFile, useQueued, type OutboxItem } from '@/platform/outbox';
import { emit, onDisconnect, onServerEvent } from '@/platform/socket';
import { serverNow } from '@/platform/time';
import { t } from '@/text';

import type { Draft } from './drafts';
import { chat } from './session';
import { deliver, type Outcome } from './sync/deliver';

export interface Outgoing extends Partial<Draft> {
  conversationId: string;
  /** Describes the item's one file. It has a `key` once that is uploaded. */
  attachment?: { kind: 'image' | 'file'; width?: number; height?: number; key?: string };
  forwardOfId?: string;
}

export type Unsent = OutboxItem<Outgoing>;

const line = {
  emit,
  onServerEvent,
  onDisconnect,
  serverAnswers: () =>
    api('GET /me').then(
      () => true,
      (error: unknown) => !isTemporary(error),
    ),
};

export const messageQueue = defineQueue<Outgoing>('message', async (item, remember) => {
  const { payload, files } = item;
  let { attachment } = payload;
  if (attachment && files[0] && !attachment.key) {
    const { key } = await uploadMedia(await openQueuedFile(files[0]), attachment.kind);
    attachment = { ...attachment, key };
    await remember({ ...payload, attachment });
    if (!isStillQueued(item.id)) return;
  }

  const outcome = await deliver(line, toNewMessage(item.id, { ...payload, attachment }));
  if (outcome.state === 'sent') {
    // The waiting bubble goes only once the real one is there.
    return chat()
      .reach(payload.conversationId, outcome.seq)
      .catch(() => undefined);
  }
  if (attachment && outcome.state === 'failed' && outcome.code === 'not_found') {
    // The server removes uploads that stay unused, so a retry starts from the file.
    await remember({ ...payload, attachment: { ...attachment, key: undefined } });
  }
  throw errorOf(outcome);
});

/** It may be deleted during its upload. */
function isStillQueued(id: string): boolean {
  return messageQueue.items().some((item) => item.id === id);
}

function toNewMessage(tempId: string, outgoing: Outgoing): NewMessage {
  const { conversationId, text, mentions, replyTo, attachment, forwardOfId } = outgoing;
  return {
    tempId,
    conversationId,
    text,
    forwardOfId,
    replyToId: replyTo?.id,
    mentionIds: mentions?.map(({ userId }) => userId),
    [attachment?.kind === 'image' ? 'imageKey' : 'fileKey']: attachment?.key,
  };
}

/** The server is in trouble, or the session is ending: neither is the message's fault. */
const mayPassLater = (status: number) => status >= 500 || [401, 403, 426].includes(status);

function errorOf(outcome: Exclude<Outcome, { state: 'sent' }>) {
  if (outcome.state === 'failed' && outcome.status === 500) return new ApiError('refused', outcome);
  if (outcome.state === 'waiting' || (outcome.state === 'failed' && mayPassLater(outcome.status))) {
    return new ApiError('offline', { message: t('connection.unreachable') });
  }
  const message = outcome.state === 'failed' ? outcome.message : t('chat.timedOut');
  return new ApiError('refused', { status: 400, message });
}

export function queueMessage(payload: Outgoing, file?: Upload) {
  const id = tempIdAt(serverNow(), randomUUID());
  return messageQueue.add({ id, lane: payload.conversationId, payload, files: file && [file] });
}

export function useUnsent(conversationId: string): Unsent[] {
  return useQueued(messageQueue, ({ lane }) => lane === conversationId);
}
