import type { Account } from '@allone/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { pick, sumBy } from 'es-toolkit';

import { hasCode } from '../api/api-error';
import { createListeners } from '../listeners';
import { wipeAccountStorage } from './account-storage';
import { useSession, type EndReason, type SavedSession } from './store';

export const SESSION_KEY = 'session';

export interface SignOut {
  account: Account;
  /** The same person may be back: keep their unsent work, and drop only what was fetched. */
  keepUnsent: boolean;
}

type SignInHandler = () => void | Promise<void>;

const signInHandlers = createListeners<SignInHandler>();
const signOutHandlers = createListeners<(event: SignOut) => void | Promise<void>>();
const unsentCounters = createListeners<() => number>();

/** Runs before the first screen of each session, or at once if one is open. Keep it local. */
export function onSignIn(handler: SignInHandler): () => void {
  if (useSession.getState().phase === 'signedIn') void handler();
  return signInHandlers.add(handler);
}

/** Runs however a session ends. Whatever keeps a person's data on the device clears it here. */
export const onSignOut = signOutHandlers.add;

/** Lets sign-out warn about work that has not reached the server. */
export const reportUnsentWork = unsentCounters.add;

export function countUnsentWork(): number {
  return sumBy(unsentCounters.all(), (count) => count());
}

export async function openSession(saved: SavedSession) {
  useSession.setState({ ...saved, endReason: null });
  if (saved.account.user.mustChangePassword) {
    useSession.setState({ phase: 'settingPassword' });
    return;
  }
  await Promise.allSettled(signInHandlers.all().map(async (handler) => handler()));
  // A handler's call may have been refused, which ends the session.
  if (useSession.getState().account) {
    useSession.setState({ phase: 'signedIn', temporaryPassword: null });
  }
}

export async function saveAccount(account: Account, receivedAt: number): Promise<SavedSession> {
  const saved = { account, clockSkew: Date.parse(account.serverTime) - receivedAt };
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(saved));
  return saved;
}

/** Takes in a newer copy of the signed-in person's account. */
export async function updateAccount(account: Account, receivedAt = Date.now()) {
  const isCurrent = () => useSession.getState().account?.user.id === account.user.id;
  const saved = isCurrent() && (await saveAccount(account, receivedAt));
  if (saved && isCurrent()) useSession.setState(saved);
}

/** The one clean-up, for sign-out, a disabled account, a suspension and an expired session. */
export async function endSession(endReason: EndReason) {
  const { account, number } = useSession.getState();
  if (!account) return;
  useSession.setState({
    ...useSession.getInitialState(),
    phase: 'signedOut',
    endReason,
    lastCompany: pick(account.company, ['code', 'name']),
    number: number + 1,
  });

  const keepUnsent = endReason === 'unauthenticated' || endReason === 'company_suspended';
  await Promise.allSettled([
    AsyncStorage.removeItem(SESSION_KEY),
    ...signOutHandlers.all().map(async (handler) => handler({ account, keepUnsent })),
  ]);
  if (!keepUnsent) await wipeAccountStorage(account);
}

const endingCodes = ['unauthenticated', 'account_disabled', 'company_suspended'] as const;

export async function endSessionIfRefused(error: unknown) {
  const reason = endingCodes.find((code) => hasCode(error, code));
  if (reason) await endSession(reason);
}
