import { fold } from '@allone/domain/search';
import type { Site } from '@allone/domain/sites';
import { sortBy } from 'es-toolkit';
import { prepare, type Db } from '#platform/database/index';
import { notFound } from '#platform/errors';

const selectSites = (db: Db) =>
  db
    .selectFrom('sites')
    .select(['id', 'companyId', 'name', 'lat', 'lng', 'radiusM', 'wifiNames'])
    .where('removedAt', 'is', null);

const allSites = prepare(selectSites);

export async function sitesInUse(db: Db): Promise<Site[]> {
  return sortBy(await allSites(db, {}), [({ name }) => fold(name)]);
}

export async function requireSite(db: Db, id: string): Promise<Site> {
  const site = await selectSites(db).where('id', '=', id).executeTakeFirst();
  if (!site) throw notFound('Site');
  return site;
}
