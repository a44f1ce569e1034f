import { z } from 'zod';
import { mediaKey } from '../media/contract';
import {
  clearable,
  id,
  listOf,
  pageQuery,
  requiredText,
  text,
  type ClientEventTable,
  type RouteTable,
  type ServerEventTable,
} from '../wire';
import {
  MAX_ANNOUNCEMENT_LENGTH,
  MAX_GROUP_SIZE,
  MAX_MENTIONS,
  MAX_MESSAGE_LENGTH,
  MAX_TITLE_LENGTH,
  MESSAGES_PER_MINUTE,
  reactionEmojis,
} from './limits';
import { conversation, member, message, seq } from './records';

const querySeq = z.coerce.number<number | string>().pipe(seq);
const memberIds = z.array(id).max(MAX_GROUP_SIZE, 'A group has at most 2,000 members');
const mentionIds = z.array(id).max(MAX_MENTIONS, 'Mention at most 50 people').optional();

export const groupFields = z.object({
  title: requiredText(MAX_TITLE_LENGTH).optional(),
  announcement: clearable(text(MAX_ANNOUNCEMENT_LENGTH)),
  ownerId: id.optional(),
});

const history = listOf(message).extend({
  /** The messages are current as of this change. */
  lastSeq: seq,
  hasNewer: z.boolean(),
});
export type History = z.infer<typeof history>;

export const chatRoutes = {
  'GET /conversations': {
    summary: "One's own conversations, the latest first",
    query: pageQuery,
    reply: listOf(conversation),
  },
  'GET /conversations/:id': { summary: 'One conversation', reply: conversation },
  'POST /conversations': {
    summary: 'Start a group, or get the direct chat with one person. The caller is a member',
    body: z.object({
      id: id.optional(),
      type: z.enum(['direct', 'group']),
      memberIds,
      title: clearable(text(MAX_TITLE_LENGTH)),
    }),
    reply: conversation,
    perMinute: 120,
  },
  'PATCH /conversations/:id': {
    summary: 'Rename a group, set its announcement or hand it over',
    body: groupFields,
  },
  'PATCH /conversations/:id/settings': {
    summary: 'Pin or mute a conversation for oneself',
    body: z.object({ pinned: z.boolean().optional(), muted: z.boolean().optional() }),
  },
  'GET /conversations/:id/members': {
    summary: 'All members by name, with their read marks',
    reply: listOf(member),
  },
  'POST /conversations/:id/members': {
    summary: 'Add people to a group. They see its messages from now on',
    body: z.object({ memberIds: memberIds.min(1, 'Choose somebody') }),
  },
  'DELETE /conversations/:id/members/:userId': { summary: 'Leave a group, or remove a member' },
  'GET /conversations/:id/messages': {
    summary: 'Newest first: the latest messages, or those below `cursor`, or those just `after`',
    query: pageQuery.extend({ cursor: querySeq.optional(), after: querySeq.optional() }),
    reply: history,
  },
  'GET /conversations/:id/changes': {
    summary: 'The messages sent or changed after a change. Past 200, `items` is null: start afresh',
    query: z.object({ after: querySeq }),
    reply: z.object({ items: z.array(message).nullable(), lastSeq: seq }),
  },
  'GET /messages': {
    summary: 'Search the messages that one may read, newest first',
    query: pageQuery.extend({ q: requiredText(200), conversationId: id.optional() }),
    reply: listOf(message),
  },
  'GET /messages/:id': { summary: 'One message', reply: message },
  'PATCH /messages/:id': {
    summary: "Edit the text of one's own message",
    body: z.object({ text: requiredText(MAX_MESSAGE_LENGTH), mentionIds }),
    reply: message,
  },
  'POST /messages/:id/recall': { summary: 'Erase a message for everyone', reply: message },
  'PUT /messages/:id/reactions': {
    summary: "Add or take back one's own reaction",
    body: z.object({ emoji: z.enum(reactionEmojis), on: z.boolean() }),
    reply: message,
  },
} satisfies RouteTable;

const newMessage = z.object({
  tempId: requiredText(100),
  conversationId: id,
  text: text(MAX_MESSAGE_LENGTH).nullish(),
  imageKey: mediaKey.nullish(),
  fileKey: mediaKey.nullish(),
  replyToId: id.nullish(),
  /** Sends a copy of this message in place of a text or an upload. */
  forwardOfId: id.nullish(),
  mentionIds,
});
export type NewMessage = z.infer<typeof newMessage>;

export const chatClientEvents = {
  'message:send': {
    summary: 'Send a message. A repeat of its `tempId` is answered with the first one',
    payload: newMessage,
    perMinute: MESSAGES_PER_MINUTE,
  },
  'message:read': {
    summary: 'Move the read mark forward to `seq`, or to the end',
    payload: z.object({ conversationId: id, seq: seq.optional() }),
  },
  'message:typing': {
    summary: 'Tell the others in a small conversation that one is typing',
    payload: z.object({ conversationId: id }),
    perMinute: 60,
  },
} satisfies ClientEventTable;

const ack = z.discriminatedUnion('state', [
  z.object({ tempId: z.string(), id, state: z.literal('sent'), seq }),
  z.object({
    tempId: z.string(),
    id: z.null(),
    state: z.literal('failed'),
    /** As an HTTP reply would have it. */
    status: z.int(),
    code: z.string(),
    message: z.string(),
  }),
]);
export type MessageAck = z.infer<typeof ack>;

export const chatServerEvents = {
  'message:ack': { summary: 'The answer to `message:send`', payload: ack },
  'message:new': { summary: 'A message, to all members, the sender too', payload: message },
  'message:changed': { summary: 'A message was edited, recalled or reacted to', payload: message },
  'message:read': {
    summary: 'A read mark moved. It goes to the reader, and to the authors of what was read',
    payload: z.object({ conversationId: id, userId: id, seq }),
  },
  'message:typing': {
    summary: 'Somebody is typing',
    payload: z.object({ conversationId: id, userId: id, name: z.string() }),
  },
  'conversation:changed': {
    summary: 'One has joined or left a conversation, or its settings changed: fetch it again',
    payload: z.object({ conversationId: id }),
  },
} satisfies ServerEventTable;
