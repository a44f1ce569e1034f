import { createHash } from 'node:crypto';
import { MINUTE } from '@allone/domain/calendar';
import { sql } from 'kysely';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { tooManyRequests } from '../errors';

const WINDOW = 15 * MINUTE;

export interface GuessLimit {
  name: string;
  guesses: number;
  /** A right guess forgets earlier wrong ones. Otherwise it only goes uncounted. */
  resetBySuccess: boolean;
}

export type Throttle = ReturnType<typeof createThrottle>;

/** Limits wrong passwords. The counts are stored, so they hold across processes and restarts. */
export function createThrottle(database: Database, clock: Clock, scale: number) {
  // People sometimes type their password where the login belongs.
  const keyOf = (limit: GuessLimit) => createHash('sha256').update(limit.name).digest('base64');

  // Counted before the check, so that guesses sent all at once cannot pass the limit.
  function count(limits: GuessLimit[]) {
    const now = clock.now();
    const lapsed = sql`throttles.resets_at <= ${now}`;
    return database.transaction(async ({ unscoped }) => {
      for (const limit of limits) {
        const { attempts, resetsAt } = await unscoped
          .insertInto('throttles')
          .values({ name: keyOf(limit), attempts: 1, resetsAt: now + WINDOW })
          .onConflict((existing) =>
            existing.column('name').doUpdateSet({
              attempts: sql`case when ${lapsed} then 1 else throttles.attempts + 1 end`,
              resetsAt: sql`case when ${lapsed} then excluded.resets_at else throttles.resets_at end`,
            }),
          )
          .returning(['attempts', 'resetsAt'])
          .executeTakeFirstOrThrow();
        if (attempts > limit.guesses * scale) {
          const minutes = Math.ceil((resetsAt - now) / MINUTE);
          throw tooManyRequests(`Too many wrong passwords. Try again in ${minutes} min`);
        }
      }
    });
  }

  function forgive(limits: GuessLimit[]) {
    return database.transaction(async ({ unscoped }) => {
      for (const limit of limits) {
        await unscoped
          .updateTable('throttles')
          .set((row) => ({ attempts: limit.resetBySuccess ? 0 : row('attempts', '-', 1) }))
          .where('name', '=', keyOf(limit))
          .execute();
      }
    });
  }

  return {
    async guess(limits: GuessLimit[], isRight: () => Promise<boolean>) {
      await count(limits);
      const right = await isRight();
      if (right) await forgive(limits);
      return right;
    },

    async forgetLapsed() {
      await database.transaction(({ unscoped }) =>
        unscoped.deleteFrom('throttles').where('resetsAt', '<=', clock.now()).execute(),
      );
    },
  };
}
