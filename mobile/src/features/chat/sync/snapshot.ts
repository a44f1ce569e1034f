import { inListOrder, type ChatState, type Timeline } from './state';

const SAVED_CONVERSATIONS = 100;
const SAVED_MESSAGES = 30;
const ROOM_FOR_MESSAGES = 300_000;

export type Snapshot = Pick<ChatState, 'conversations' | 'timelines' | 'joinedSeqs'>;

/** What is kept on the device: the top of the list, and the end of as many chats as fit. */
export function snapshotOf({ conversations, timelines, joinedSeqs }: ChatState): Snapshot {
  if (!conversations) return { conversations, timelines: {}, joinedSeqs };
  const top = inListOrder(conversations).slice(0, SAVED_CONVERSATIONS);
  const ends: Record<string, Timeline> = {};
  let room = ROOM_FOR_MESSAGES;

  for (const { id } of top) {
    const timeline = timelines[id];
    if (!timeline || timeline.hasNewer) continue;
    const messages = timeline.messages.slice(-SAVED_MESSAGES);
    room -= JSON.stringify(messages).length;
    if (room < 0) break;
    const hasOlder = timeline.hasOlder || messages.length < timeline.messages.length;
    ends[id] = { ...timeline, messages, hasOlder };
  }
  return {
    conversations: Object.fromEntries(top.map((one) => [one.id, one])),
    timelines: ends,
    joinedSeqs,
  };
}
