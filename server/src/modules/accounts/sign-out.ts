import { endSession } from '#platform/auth/index';
import type { Input, Visit } from '#platform/features/index';

/** Succeeds even when the session has already ended, so that an app can always finish leaving. */
export async function signOut(visit: Visit, { body }: Input<'POST /auth/logout'>) {
  const { tokens, companies } = visit.services;
  const key =
    tokens.readRefresh(body.refreshToken ?? visit.refreshCookie) ??
    tokens.readAccess(visit.bearerToken);
  if (visit.refreshCookie) visit.setRefreshCookie(null);
  if (!key) return;

  const [company] = await companies.withIds([key.companyId]);
  if (!company) return;
  await visit.services.unattended(company).write(async (change) => {
    await endSession(change, key.sessionId);
    change.markStale([key.userId], '/sessions');
  });
}
