import { DAY } from '@allone/domain/calendar';
import { removeUnreferenced } from '#modules/media/index';
import type { Unattended } from '#platform/features/index';
import { storedNames } from '#platform/media/index';

/** As long as a phone may stay offline with an upload that its queue has yet to attach. */
const GRACE = 30 * DAY;

const KEYS_PER_STEP = 1000;

/** Goes through a company's media once a day, a step at each sweep. */
export async function removeUnusedMedia(context: Unattended) {
  const { db, now } = context;
  const upkeep = await db.selectFrom('mediaUpkeep').selectAll().executeTakeFirst();
  if (!upkeep || now < upkeep.nextCheckAt) return;

  const rows = await db
    .selectFrom('media')
    .select('key')
    .where('key', '>', upkeep.checkedUpTo)
    .orderBy('key')
    .limit(KEYS_PER_STEP)
    .execute();
  const keys = rows.map(({ key }) => key);
  await removeUnreferenced(context, keys, now - GRACE);

  const finished = keys.length < KEYS_PER_STEP;
  const next = finished
    ? { checkedUpTo: '', nextCheckAt: now + DAY }
    : { checkedUpTo: keys.at(-1) };
  await context.write((change) => change.db.updateTable('mediaUpkeep').set(next).execute());
  if (finished) await removeStrayFiles(context);
}

/** A crash or a restore can leave files that have no row. */
async function removeStrayFiles({ db, company, now, services: { media } }: Unattended) {
  async function removeStraysAmong(names: string[]) {
    const keyOf = (name: string) => name.replace(/\..*/, '');
    const rows = await db
      .selectFrom('media')
      .select(['key', 'kind'])
      .where('key', 'in', names.map(keyOf))
      .execute();
    const known = new Set(rows.flatMap(storedNames));
    for (const name of names) if (!known.has(name)) await media.remove(company.id, name);
  }

  const old: string[] = [];
  for await (const { name, modifiedAt } of media.list(company.id)) {
    if (modifiedAt < now - GRACE) old.push(name);
    if (old.length === KEYS_PER_STEP) await removeStraysAmong(old.splice(0));
  }
  await removeStraysAmong(old);
}
