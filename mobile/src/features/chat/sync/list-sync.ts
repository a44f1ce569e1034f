import type { Conversation, Message } from '@allone/domain/chat';
import { difference, omit, uniq } from 'es-toolkit';

import { takingTurns } from './in-turn';
import { isNotFound, type Device } from './state';
import { afterChange, afterReading, isReadThrough } from './summary';

const PAGE_SIZE = 200;

/** Keeps the list of conversations, with their previews and unread counts. */
export function createListSync({ userId, store, api, emit, heldIds, onLeft }: Device) {
  const inTurn = takingTurns();
  const all = () => store.getState().conversations;

  function put(changed: Conversation[]) {
    const entries = changed.map((conversation) => [conversation.id, conversation] as const);
    store.setState({ conversations: { ...all(), ...Object.fromEntries(entries) } });
  }

  /** What was read without a connection is told to the server now. */
  function keepingOwnMark(fetched: Conversation) {
    const seq = all()?.[fetched.id]?.readSeq ?? 0;
    if (seq <= fetched.readSeq || seq > fetched.lastSeq) return fetched;
    emit('message:read', { conversationId: fetched.id, seq });
    return afterReading(fetched, seq);
  }

  function forget(id: string) {
    const { conversations, timelines, readMarks } = store.getState();
    const wasKnown = conversations?.[id] !== undefined || heldIds().includes(id);
    store.setState({
      conversations: conversations && omit(conversations, [id]),
      timelines: omit(timelines, [id]),
      readMarks: omit(readMarks, [id]),
    });
    if (wasKnown) onLeft(id);
  }

  async function fetchOne(id: string) {
    try {
      put([keepingOwnMark(await api('GET /conversations/:id', { params: { id } }))]);
    } catch (error) {
      if (!isNotFound(error)) throw error;
      forget(id);
    }
  }

  async function fetchAll() {
    const fetched: Conversation[] = [];
    let cursor: string | undefined;
    do {
      const page = await api('GET /conversations', { query: { cursor, limit: PAGE_SIZE } });
      fetched.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    const known = uniq([...Object.keys(all() ?? {}), ...heldIds()]);
    put(fetched.map(keepingOwnMark));
    // One that moved between two pages is missing too, so ask before anything is thrown away.
    const listed = fetched.map(({ id }) => id);
    for (const id of difference(known, listed)) await fetchOne(id);
  }

  const fetchAgain = (id: string) => (all() ? fetchOne(id) : fetchAll());

  return {
    refreshAll: () => inTurn(fetchAll),
    refresh: (id: string) => inTurn(() => fetchAgain(id)),
    ensure: (id: string) => inTurn(async () => void (all()?.[id] ?? (await fetchAgain(id)))),

    apply: (message: Message) =>
      inTurn(async () => {
        const before = all()?.[message.conversationId];
        const after = before && afterChange(before, message, userId);
        if (!after) await fetchAgain(message.conversationId);
        else if (after !== before) put([after]);
      }),

    /** The person's own mark has moved, on this device or another. */
    applyMark: (id: string, seq: number) =>
      inTurn(async () => {
        const conversation = all()?.[id];
        if (conversation && isReadThrough(conversation, seq))
          put([afterReading(conversation, seq)]);
        else await fetchAgain(id);
      }),

    markRead(id: string, seq: number) {
      const conversation = all()?.[id];
      if (!conversation || seq <= conversation.readSeq) return;
      put([afterReading(conversation, seq)]);
      emit('message:read', { conversationId: id, seq });
    },
  };
}
