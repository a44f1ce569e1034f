import { can } from '@allone/domain/permissions';
import { fold } from '@allone/domain/search';
import type { Site } from '@allone/domain/sites';
import { omit, sortBy } from 'es-toolkit';
import { prepareRemembered, type Db } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Reading } from '#platform/features/index';

/** A site with what only HR may see of it. */
export type FullSite = Required<Site>;

const selectSites = (db: Db) =>
  db
    .selectFrom('sites')
    .select(['id', 'companyId', 'name', 'lat', 'lng', 'radiusM', 'wifiNames'])
    .select(['accessPoints', 'addressRanges', 'requireNetwork'])
    .where('removedAt', 'is', null);

const allSites = prepareRemembered((db) => selectSites(db).orderBy('id'));

/** In no useful order, since every punch reads them. */
export function sitesForPunch(db: Db): Promise<readonly FullSite[]> {
  return allSites(db, {});
}

export async function sitesInUse(db: Db): Promise<FullSite[]> {
  return sortBy(await allSites(db, {}), [({ name }) => fold(name)]);
}

export async function requireSite(db: Db, id: string): Promise<FullSite> {
  const site = await selectSites(db).where('id', '=', id).executeTakeFirst();
  if (!site) throw notFound('Site');
  return site;
}

/** Whoever knew a site's access points and addresses could imitate them. */
export function presentSite({ actor }: Reading, site: FullSite): Site {
  return can(actor, 'administer') ? site : omit(site, ['accessPoints', 'addressRanges']);
}
