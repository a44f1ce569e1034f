import { write, type Feature } from '#platform/features/index';
import { createCourier, noticesQueued } from './delivery';
import { countUnread, getNotification, listNotifications, markRead } from './inbox';
import { forgetOldNotifications } from './notify';

// A feature adds a kind in three places: `notify` in its transaction, a provider of
// `notificationSubjects`, and the words in the app's catalogue. For `tasks.assigned` those are
// `notifications: { assigned: '{{actor}} assigned you a task' }` in `text/en/tasks.ts`.
export { notify, notifyEach, withdrawNotifications, type Notice } from './notify';
export { notificationSubjects, type SubjectSource } from './subjects';

export function notificationsFeature(): Feature {
  const { deliverQueuedNotices, stop } = createCourier();
  return {
    routes: {
      'GET /notifications': listNotifications,
      'GET /notifications/unread': countUnread,
      'GET /notifications/:id': (context, { params }) => getNotification(context, params.id),
      'POST /notifications/:id/read': write((change, { params }) => markRead(change, params.id)),
      'POST /notifications/read': write((change) => markRead(change)),
    },
    sweeps: [deliverQueuedNotices, forgetOldNotifications],
    provides: [noticesQueued.provide(deliverQueuedNotices)],
    stop,
  };
}
