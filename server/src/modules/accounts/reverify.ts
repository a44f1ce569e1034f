import { createHash, randomBytes } from 'node:crypto';
import { MINUTE, toIso } from '@allone/domain/calendar';
import { invalid } from '#platform/errors';
import type { Input, Staging, Writing } from '#platform/features/index';
import { checkOwnPassword } from './check-password';

const TOKEN_LIFE = 2 * MINUTE;

const hashOf = (token: string) => createHash('sha256').update(token).digest('hex');

export async function reverify(context: Staging, { body }: Input<'POST /auth/reverify'>) {
  await checkOwnPassword(context, 'password', body.password);

  return context.write(async ({ db, actor, now }) => {
    const reverifyToken = randomBytes(32).toString('base64url');
    await db
      .updateTable('sessions')
      .set({ reverifyHash: hashOf(reverifyToken), reverifyUntil: now + TOKEN_LIFE })
      .where('id', '=', actor.sessionId)
      .execute();
    return { reverifyToken, expiresAt: toIso(now + TOKEN_LIFE) };
  });
}

/** Proves that the caller has just entered their password, and uses that proof up. */
export async function spendReverifyToken({ db, actor, now }: Writing, token: string) {
  const spent = await db
    .updateTable('sessions')
    .set({ reverifyHash: null, reverifyUntil: null })
    .where('id', '=', actor.sessionId)
    .where('reverifyHash', '=', hashOf(token))
    .where('reverifyUntil', '>=', now)
    .returning('id')
    .executeTakeFirst();
  if (!spent) throw invalid('reverifyToken', 'Enter your password again');
}
