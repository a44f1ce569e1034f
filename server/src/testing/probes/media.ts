import { imageFile, upload } from '../files';
import type { Probes } from './probe';

export const mediaProbes: Probes = {
  'POST /media': async () => ({ file: await imageFile() }),
  'GET /media/:key/url': async ({ hr }) => ({ params: { key: await upload(hr) } }),
  async 'GET /media/:key/content'({ hr }) {
    const params = { key: await upload(hr) };
    const { url } = await hr.call('GET /media/:key/url', { params });
    return { params, query: Object.fromEntries(new URLSearchParams(url.split('?')[1])) };
  },
  'POST /media/links': async ({ hr }) => ({
    body: { keys: [await upload(hr)] },
    ignoresUnknownIds: true,
  }),
};
