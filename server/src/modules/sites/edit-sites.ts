import { isEqual, pick, uniq } from 'es-toolkit';
import { audit } from '#platform/audit';
import { lockRows } from '#platform/database/index';
import { invalid } from '#platform/errors';
import type { Change, Input } from '#platform/features/index';
import { newId } from '#platform/ids';
import { requireSite, type FullSite } from './site-queries';

// The audit log holds no coordinates or secrets, and leadership reads it too.
const audited = (site: FullSite) => ({
  ...pick(site, ['name', 'radiusM', 'wifiNames', 'requireNetwork']),
  accessPoints: site.accessPoints.length,
  addressRanges: site.addressRanges.length,
});
const point = (site: FullSite) => pick(site, ['lat', 'lng']);
const secrets = (site: FullSite) => pick(site, ['accessPoints', 'addressRanges']);

const noNetworks = { wifiNames: [], accessPoints: [], addressRanges: [], requireNetwork: false };

function tidy(site: FullSite): FullSite {
  if (site.requireNetwork && site.accessPoints.length + site.addressRanges.length === 0) {
    throw invalid('requireNetwork', 'List an access point or an address first');
  }
  return {
    ...site,
    wifiNames: uniq(site.wifiNames),
    accessPoints: uniq(site.accessPoints),
    addressRanges: uniq(site.addressRanges),
  };
}

const toRow = ({ companyId, ...site }: FullSite) => ({
  ...site,
  wifiNames: JSON.stringify(site.wifiNames),
  accessPoints: JSON.stringify(site.accessPoints),
  addressRanges: JSON.stringify(site.addressRanges),
});

export async function createSite(change: Change, { body }: Pick<Input<'POST /sites'>, 'body'>) {
  const site = tidy({
    ...noNetworks,
    ...body,
    id: body.id ?? newId(),
    companyId: change.company.id,
  });
  await change.db.insertInto('sites').values(toRow(site)).execute();

  await audit(change, { action: 'site.created', subject: site, after: audited(site) });
  change.markStale('everyone', '/sites');
  return site;
}

export async function updateSite(change: Change, { params, body }: Input<'PATCH /sites/:id'>) {
  await lockRows(change.db, 'sites', [params.id]);
  const before = await requireSite(change.db, params.id);
  const site = tidy({ ...before, ...body });
  const { id, ...fields } = toRow(site);
  await change.db.updateTable('sites').set(fields).where('id', '=', id).execute();

  await audit(change, {
    action: 'site.updated',
    subject: site,
    before: { ...audited(before), moved: false, networksChanged: false },
    after: {
      ...audited(site),
      moved: !isEqual(point(before), point(site)),
      networksChanged: !isEqual(secrets(before), secrets(site)),
    },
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
