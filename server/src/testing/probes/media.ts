import { imageFile, upload } from '../files';
import type { Probes } from './probe';

export const mediaProbes: Probes = {
  'POST /media': async () => ({ file: await imageFile() }),
  'GET /media/:key/url': async ({ hr }) => ({ params: { key: await upload(hr) } }),
  'POST /media/links': async ({ hr }) => ({
    body: { keys: [await upload(hr)] },
    ignoresUnknownIds: true,
  }),
};
