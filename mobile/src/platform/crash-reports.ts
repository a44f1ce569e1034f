import { MAX_CRASH_MESSAGE, MAX_CRASH_STACK, type CrashReport } from '@allone/domain/operations';
import { Platform } from 'react-native';

import { api, ApiError, isTemporary } from './api';
import { appVersion } from './app-version';
import { onUncaughtError } from './device/uncaught-errors';
import { accountStorage } from './session';
import { isLive, onConnect } from './socket';

const KEY = 'crash-report';

const alreadyReported = new Set<string>();

/** Tells the app's own server of crashes, and nobody else. */
export function reportCrashes() {
  onUncaughtError(reportCrash);
  onConnect(sendSavedReport);
}

/** Saved before it is sent, because the app may be about to end. Never fails. */
export async function reportCrash(error: unknown) {
  // A failed call is the network's or the server's doing.
  if (!(error instanceof Error) || error instanceof ApiError) return;
  if (alreadyReported.has(error.message)) return;
  alreadyReported.add(error.message);

  const report: CrashReport = {
    appVersion,
    platform: Platform.select({ android: 'android', ios: 'ios', default: 'web' }),
    message: String(error).slice(0, MAX_CRASH_MESSAGE),
    stack: (error.stack ?? '').slice(0, MAX_CRASH_STACK),
  };
  await accountStorage.setItem(KEY, JSON.stringify(report)).catch(() => {});
  if (isLive()) sendSavedReport();
}

function sendSavedReport() {
  async function send() {
    const saved = await accountStorage.getItem(KEY);
    if (!saved) return;
    await api('POST /crash-reports', { body: JSON.parse(saved) as CrashReport }).catch(
      (error: unknown) => {
        if (isTemporary(error)) throw error;
      },
    );
    await accountStorage.removeItem(KEY);
  }
  // What could not be sent stays saved for the next connection.
  send().catch(() => {});
}
