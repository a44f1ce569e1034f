import { z } from 'zod';
import { media } from '../media/contract';
import { person } from '../staff/contract';
import { id, instant } from '../wire';
import { MAX_SEQ, reactionEmojis } from './limits';

/** The number of a change within its conversation, counted from 1. */
export const seq = z.int().min(0).max(MAX_SEQ);

/** What happened to a group. It takes its place among the messages. */
export const notice = z.object({
  type: z.enum(['added', 'removed', 'left', 'renamed', 'announced', 'handedOver']),
  /** The people's names, or the new title. */
  subject: z.string(),
  /** How many people it concerns besides those named. */
  more: z.int(),
});
export type Notice = z.infer<typeof notice>;

export const quote = z.object({
  seq,
  /** `hidden` is a message from before the reader joined. */
  kind: z.enum(['text', 'image', 'file', 'recalled', 'hidden']),
  senderName: z.string().nullable(),
  text: z.string().nullable(),
});
export type Quote = z.infer<typeof quote>;

export const reaction = z.object({ emoji: z.enum(reactionEmojis), userIds: z.array(id) });
export type Reaction = z.infer<typeof reaction>;

export const message = z.object({
  id,
  conversationId: id,
  seq,
  /** The number of its latest change: `seq` until it is edited, recalled or reacted to. */
  version: seq,
  tempId: z.string(),
  senderId: id,
  sender: person,
  text: z.string().nullable(),
  imageUrl: z.string().nullable(),
  attachment: media.nullable(),
  mentions: z.array(z.object({ userId: z.string(), name: z.string() })),
  replyTo: quote.nullable(),
  isForwarded: z.boolean(),
  reactions: z.array(reaction),
  notice: notice.nullable(),
  sentAt: instant,
  editedAt: instant.nullable(),
  recalledAt: instant.nullable(),
  state: z.literal('sent'),
  /** In history only, for direct chats and one's own messages: up to 20 of the readers. */
  readBy: z.array(id),
});
export type Message = z.infer<typeof message>;

export const conversationActions = ['addMembers', 'manage', 'announce', 'leave'] as const;
export type ConversationAction = (typeof conversationActions)[number];

/** A conversation as one member sees it. */
export const conversation = z.object({
  id,
  companyId: id,
  type: z.enum(['direct', 'group']),
  title: z.string().nullable(),
  announcement: z.string().nullable(),
  ownerId: id.nullable(),
  /** Set for the group that follows a department. */
  departmentId: id.nullable(),
  /** The first 20. */
  memberIds: z.array(id),
  memberCount: z.int(),
  /** The other person of a direct chat, or up to nine of a group. */
  faces: z.array(person),
  lastMessage: message.nullable(),
  lastMessageAt: instant,
  lastSeq: seq,
  /** The first change that this member may see. */
  joinedSeq: seq,
  readSeq: seq,
  unreadCount: z.int(),
  /** An unread message mentions this member. */
  isMentioned: z.boolean(),
  pinned: z.boolean(),
  muted: z.boolean(),
  actions: z.array(z.enum(conversationActions)),
});
export type Conversation = z.infer<typeof conversation>;

export const member = person.extend({ joinedSeq: seq, readSeq: seq });
export type Member = z.infer<typeof member>;
