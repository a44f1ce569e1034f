import type { Instant } from '@allone/domain/calendar';
import type { Reaction, ReactionCounts } from '@allone/domain/feed';
import type { Json } from './columns';

export interface FeedTables {
  posts: {
    id: string;
    /** Orders the posts of one millisecond. The id may be the app's own, and so random. */
    serial: string;
    authorId: string;
    text: string;
    /** Set on a recognition, and only there. */
    honoreeId: string | null;
    recognitionTitle: string | null;
    /** Kept with the post, so that a page costs the same however many have reacted. */
    reactionCounts: Json<ReactionCounts>;
    createdAt: Instant;
  };
  postImages: { postId: string; position: number; mediaKey: string };
  postReactions: { postId: string; userId: string; reaction: Reaction };
}
