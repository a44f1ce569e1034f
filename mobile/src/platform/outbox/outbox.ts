import { ApiError, hasCode, isTemporary, messageOf } from '../api';
import { onNetworkChange } from '../connectivity';
import { onForegroundChange } from '../device/foreground';
import { currentAccount, onSignIn, onSignOut, reportUnsentWork } from '../session';
import { onConnect } from '../socket';
import { serverNow } from '../time/clock';
import { createOutbox } from './create-outbox';
import { deviceStorage } from './device-storage';
import { removeAllFiles } from './kept-files';

const ATTEMPTS_ON_A_FAULT = 4;

function refusalIn(error: unknown, attempts: number) {
  if (hasCode(error, 'app_too_old')) return null;
  // An item that the server keeps failing on must not hold up its lane for ever.
  const isStuck = error instanceof ApiError && error.status === 500;
  const mayWait = isTemporary(error) && !(isStuck && attempts >= ATTEMPTS_ON_A_FAULT);
  return mayWait ? null : messageOf(error);
}

/** The app's one outbox, which is open for as long as somebody is signed in. */
export const outbox = createOutbox({ now: serverNow, refusalIn });

onSignIn(async () => {
  const account = currentAccount();
  if (account) await outbox.open(deviceStorage(account));
});
onSignOut(async ({ account, keepUnsent }) => {
  outbox.close();
  if (!keepUnsent) await removeAllFiles(account.user.id);
});
reportUnsentWork(() => outbox.store.getState().items.length);

onConnect(outbox.wake);
onNetworkChange((hasNetwork) => hasNetwork && outbox.wake());
onForegroundChange((active) => active && outbox.wake());

/** Puts a failed item back in its lane, under the same id. */
export const retryQueued = outbox.retry;
export const discardQueued = outbox.discard;
