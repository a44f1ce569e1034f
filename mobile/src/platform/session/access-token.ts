import { accessRefusals } from '@allone/domain/accounts';

import { ApiError } from '../api/api-error';
import { send } from '../api/send';
import { readCredential, saveCredential } from '../device/credential';
import { currentAccount, currentSessionNumber, useSession } from './store';

let renewal: { session: number; token: Promise<string> } | null = null;

export async function currentAccessToken(): Promise<string> {
  return useSession.getState().accessToken ?? renewAccessToken(null);
}

/** However many calls meet a refused token at once, they share one refresh. */
export async function renewAccessToken(refused: string | null): Promise<string> {
  const { accessToken, number: session } = useSession.getState();
  if (accessToken && accessToken !== refused) return accessToken;

  if (renewal?.session !== session) {
    const token = refresh(session).finally(() => {
      if (renewal?.token === token) renewal = null;
    });
    renewal = { session, token };
  }
  return renewal.token;
}

async function refresh(session: number) {
  // After an offline sign-out the credential is still here, but only to be revoked.
  const credential = currentAccount() && (await readCredential());
  if (!credential) throw sessionOver();

  const { accessToken, refreshToken } = await send('POST /auth/refresh', { body: credential });
  if (session !== currentSessionNumber()) throw sessionOver();
  await saveCredential({ refreshToken });
  useSession.setState({ accessToken });
  return accessToken;
}

function sessionOver() {
  return new ApiError('refused', { code: 'unauthenticated', ...accessRefusals.unauthenticated });
}
