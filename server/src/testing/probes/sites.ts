import { addOffice, OFFICE } from '../places';
import { noInput, type Probe, type Probes } from './probe';

const withSite: Probe = async (company) => ({ params: { id: (await addOffice(company)).id } });

export const siteProbes: Probes = {
  'GET /sites': (company) => addOffice(company).then(() => ({})),
  'GET /sites/my-address': noInput,
  'GET /sites/:id': withSite,
  'POST /sites': () => ({ body: { name: 'Depot', ...OFFICE, radiusM: 50 } }),
  'PATCH /sites/:id': async (company) => ({ ...(await withSite(company)), body: { radiusM: 60 } }),
  'DELETE /sites/:id': withSite,
};
