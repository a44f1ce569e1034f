import { DAY } from '@allone/domain/calendar';
import { attempt } from 'es-toolkit';

import { createListeners } from '../listeners';
import { pushLocally } from './push-gateway';
import type { AlertPermission, PressListener, PushMessage, Reminder } from './types';

/** Timers overflow after 24 days. */
const FURTHEST_REMINDER = 20 * DAY;

const pressListeners = createListeners<PressListener>();
const shown = new Map<string, Notification>();
const timers = new Map<string, ReturnType<typeof setTimeout>[]>();

export const mayAskUnprompted = false;

export function alertPermission(): Promise<AlertPermission> {
  const permission = 'Notification' in window ? Notification.permission : 'denied';
  return Promise.resolve(permission === 'default' ? 'askable' : permission);
}

export async function askForAlerts() {
  await Notification.requestPermission();
}

export async function showAlert({ id, title, body, path }: PushMessage): Promise<boolean> {
  if (document.hasFocus() || (await alertPermission()) !== 'granted') return false;
  // Phones' browsers show notifications only from a service worker, and throw here.
  const [, alert] = attempt(() => new Notification(title, { body, tag: id }));
  if (!alert) return false;

  shown.set(id, alert);
  alert.onclick = () => {
    window.focus();
    alert.close();
    for (const open of pressListeners.all()) open({ id, path });
  };
  return true;
}

export function dismissAlert(id: string) {
  shown.get(id)?.close();
  return Promise.resolve();
}

/** In a browser they come only while the page is open. */
export function scheduleReminders(group: string, reminders: Reminder[]) {
  timers.get(group)?.forEach(clearTimeout);
  const now = Date.now();
  const coming = reminders.filter(({ at }) => at > now && at < now + FURTHEST_REMINDER);
  timers.set(
    group,
    coming.map((reminder) => setTimeout(() => pushLocally(reminder), reminder.at - now)),
  );
  return Promise.resolve();
}

export async function clearAlerts() {
  for (const group of timers.keys()) await scheduleReminders(group, []);
  for (const alert of shown.values()) alert.close();
  shown.clear();
}

export const onAlertPressed = pressListeners.add;
