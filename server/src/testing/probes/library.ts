import { pdfFile, upload } from '../files';
import type { Probe, Probes } from './probe';

const withBook: Probe = async ({ hr }) => {
  const body = { title: 'Handbook', pageUrls: [await upload(hr)] };
  return { params: { id: (await hr.call('POST /books', { body })).id } };
};

export const libraryProbes: Probes = {
  'GET /books': async (company) => ({ ...(await withBook(company)), params: {} }),
  'GET /books/:id': withBook,
  'POST /books': async ({ hr }) => ({
    body: {
      title: 'Handbook',
      departmentIds: [hr.departmentId],
      pdfUrl: await upload(hr, pdfFile()),
    },
  }),
  'PATCH /books/:id': async (company) => ({
    ...(await withBook(company)),
    body: { departmentIds: [company.hr.departmentId] },
  }),
  'DELETE /books/:id': withBook,
  'PUT /books/:id/progress': async (company) => ({
    ...(await withBook(company)),
    body: { lastPage: 1 },
  }),
};
