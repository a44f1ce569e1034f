import type { Conversation, Message } from '@allone/domain/chat';
import { difference, keyBy, mapValues, omit, uniq } from 'es-toolkit';

import { takingTurns } from './in-turn';
import { isNotFound, type Device } from './state';
import { afterChange, afterReading, isReadThrough } from './summary';

const PAGE_SIZE = 200;

/** Keeps the list of conversations, with their previews and unread counts. */
export function createListSync(device: Device) {
  const { userId, store, api, emit, heldIds, onLeft, onRejoined } = device;
  const inTurn = takingTurns();
  const all = () => store.getState().conversations;
  const knownIds = () => uniq([...Object.keys(store.getState().joinedSeqs), ...heldIds()]);

  function put(changed: Conversation[]) {
    store.setState({ conversations: { ...all(), ...keyBy(changed, ({ id }) => id) } });
  }

  /** Whoever is added again sees a chat from then on, so what was held of it before must go. */
  function putFetched(fetched: Conversation[]) {
    const { timelines, readMarks, joinedSeqs } = store.getState();
    const byId = keyBy(fetched.map(keepingOwnMark), ({ id }) => id);
    const rejoined = fetched
      .filter(({ id, joinedSeq }) => joinedSeq > (joinedSeqs[id] ?? joinedSeq))
      .map(({ id }) => id);
    store.setState({
      conversations: { ...all(), ...byId },
      joinedSeqs: { ...joinedSeqs, ...mapValues(byId, ({ joinedSeq }) => joinedSeq) },
      timelines: omit(timelines, rejoined),
      readMarks: omit(readMarks, rejoined),
    });
    for (const id of rejoined) onRejoined(id);
  }

  /** What was read without a connection is told to the server now. */
  function keepingOwnMark(fetched: Conversation) {
    const seq = all()?.[fetched.id]?.readSeq ?? 0;
    if (seq <= fetched.readSeq || seq > fetched.lastSeq) return fetched;
    emit('message:read', { conversationId: fetched.id, seq });
    return afterReading(fetched, seq);
  }

  function forget(id: string) {
    const { conversations, timelines, joinedSeqs, readMarks } = store.getState();
    const wasKnown = knownIds().includes(id);
    store.setState({
      conversations: conversations && omit(conversations, [id]),
      timelines: omit(timelines, [id]),
      joinedSeqs: omit(joinedSeqs, [id]),
      readMarks: omit(readMarks, [id]),
    });
    if (wasKnown) onLeft(id);
  }

  async function fetchOne(id: string) {
    try {
      putFetched([await api('GET /conversations/:id', { params: { id } })]);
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

    const known = knownIds();
    putFetched(fetched);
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
