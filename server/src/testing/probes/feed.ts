import { upload } from '../files';
import type { Probe, Probes } from './probe';

const withPost: Probe = async ({ hr }) => {
  const body = { text: 'Hello', imageUrls: [await upload(hr)] };
  return { params: { id: (await hr.call('POST /posts', { body })).id } };
};

export const feedProbes: Probes = {
  'GET /posts': async (company) => ({ ...(await withPost(company)), params: {} }),
  'GET /posts/:id': withPost,
  'POST /posts': async (company) => ({
    body: {
      kind: 'recognition',
      honoreeId: (await company.hire()).id,
      recognitionTitle: 'Well done',
      imageUrls: [await upload(company.hr)],
    },
  }),
  'DELETE /posts/:id': withPost,
  'PUT /posts/:id/reaction': async (company) => ({
    ...(await withPost(company)),
    body: { reaction: 'like' },
  }),
};
