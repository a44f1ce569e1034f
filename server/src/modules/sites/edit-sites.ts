import type { Site } from '@allone/domain/sites';
import { isEqual, pick, uniq } from 'es-toolkit';
import { audit } from '#platform/audit';
import { lockRows } from '#platform/database/index';
import type { Change, Input } from '#platform/features/index';
import { newId } from '#platform/ids';
import { requireSite } from './site-queries';

// The audit log holds no coordinates, so it only tells that a site was moved.
const audited = (site: Site) => pick(site, ['name', 'radiusM', 'wifiNames']);
const point = (site: Site) => pick(site, ['lat', 'lng']);

export async function createSite(change: Change, { body }: Pick<Input<'POST /sites'>, 'body'>) {
  const fields = { ...body, id: body.id ?? newId(), wifiNames: uniq(body.wifiNames ?? []) };
  await change.db
    .insertInto('sites')
    .values({ ...fields, wifiNames: JSON.stringify(fields.wifiNames) })
    .execute();

  const site: Site = { ...fields, companyId: change.company.id };
  await audit(change, { action: 'site.created', subject: site, after: audited(site) });
  change.markStale('everyone', '/sites');
  return site;
}

export async function updateSite(change: Change, { params, body }: Input<'PATCH /sites/:id'>) {
  await lockRows(change.db, 'sites', [params.id]);
  const before = await requireSite(change.db, params.id);
  const site: Site = { ...before, ...body, wifiNames: uniq(body.wifiNames ?? before.wifiNames) };
  await change.db
    .updateTable('sites')
    .set({ ...body, wifiNames: JSON.stringify(site.wifiNames) })
    .where('id', '=', site.id)
    .execute();

  await audit(change, {
    action: 'site.updated',
    subject: site,
    before: { ...audited(before), moved: false },
    after: { ...audited(site), moved: !isEqual(point(before), point(site)) },
  });
  change.markStale('everyone', '/sites');
  return site;
}

export async function removeSite(change: Change, { params }: Input<'DELETE /sites/:id'>) {
  const site = await requireSite(change.db, params.id);
  await change.db
    .updateTable('sites')
    .set({ removedAt: change.now })
    .where('id', '=', site.id)
    .execute();

  await audit(change, { action: 'site.removed', subject: site, before: audited(site) });
  change.markStale('everyone', '/sites');
}
