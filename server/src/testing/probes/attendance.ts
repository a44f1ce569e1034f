import { addOffice, fixAt, OFFICE_WIFI } from '../places';
import type { TestCompany } from '../test-company';
import type { Probe, Probes } from './probe';

// The test clock stands at 08:00 on 12 January 2027.
const today = '2027-01-12';
const thisMonth = { from: '2027-01-01', to: '2027-01-31' };
const lastMonth = { from: '2026-12-01', to: '2026-12-31' };

async function atOffice(company: TestCompany) {
  return { body: { ...fixAt(10), siteId: (await addOffice(company)).id } };
}

/** Somebody who is checked in, on a record that is flagged. */
async function atWork(company: TestCompany) {
  await addOffice(company);
  const worker = await company.hire();
  const body = { ...fixAt(8000), wifiName: OFFICE_WIFI };
  return { worker, record: await worker.call('POST /attendance/check-in', { body }) };
}

const reading =
  (query: Record<string, string> = {}): Probe =>
  (company) =>
    atWork(company).then(() => ({ query }));

const ofWorker =
  (query: Record<string, string>): Probe =>
  async (company) => ({ query: { ...query, userId: (await atWork(company)).worker.id } });

async function correction(company: TestCompany) {
  const { worker, record } = await atWork(company);
  const checkInAt = `${today}T07:30:00+07:00`;
  return {
    as: worker,
    body: { userId: worker.id, recordId: record.id, checkInAt, reason: 'Queue' },
  };
}

const lockLastMonth = ({ hr }: TestCompany) =>
  hr.call('POST /attendance/periods', { body: lastMonth });

export const attendanceProbes: Probes = {
  'GET /attendance/status': async (company) => ({ as: (await atWork(company)).worker }),
  'GET /attendance/records': async (company) => ({ as: (await atWork(company)).worker }),
  'POST /attendance/check-in': atOffice,
  async 'POST /attendance/check-out'(company) {
    const request = await atOffice(company);
    await company.hr.call('POST /attendance/check-in', request);
    return request;
  },
  'GET /attendance/month': ofWorker({ month: '2027-01' }),
  'GET /attendance/day': ofWorker({ date: today }),
  'GET /attendance/team': reading({ date: today }),
  'POST /attendance/corrections': correction,
  async 'POST /attendance/corrections/:id/withdraw'(company) {
    const { as, body } = await correction(company);
    return { as, params: { id: (await as.call('POST /attendance/corrections', { body })).id } };
  },
  'GET /attendance/exceptions': reading(),
  'POST /attendance/exceptions/clear': async (company) => ({
    body: { recordIds: [(await atWork(company)).record.id], how: 'as_is' },
    ignoresUnknownIds: true,
  }),
  'GET /attendance/timesheet': async (company) => ({
    query: { ...thisMonth, departmentId: (await atWork(company)).worker.departmentId },
  }),
  'GET /attendance/timesheet/departments': reading(thisMonth),
  async 'GET /attendance/timesheet/export'(company) {
    const { departmentId } = company.hr;
    const periodId = (await lockLastMonth(company)).id;
    return { query: { ...lastMonth, format: 'csv', departmentId, periodId } };
  },
  'GET /attendance/unresolved': reading(thisMonth),
  'GET /attendance/periods': (company) => lockLastMonth(company).then(() => ({})),
  'POST /attendance/periods': () => ({ body: lastMonth }),
  'POST /attendance/periods/:id/reopen': async (company) => ({
    params: { id: (await lockLastMonth(company)).id },
    body: { reason: 'A late timecard' },
  }),
};
