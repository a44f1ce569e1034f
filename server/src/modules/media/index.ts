import type { Feature } from '#platform/features/index';
import { followLink, linksTo, linkTo } from './links';
import { prepareUpload } from './prepare-upload';
import { storeMedia } from './store-media';

// A record stores a key: `claimMedia` before taking it, `mediaUrl(key)` from the domain in replies,
// and a provider of `mediaHolders` so that those who may see the record get links.
export { mediaHolders, uploadGuards, type MediaHolder } from './extension-points';
export { claimMedia, describeMedia } from './media-queries';
export { prepareBitmap } from './prepare-image';
export { removeUnreferenced } from './remove-unreferenced';
export { readMedia } from './store-media';
export { prepareUpload, storeMedia };

export const mediaFeature: Feature = {
  routes: {
    'POST /media': async (context, { file, query }) =>
      storeMedia(context, context.actor.id, await prepareUpload(file, query.kind)),
    'GET /media/:key/url': linkTo,
    'POST /media/links': async (context, { body }) => ({
      items: await linksTo(context, body.keys),
    }),
    'GET /media/:key/content': followLink,
  },
};
