import { z } from 'zod';
import {
  date,
  id,
  instant,
  listOf,
  pageQuery,
  type RouteTable,
  type ServerEventTable,
} from '../wire';

/** A feature and what happened in it. The app words `tasks.assigned` by `tasks.notifications.assigned`. */
export type NotificationKind = `${string}.${string}`;

export const notificationSubject = z.object({
  title: z.string(),
  /** The screen that opens it, such as `/tasks/<id>`. */
  path: z.string(),
  /** The day that it is about, shown after the title. */
  date: date.optional(),
});
export type NotificationSubject = z.infer<typeof notificationSubject>;

export const notification = z.object({
  id,
  kind: z.string(),
  /** Who caused it. Null for timed work. */
  actor: z.object({ id, fullName: z.string(), avatarUrl: z.string().nullable() }).nullable(),
  /** Null once it is gone, or no longer the reader's to see. */
  subject: notificationSubject.nullable(),
  createdAt: instant,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notification>;

export const notificationRoutes = {
  'GET /notifications': {
    summary: "One's own notifications, newest first",
    query: pageQuery,
    reply: listOf(notification),
  },
  'GET /notifications/unread': {
    summary: 'How many are unread, counted up to 100',
    reply: z.object({ count: z.number() }),
  },
  'GET /notifications/:id': { summary: 'One notification', reply: notification },
  'POST /notifications/:id/read': { summary: 'Mark one as read' },
  'POST /notifications/read': { summary: 'Mark all as read' },
} satisfies RouteTable;

export const notificationServerEvents = {
  'notification:new': { summary: 'A notification was stored for you', payload: z.object({ id }) },
} satisfies ServerEventTable;
