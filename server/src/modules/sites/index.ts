import { wholeList } from '#platform/database/index';
import { write, type Feature } from '#platform/features/index';
import { createSite, removeSite, updateSite } from './edit-sites';
import { requireSite, sitesInUse } from './site-queries';

export { createSite, requireSite, sitesInUse };

export const sitesFeature: Feature = {
  routes: {
    'GET /sites': async ({ db }) => wholeList(await sitesInUse(db)),
    'GET /sites/:id': ({ db }, { params }) => requireSite(db, params.id),
    'POST /sites': write(createSite),
    'PATCH /sites/:id': write(updateSite),
    'DELETE /sites/:id': write(removeSite),
  },
};
