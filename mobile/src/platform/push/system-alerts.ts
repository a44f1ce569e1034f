import { limitAsync } from 'es-toolkit';
import * as Notifications from 'expo-notifications';

import type { AlertPermission, PressListener, PushMessage, Reminder } from './types';

// Local notifications only: no push token is ever asked for.

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** A browser lets a page ask only after a press. */
export const mayAskUnprompted: boolean = true;

export async function alertPermission(): Promise<AlertPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export async function askForAlerts() {
  await Notifications.requestPermissionsAsync();
}

const contentOf = ({ title, body, path }: PushMessage) => ({ title, body, data: { path } });

/** Resolves to whether the system showed it. */
export async function showAlert(message: PushMessage): Promise<boolean> {
  if ((await alertPermission()) !== 'granted') return false;
  const content = contentOf(message);
  await Notifications.scheduleNotificationAsync({ identifier: message.id, content, trigger: null });
  return true;
}

/** Takes a message that was shown out of the tray. */
export const dismissAlert = (id: string) => Notifications.dismissNotificationAsync(id);

const oneAtATime = limitAsync((work: () => Promise<void>) => work(), 1);

/** Replaces the reminders of one group, such as `shifts`. iOS keeps only the soonest 64 in all. */
export function scheduleReminders(group: string, reminders: Reminder[]) {
  return oneAtATime(async () => {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(`${group}/`)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
    for (const reminder of reminders.filter(({ at }) => at > Date.now())) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${group}/${reminder.id}`,
        content: contentOf(reminder),
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: reminder.at },
      });
    }
  });
}

export function clearAlerts() {
  return oneAtATime(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });
}

/** Also tells of the press that started the app. */
export function onAlertPressed(open: PressListener): () => void {
  function follow(response: Notifications.NotificationResponse | null) {
    const request = response?.notification.request;
    const path = request?.content.data?.path;
    if (!request || typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open({ id: request.identifier, path });
  }
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
