import type { Instant } from '@allone/domain/calendar';
import type { Comment, CommentParent } from '@allone/domain/comments';
import type { Json } from './columns';

export interface CommentTables {
  comments: CommentParent & {
    id: string;
    authorId: string;
    text: string;
    mentions: Json<Comment['mentions']>;
    createdAt: Instant;
    /** Orders the comments of one instant as they were stored, which the app's own ids may not. */
    serial: string;
  };
}
