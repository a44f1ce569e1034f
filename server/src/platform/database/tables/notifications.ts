import type { Instant } from '@allone/domain/calendar';
import type { NotificationKind } from '@allone/domain/notifications';
import type { Json } from './columns';

/** Ids and no text, so that a notification tells no more than its reader may see today. */
export interface StoredNotice {
  /** The same for everyone who was told at once. */
  id: string;
  kind: NotificationKind;
  subjectId: string;
  actorId: string | null;
  createdAt: Instant;
}

export interface NotificationTables {
  notifications: StoredNotice & { userId: string; readAt: Instant | null };
  /** People who are yet to be told of a notice for very many. */
  queuedNotices: StoredNotice & { part: number; userIds: Json<string[]> };
}
