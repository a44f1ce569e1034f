import { addDocument, signingBy } from '../documents';
import { pdfFile, upload } from '../files';
import type { TestCompany } from '../test-company';
import type { Probes } from './probe';

async function awaitingHr({ hr }: TestCompany) {
  const { id } = await addDocument(hr, { signerIds: [hr.id] });
  return { params: { id } };
}

const forDepartment = ({ hr }: TestCompany) => ({
  audience: 'department',
  departmentId: hr.departmentId,
});

export const documentProbes: Probes = {
  'GET /documents': (company) => awaitingHr(company).then(() => ({})),
  'GET /documents/folders': (company) => awaitingHr(company).then(() => ({})),
  'GET /documents/:id': awaitingHr,
  'POST /documents': async (company) => ({
    body: {
      ...forDepartment(company),
      title: 'Contract',
      folder: 'Contracts',
      fileKey: await upload(company.hr, pdfFile()),
      signerIds: [company.hr.id],
    },
  }),
  'PATCH /documents/:id': async (company) => ({
    ...(await awaitingHr(company)),
    body: forDepartment(company),
  }),
  'DELETE /documents/:id': awaitingHr,
  'POST /documents/:id/send': async ({ hr }) => ({
    params: { id: (await addDocument(hr)).id },
    body: { signerIds: [hr.id] },
  }),
  'POST /documents/:id/sign': async (company) => ({
    ...(await awaitingHr(company)),
    body: await signingBy(company.hr),
  }),
  'POST /documents/:id/decline': async (company) => ({
    ...(await awaitingHr(company)),
    body: { reason: 'Not mine' },
  }),
  'POST /documents/:id/replace-signer': async (company) => ({
    ...(await awaitingHr(company)),
    body: { signerId: company.hr.id, replacementId: (await company.hire()).id },
  }),
};
