import { quoteOf } from '@allone/domain/chat';
import { sumBy } from 'es-toolkit';
import { useStore } from 'zustand';

import { createChatStore, type ChatState } from './sync/state';

export const chatStore = createChatStore();

export function useChat<Value>(select: (state: ChatState) => Value): Value {
  return useStore(chatStore, select);
}

export function useConversation(id: string) {
  return useChat(({ conversations }) => conversations?.[id]);
}

/** The list stays, since it may hold read marks that the server has not heard of. */
export function forgetMessages() {
  chatStore.setState({ timelines: {} });
}

/** The number on the Chat tab, which leaves out muted chats. */
export function useUnreadCount(): number {
  return useChat(({ conversations = {} }) =>
    sumBy(Object.values(conversations), ({ muted, unreadCount }) => (muted ? 0 : unreadCount)),
  );
}

/** The quote of a message, if the device holds it. */
export function useQuote(conversationId: string, seq: number | undefined) {
  const quoted = useChat(({ timelines }) =>
    seq === undefined
      ? undefined
      : timelines[conversationId]?.messages.find((one) => one.seq === seq),
  );
  return quoted && quoteOf(quoted);
}
