import type { Instant } from '@allone/domain/calendar';
import type { NotificationKind } from '@allone/domain/notifications';

export interface NotificationTables {
  /** Ids and no text, so that a notification tells no more than its reader may see today. */
  notifications: {
    userId: string;
    /** The same for everyone who was told at once. */
    id: string;
    kind: NotificationKind;
    subjectId: string;
    actorId: string | null;
    createdAt: Instant;
    readAt: Instant | null;
  };
}
