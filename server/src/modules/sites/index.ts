import { wholeList } from '#platform/database/index';
import { write, type Feature } from '#platform/features/index';
import { isAddressIn, plainAddress } from './addresses';
import { createSite, removeSite, updateSite } from './edit-sites';
import { presentSite, requireSite, sitesForPunch, sitesInUse, type FullSite } from './site-queries';

export { createSite, isAddressIn, plainAddress, requireSite, sitesForPunch, sitesInUse };
export type { FullSite };

export const sitesFeature: Feature = {
  routes: {
    'GET /sites': async (context) =>
      wholeList((await sitesInUse(context.db)).map((site) => presentSite(context, site))),
    'GET /sites/my-address': async (_context, { address }) => ({ address: plainAddress(address) }),
    'GET /sites/:id': async (context, { params }) =>
      presentSite(context, await requireSite(context.db, params.id)),
    'POST /sites': write(createSite),
    'PATCH /sites/:id': write(updateSite),
    'DELETE /sites/:id': write(removeSite),
  },
};
