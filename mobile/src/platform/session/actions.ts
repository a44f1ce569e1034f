import AsyncStorage from '@react-native-async-storage/async-storage';

import { isTemporary } from '../api/api-error';
import { api } from '../api/call';
import { send } from '../api/send';
import { onNetworkChange } from '../connectivity';
import { clearCredential, readCredential, saveCredential, usesCookie } from '../device/credential';
import { describeDevice } from '../device/identity';
import { followOtherWindows } from '../device/other-windows';
import { restoreServerAddress } from '../device/server-address';
import { endSession, openSession, saveAccount, SESSION_KEY, updateAccount } from './lifecycle';
import { useSession, type SavedSession } from './store';

const COMPANY_CODE_KEY = 'last-company-code';
const COMPANY_NAME_KEY = 'last-company-name';

export interface SignInDetails {
  companyCode: string;
  login: string;
  password: string;
}

/** Opens the saved session from the device alone, so that the app starts offline too. */
export async function restoreSession() {
  await restoreServerAddress();
  followOtherWindows(SESSION_KEY, (text) => parseSession(text)?.account.user.id);
  onNetworkChange(() => void tryToRevoke());

  const saved = parseSession(await AsyncStorage.getItem(SESSION_KEY));
  if (saved) return openSession(saved);
  const code = (await AsyncStorage.getItem(COMPANY_CODE_KEY)) ?? '';
  const name = (await AsyncStorage.getItem(COMPANY_NAME_KEY)) ?? '';
  useSession.setState({ phase: 'signedOut', lastCompany: { code, name } });
  void tryToRevoke();
}

export async function signIn(details: SignInDetails) {
  // The new credential takes the place of the old one, which could then never be revoked.
  await revokeLeftoverCredential();
  const { accessToken, refreshToken, ...account } = await send('POST /auth/login', {
    body: { ...details, device: await describeDevice(), cookie: usesCookie },
  });
  const saved = await saveAccount(account, Date.now());
  await saveCredential({ refreshToken });
  await AsyncStorage.setItem(COMPANY_CODE_KEY, account.company.code);
  await AsyncStorage.setItem(COMPANY_NAME_KEY, account.company.name);
  useSession.setState({
    accessToken,
    temporaryPassword: account.user.mustChangePassword ? details.password : null,
  });
  await openSession(saved);
}

export async function changePassword(body: { currentPassword: string; newPassword: string }) {
  const account = await api('POST /auth/change-password', { body });
  if (useSession.getState().phase !== 'settingPassword') return updateAccount(account);
  await openSession(await saveAccount(account, Date.now()));
}

/** Always succeeds on the device. Offline, the server is told when it can next be reached. */
export async function signOut() {
  await endSession('signed_out');
  void tryToRevoke();
}

function parseSession(text: string | null) {
  return text ? (JSON.parse(text) as SavedSession) : null;
}

let revocation: Promise<void> | null = null;

/** A credential with no session is one whose sign-out the server has not heard of yet. */
function revokeLeftoverCredential() {
  revocation ??= revoke().finally(() => (revocation = null));
  return revocation;
}

function tryToRevoke() {
  return revokeLeftoverCredential().catch(() => undefined);
}

async function revoke() {
  const credential = await readCredential();
  if (!credential || (await AsyncStorage.getItem(SESSION_KEY))) return;
  await send('POST /auth/logout', { body: credential }).catch((error: unknown) => {
    if (isTemporary(error)) throw error;
  });
  await clearCredential();
}
