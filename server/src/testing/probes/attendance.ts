import { addOffice, fixAt } from '../places';
import type { TestCompany } from '../test-company';
import type { Probes } from './probe';

async function atOffice(company: TestCompany) {
  return { body: { ...fixAt(10), siteId: (await addOffice(company)).id } };
}

async function checkedIn(company: TestCompany) {
  const request = await atOffice(company);
  await company.hr.call('POST /attendance/check-in', request);
  return request;
}

export const attendanceProbes: Probes = {
  'GET /attendance/status': (company) => checkedIn(company).then(() => ({})),
  'GET /attendance/records': (company) => checkedIn(company).then(() => ({})),
  'POST /attendance/check-in': atOffice,
  'POST /attendance/check-out': checkedIn,
};
