import { DAY, SECOND } from '@allone/domain/calendar';
import { endSession, identify } from '#platform/auth/index';
import { accessRefused } from '#platform/errors';
import type { Change, Input, Unattended, Visit } from '#platform/features/index';
import { handOutTokens } from './start-session';

/** A phone that lost the reply may ask again with the same token for this long. */
const REPEAT_WINDOW = 60 * SECOND;
const IDLE_LIMIT = 90 * DAY;

export async function refreshSession(visit: Visit, { body }: Input<'POST /auth/refresh'>) {
  const { services } = visit;
  const token = services.tokens.readRefresh(body.refreshToken ?? visit.refreshCookie);
  if (!token) throw accessRefused('unauthenticated');

  const { company } = await identify(services.readerOf(token.companyId), token);
  const generation = await services
    .unattended(company)
    .write((change) => rotate(change, token.sessionId, token.generation));
  if (generation === null) throw accessRefused('unauthenticated');
  return handOutTokens(visit, token, generation, body.refreshToken === undefined);
}

async function rotate(change: Change, sessionId: string, presented: number) {
  const { db, now } = change;
  await db
    .updateTable('sessions')
    .set({ generation: presented + 1, renewedAt: now })
    .where('id', '=', sessionId)
    .where('generation', '=', presented)
    .where('renewedAt', '>', now - IDLE_LIMIT)
    .execute();
  const session = await db
    .selectFrom('sessions')
    .select(['generation', 'renewedAt'])
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (session?.generation === presented + 1 && now - session.renewedAt <= REPEAT_WINDOW) {
    return session.generation;
  }

  // The session lay idle too long, or a spent token came back and so may have been copied.
  await endSession(change, sessionId);
  return null;
}

export async function forgetIdleSessions(context: Unattended) {
  await context.write(({ db, now }) =>
    db
      .deleteFrom('sessions')
      .where('renewedAt', '<=', now - IDLE_LIMIT)
      .execute(),
  );
}
