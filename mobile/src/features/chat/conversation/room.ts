import type { Member, Message } from '@allone/domain/chat';
import { createContext, use } from 'react';

/** What the rows of an open conversation know and can ask for. */
export interface Room {
  /** Not the conversation itself, which changes with every message and would render every row. */
  isGroup: boolean;
  /** Undefined until they are needed and loaded. */
  members: Member[] | undefined;
  /** The message that was jumped to. */
  markedSeq: number | undefined;
  jumpTo: (seq: number) => void;
  show: (what: 'actions' | 'receipts' | 'forward' | 'gallery', message: Message) => void;
}

export const RoomContext = createContext<Room | null>(null);

export function useRoom(): Room {
  const room = use(RoomContext);
  if (!room) throw new Error('This belongs inside a conversation');
  return room;
}
