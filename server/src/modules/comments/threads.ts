import type { CommentParent } from '@allone/domain/comments';
import type { NotificationKind } from '@allone/domain/notifications';
import { notFound } from '#platform/errors';
import { extensionPoint, type Change, type Reading } from '#platform/features/index';
import type { Audience } from '#platform/realtime/rooms';

/** A post or a task, as far as its comments need to know it. */
export interface Thread {
  /** Whether the actor may delete other people's comments. */
  moderates: boolean;
  /** Whose apps fetch again when a comment comes or goes. */
  audiences: Audience[];
  /** What they fetch besides the comments. */
  stalePaths: `/${string}`[];
  /** Who hears of each new comment, if they may see it. */
  followerIds(): Promise<string[]> | string[];
  /** Those of the people who may see it. */
  readersAmong(userIds: string[]): Promise<string[]> | string[];
  /** The notifications' kinds. Their subject is the parent. */
  notices: { commented: NotificationKind; mentioned: NotificationKind };
}

export const commentParents = extensionPoint<{
  type: CommentParent['parentType'];
  /** Throws `notFound` unless the actor may see it. Whoever may see it may comment. */
  open(context: Reading, id: string): Promise<Thread>;
}>();

export function openThread(context: Reading, { parentType, parentId }: CommentParent) {
  const parent = commentParents.providers(context).find(({ type }) => type === parentType);
  if (!parent) throw notFound('Record');
  return parent.open(context, parentId);
}

export function markThreadStale(change: Change, thread: Thread, { parentId }: CommentParent) {
  for (const audience of thread.audiences) {
    change.markStale(audience, `/comments/${parentId}`, ...thread.stalePaths);
  }
}
