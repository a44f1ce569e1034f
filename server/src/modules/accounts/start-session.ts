import type { Device } from '@allone/domain/accounts';
import type { SessionKey } from '#platform/auth/index';
import type { Change, Visit } from '#platform/features/index';
import { newId } from '#platform/ids';

export const FIRST_GENERATION = 1;

export async function startSession(
  { db, company, now }: Change,
  { userId, device, inBrowser }: { userId: string; device?: Device; inBrowser: boolean },
): Promise<SessionKey> {
  const sessionId = newId();
  await db
    .insertInto('sessions')
    .values({
      id: sessionId,
      userId,
      deviceId: device?.id,
      deviceName: device?.name,
      inBrowser,
      generation: FIRST_GENERATION,
      createdAt: now,
      renewedAt: now,
    })
    .execute();
  return { companyId: company.id, userId, sessionId };
}

export function handOutTokens(
  visit: Visit,
  key: SessionKey,
  generation: number,
  asCookie: boolean,
) {
  const tokens = visit.services.tokens.issue(key, generation);
  if (!asCookie) return tokens;
  visit.setRefreshCookie(tokens.refreshToken);
  return { accessToken: tokens.accessToken };
}
