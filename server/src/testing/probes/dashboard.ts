import { addOffice } from '../places';
import type { TestCompany } from '../test-company';
import type { Probe, Probes } from './probe';

async function filterOf(company: TestCompany) {
  return { siteId: (await addOffice(company)).id, departmentId: company.hr.departmentId };
}

// An id in a filter that names nothing in the company is a 400, like any unknown filter.
const filtered =
  (more = {}): Probe =>
  async (company) => ({
    query: { ...(await filterOf(company)), ...more },
    ignoresUnknownIds: true,
  });

const watched: Probe = async (company) => ({
  body: await filterOf(company),
  ignoresUnknownIds: true,
});

export const dashboardProbes: Probes = {
  'GET /dashboard': filtered(),
  'GET /dashboard/trends': filtered(),
  'GET /dashboard/lists/people': filtered({ figure: 'off' }),
  'GET /dashboard/lists/signatures': filtered(),
  'GET /dashboard/lists/slots': filtered(),
  'GET /dashboard/lists/requests': filtered(),
  'dashboard:watch': watched,
  'dashboard:unwatch': watched,
};
