import type { Conversation, Message } from '@allone/domain/chat';
import { createStore } from 'zustand/vanilla';

import type { api } from '@/platform/api';
import type { emit } from '@/platform/socket';

// This folder imports only types from the app, so tests run it in Node against a real server.

/** An unbroken stretch of a conversation's messages, oldest first. */
export interface Timeline {
  messages: Message[];
  /** Every change up to this one has been applied. */
  syncedSeq: number;
  hasOlder: boolean;
  hasNewer: boolean;
}

export interface ChatState {
  /** Undefined until the list has been fetched or restored. */
  conversations: Record<string, Conversation> | undefined;
  timelines: Record<string, Timeline>;
  /** Where each membership began. Unlike the list, it is saved whole, so that no removal is missed. */
  joinedSeqs: Record<string, number>;
  /** Others' read marks as the socket told them, by conversation and person. */
  readMarks: Record<string, Record<string, number>>;
}

export const createChatStore = () =>
  createStore<ChatState>(() => ({
    conversations: undefined,
    timelines: {},
    joinedSeqs: {},
    readMarks: {},
  }));

export type ChatStore = ReturnType<typeof createChatStore>;

/** What the sync needs of its device. */
export interface Device {
  userId: string;
  store: Pick<ChatStore, 'getState' | 'setState'>;
  api: typeof api;
  emit: typeof emit;
  /** The conversations of which it holds something besides messages, such as a draft. */
  heldIds: () => string[];
  /** The person is no longer a member. */
  onLeft: (conversationId: string) => void;
  /** The person was removed and added again, and the device heard of neither. */
  onRejoined: (conversationId: string) => void;
}

/** By the code, since a proxy may answer 404 while the server is away. */
export function isNotFound(error: unknown) {
  return error instanceof Error && 'code' in error && error.code === 'not_found';
}

/** Pinned first, and then the latest. */
export function inListOrder(conversations: Record<string, Conversation>): Conversation[] {
  return Object.values(conversations).sort(
    (a, b) =>
      Number(b.pinned) - Number(a.pinned) ||
      Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt),
  );
}
