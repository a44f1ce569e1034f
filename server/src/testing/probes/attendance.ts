import {
  addMonths,
  MINUTE,
  monthOf,
  rangeOfMonth,
  toIso,
  type DateRange,
} from '@allone/domain/calendar';
import { addOffice, fixAt, OFFICE_WIFI } from '../places';
import type { TestCompany } from '../test-company';
import type { Probe, Probes } from './probe';

const onToday = ({ today }: TestCompany) => ({ date: today() });
const inMonth = ({ today }: TestCompany) => ({ month: monthOf(today()) });
const thisMonth = ({ today }: TestCompany) => rangeOfMonth(monthOf(today()));
const lastMonth = ({ today }: TestCompany) => rangeOfMonth(addMonths(monthOf(today()), -1));

type QueryOf = (company: TestCompany) => Record<string, string> | DateRange;

async function atOffice(company: TestCompany) {
  const body = { ...fixAt(10), siteId: (await addOffice(company)).id };
  return { as: await company.hire(), body };
}

/** Somebody who is checked in, on a record that is flagged. */
async function atWork(company: TestCompany) {
  await addOffice(company);
  const worker = await company.hire();
  const body = { ...fixAt(8000), wifiName: OFFICE_WIFI };
  return { worker, record: await worker.call('POST /attendance/check-in', { body }) };
}

const reading =
  (queryOf?: QueryOf): Probe =>
  (company) =>
    atWork(company).then(() => ({ query: { ...queryOf?.(company) } }));

const ofWorker =
  (queryOf: QueryOf): Probe =>
  async (company) => ({
    query: { ...queryOf(company), userId: (await atWork(company)).worker.id },
  });

async function correction(company: TestCompany) {
  const { worker, record } = await atWork(company);
  const checkInAt = toIso(Date.parse(record.checkInAt) - 30 * MINUTE);
  return {
    as: worker,
    body: { userId: worker.id, recordId: record.id, checkInAt, reason: 'Queue' },
  };
}

const locking = (company: TestCompany) => ({
  body: { ...lastMonth(company), despiteUnresolved: true },
});
const reopening = ({ id }: { id: string }) => ({
  params: { id },
  body: { reason: 'A late timecard' },
});

async function standingLock({ hr }: TestCompany) {
  return (await hr.call('GET /attendance/periods')).items.find(({ reopened }) => !reopened);
}

async function lockLastMonth(company: TestCompany) {
  return (
    (await standingLock(company)) ?? company.hr.call('POST /attendance/periods', locking(company))
  );
}

async function unlock(company: TestCompany) {
  const lock = await standingLock(company);
  if (lock) await company.hr.call('POST /attendance/periods/:id/reopen', reopening(lock));
}

export const attendanceProbes: Probes = {
  'GET /attendance/status': async (company) => ({ as: (await atWork(company)).worker }),
  async 'GET /attendance/records'(company) {
    const { as, body } = await atOffice(company);
    async function addRow() {
      await as.call('POST /attendance/check-in', { body });
      await as.call('POST /attendance/check-out', { body });
    }
    await addRow();
    return { as, addRow };
  },
  'POST /attendance/check-in': atOffice,
  async 'POST /attendance/check-out'(company) {
    const request = await atOffice(company);
    await request.as.call('POST /attendance/check-in', request);
    return request;
  },
  'GET /attendance/month': ofWorker(inMonth),
  'GET /attendance/day': ofWorker(onToday),
  'GET /attendance/team': reading(onToday),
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
    query: { ...thisMonth(company), departmentId: (await atWork(company)).worker.departmentId },
  }),
  'GET /attendance/timesheet/departments': reading(thisMonth),
  async 'GET /attendance/timesheet/export'(company) {
    const { departmentId } = company.hr;
    const periodId = (await lockLastMonth(company)).id;
    return { query: { ...lastMonth(company), format: 'csv', departmentId, periodId } };
  },
  'GET /attendance/unresolved': reading(thisMonth),
  async 'GET /attendance/periods'(company) {
    await lockLastMonth(company);
    return { addRow: () => unlock(company).then(() => lockLastMonth(company)) };
  },
  'POST /attendance/periods': (company) => unlock(company).then(() => locking(company)),
  'POST /attendance/periods/:id/reopen': async (company) => reopening(await lockLastMonth(company)),
};
