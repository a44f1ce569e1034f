import { uploadGuards } from '#modules/media/index';
import { write, type Feature } from '#platform/features/index';
import { forgetOldCrashes, reportCrash } from './crash-reports';
import { keepWithinQuota } from './media-quota';
import { removeUnusedMedia } from './unused-media';

export { recentCrashes } from './crash-reports';

export const operationsFeature: Feature = {
  routes: { 'POST /crash-reports': write(reportCrash) },
  sweeps: [forgetOldCrashes, removeUnusedMedia],
  provides: [uploadGuards.provide(keepWithinQuota)],
};
