import { Refusal } from '#platform/errors';
import type { Change } from '#platform/features/index';

/**
 * Keeps a running count, since adding up a company's files at each upload would grow slow. Raising
 * it also makes uploads that arrive together take turns.
 */
export async function keepWithinQuota({ db, services }: Change, bytes: number) {
  const quota = services.limits.mediaQuotaBytes;
  const { countedBytes } = await db
    .insertInto('mediaUpkeep')
    .values({ countedBytes: bytes })
    .onConflict((existing) =>
      existing
        .column('companyId')
        .doUpdateSet((row) => ({ countedBytes: row('mediaUpkeep.countedBytes', '+', bytes) })),
    )
    .returning('countedBytes')
    .executeTakeFirstOrThrow();
  if (countedBytes <= quota) return;

  const { stored } = await db
    .selectFrom('media')
    .select(({ fn }) => fn.sum<number | null>('storedBytes').as('stored'))
    .executeTakeFirstOrThrow();
  const needed = (stored ?? 0) + bytes;
  if (needed > quota) {
    const message = "Your company's storage is full. Ask your HR admin to have it raised";
    throw new Refusal(413, 'quota_exceeded', message, { file: message });
  }
  await db.updateTable('mediaUpkeep').set({ countedBytes: needed }).execute();
}
