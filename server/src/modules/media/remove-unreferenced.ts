import type { Instant } from '@allone/domain/calendar';
import type { Unattended } from '#platform/features/index';
import { storedNames } from '#platform/media/index';
import { unanswered } from './extension-points';

/** Removes those of the keys that no record holds, and that nobody has used since that moment. */
export async function removeUnreferenced(
  context: Unattended,
  keys: string[],
  unusedSince: Instant,
) {
  const removed = await context.write(async (change) => {
    const loose = await unanswered(change, keys, (holder, left) => holder.referenced(change, left));
    return change.db
      .deleteFrom('media')
      .where('key', 'in', [...loose])
      .where('usedAt', '<', unusedSince)
      .returning(['key', 'kind'])
      .execute();
  });
  for (const name of removed.flatMap(storedNames)) {
    await context.services.media.remove(context.company.id, name);
  }
  return removed.length;
}
