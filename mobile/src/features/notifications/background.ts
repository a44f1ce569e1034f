import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { api } from '@/platform/api';
import {
  alertPermission,
  askForAlerts,
  clearAlerts,
  mayAskUnprompted,
  onAlertPressed,
  pushGateway,
  pushLocally,
  showAlert,
  type PushMessage,
} from '@/platform/push';
import { markStale } from '@/platform/query';
import { onSignOut, useAccount } from '@/platform/session';
import { useServerEvent } from '@/platform/socket';
import { toast } from '@/ui/overlay/toast';

import { wordsOf } from './wording';

/** Starts the id of a message that is also in the inbox, unlike a chat message or a reminder. */
const STORED = 'inbox/';

onSignOut(clearAlerts);

/** Passes new notifications to the gateway, and shows whatever comes out of it. */
export function useNotificationBackground() {
  const userId = useAccount().user.id;

  useEffect(() => {
    pushGateway.register(userId);
    if (mayAskUnprompted) void askOnce();
    return () => pushGateway.unregister();
  }, [userId]);

  useEffect(() => pushGateway.onNotification((message) => void show(message)), []);
  useEffect(() => onAlertPressed(open), []);

  useServerEvent('notification:new', ({ id }) => {
    void markStale(['/notifications']);
    // If this fails, the notification is still in the inbox.
    announce(id).catch(() => {});
  });
}

async function askOnce() {
  if ((await alertPermission()) === 'askable') await askForAlerts();
}

async function announce(id: string) {
  const notification = await api('GET /notifications/:id', { params: { id } });
  const { subject } = notification;
  if (subject) pushLocally({ id: STORED + id, path: subject.path, ...wordsOf(notification) });
}

function open({ id, path }: Pick<PushMessage, 'id' | 'path'>) {
  router.navigate(path as Href);
  if (!id.startsWith(STORED)) return;
  // If this fails, it only stays unread.
  api('POST /notifications/:id/read', { params: { id: id.slice(STORED.length) } }).catch(() => {});
}

async function show(message: PushMessage) {
  if (!(await showAlert(message))) toast.info(message.title);
}
