import type { Instant } from '@allone/domain/calendar';
import type { Notice, Reaction } from '@allone/domain/chat';
import type { Mention } from '@allone/domain/mentions';
import type { Generated } from 'kysely';
import type { Json } from './columns';

export interface ChatTables {
  conversations: {
    id: string;
    type: 'direct' | 'group';
    /** A direct chat's two ids in order, which makes it unique. */
    pair: string | null;
    /** A department's group also has the department's id as its own. */
    departmentId: string | null;
    ownerId: string | null;
    title: string | null;
    announcement: string | null;
    memberCount: Generated<number>;
    /** The first members' ids, joined by spaces. For most chats that is all of them. */
    firstMembers: Generated<string>;
    lastSeq: Generated<number>;
    lastMessageSeq: Generated<number>;
    lastMessageAt: Instant;
    /** The word index holds the messages up to this one. */
    indexedSeq: Generated<number>;
  };
  conversationMembers: {
    conversationId: string;
    userId: string;
    joinedSeq: number;
    readSeq: number;
    pinned: Generated<boolean>;
    muted: Generated<boolean>;
  };
  messages: {
    conversationId: string;
    seq: number;
    id: string;
    senderId: string;
    tempId: string;
    sentAt: Instant;
    /** The number of its latest edit, recall or reaction. */
    changedSeq: number | null;
    editedAt: Instant | null;
    recalledAt: Instant | null;
    replyToSeq: number | null;
    isForwarded: Generated<boolean>;
    imageKey: string | null;
    fileKey: string | null;
    notice: Json<Notice | null>;
    mentions: Json<Mention[] | null>;
    /** The mentions' ids, joined by spaces, in a form that an index can hold. */
    mentionedIds: string | null;
    reactions: Json<Reaction[] | null>;
    text: string | null;
  };
}
