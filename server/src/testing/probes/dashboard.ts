import { addDays } from '@allone/domain/calendar';
import { addDocument } from '../documents';
import { addOffice } from '../places';
import { addSlot, giveShift } from '../shifts';
import type { TestCompany } from '../test-company';
import type { Probe, Probes } from './probe';
import { pendingPlace } from './shifts';

async function filterOf(company: TestCompany) {
  return { siteId: (await addOffice(company)).id, departmentId: company.hr.departmentId };
}

// An id in a filter that names nothing in the company is a 400, like any unknown filter.
const filtered =
  (addTo: (company: TestCompany) => Promise<unknown>, more = {}): Probe =>
  async (company) => ({
    query: { ...(await filterOf(company)), ...more },
    ignoresUnknownIds: true,
    addRow: () => addTo(company),
  });

const hire = (company: TestCompany) => company.hire();

const watched: Probe = async (company) => ({
  body: await filterOf(company),
  ignoresUnknownIds: true,
});

export const dashboardProbes: Probes = {
  'GET /dashboard': filtered(hire),
  'GET /dashboard/trends': filtered(async (company) =>
    giveShift(company, await hire(company), addDays(company.today(), -1)),
  ),
  'GET /dashboard/lists/people': filtered(hire, { figure: 'off', search: 'an' }),
  'GET /dashboard/lists/signatures': filtered(({ hr }) => addDocument(hr, { signerIds: [hr.id] })),
  'GET /dashboard/lists/slots': filtered((company) => addSlot(company, company.today())),
  'GET /dashboard/lists/requests': filtered(pendingPlace),
  'dashboard:watch': watched,
  'dashboard:unwatch': watched,
};
