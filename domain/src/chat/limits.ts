export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_TITLE_LENGTH = 80;
export const MAX_ANNOUNCEMENT_LENGTH = 1000;
export const MAX_GROUP_SIZE = 2000;
export const MAX_MENTIONS = 50;
export const MESSAGES_PER_MINUTE = 300;

/** What PostgreSQL's `integer` holds. */
export const MAX_SEQ = 2 ** 31 - 1;

/** A chat's unread messages are counted this far, as its badge stops at 99+. */
export const MAX_UNREAD_COUNT = 100;

/** How many people a record's `memberIds` and `readBy` name. The member list has them all. */
export const LISTED_PEOPLE = 20;

export const reactionEmojis = ['👍', '❤️', '😂', '😮', '😢', '🙏'] as const;
export type ReactionEmoji = (typeof reactionEmojis)[number];
