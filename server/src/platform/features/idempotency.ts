import { DAY } from '@allone/domain/calendar';
import { prepare } from '../database';
import type { Unattended, Writing } from './context';

/** Long enough for a phone that was left offline with work queued. */
const REPLY_LIFE = 30 * DAY;

export interface Repeatable {
  /** The method and URL. */
  request: string;
  idempotencyKey: string;
}

type Key = Repeatable & { userId: string };

// On PostgreSQL, a second claim waits here until the first one's transaction has ended.
const claim = prepare((db, key: Key & { now: number }) =>
  db
    .insertInto('savedReplies')
    .values({
      userId: key.userId,
      request: key.request,
      idempotencyKey: key.idempotencyKey,
      createdAt: key.now,
    })
    .onConflict((existing) =>
      existing
        .columns(['companyId', 'userId', 'request', 'idempotencyKey'])
        .doUpdateSet((update) => ({ reply: update.ref('savedReplies.reply') })),
    )
    .returning('reply'),
);

const save = prepare((db, key: Key & { reply: string }) =>
  db
    .updateTable('savedReplies')
    .set({ reply: key.reply })
    .where('userId', '=', key.userId)
    .where('request', '=', key.request)
    .where('idempotencyKey', '=', key.idempotencyKey),
);

export async function runOnce<Result>(
  change: Writing,
  repeatable: Repeatable,
  work: (change: Writing) => Promise<Result>,
): Promise<Result> {
  const key = { ...repeatable, userId: change.actor.id };
  const [claimed] = await claim(change.db, { ...key, now: change.now });
  if (claimed?.reply) return JSON.parse(claimed.reply) as Result;

  const result = await work(change);
  await save(change.db, { ...key, reply: JSON.stringify(result ?? null) });
  return result;
}

export async function forgetOldReplies(context: Unattended) {
  await context.write(({ db, now }) =>
    db
      .deleteFrom('savedReplies')
      .where('createdAt', '<', now - REPLY_LIFE)
      .execute(),
  );
}
