import { randomUUID } from 'node:crypto';
import type { SentEvent } from '@allone/domain/contract';
import type { TestPerson } from './test-company';

export function startDirect(one: TestPerson, other: { id: string }) {
  return one.call('POST /conversations', { body: { type: 'direct', memberIds: [other.id] } });
}

export function startGroup(owner: TestPerson, others: { id: string }[], title = 'Launch') {
  const memberIds = others.map(({ id }) => id);
  return owner.call('POST /conversations', { body: { type: 'group', title, memberIds } });
}

type Content = string | Partial<SentEvent<'message:send'>>;

/** A person's open socket, with ways to write in a conversation. */
export async function chatAs(person: TestPerson) {
  const socket = await person.connect();

  /** The ack, whether it says sent or failed. */
  async function attempt({ id: conversationId }: { id: string }, content: Content) {
    const fields = typeof content === 'string' ? { text: content } : content;
    const message = { tempId: randomUUID(), conversationId, ...fields };
    await socket.send('message:send', message);
    return socket.next('message:ack', ({ tempId }) => tempId === message.tempId);
  }

  return {
    ...socket,
    attempt,
    async say(conversation: { id: string }, content: Content) {
      const ack = await attempt(conversation, content);
      if (ack.state === 'failed') throw new Error(`message:send: ${ack.message}`);
      return ack;
    },
  };
}
