import { addDays, monthOf } from '@allone/domain/calendar';
import { addHoliday, giveLeave } from '../shifts';
import type { TestCompany } from '../test-company';
import type { Probes } from './probe';
import { at, day } from './shifts';

const only = (date: string) => ({ from: date, to: date });
const nextYear = (company: TestCompany) => Number(company.today().slice(0, 4)) + 1;

/** A date of next year that is no holiday yet. */
async function freeDate(company: TestCompany) {
  const year = nextYear(company);
  const { items } = await company.hr.call('GET /shifts/holidays', { query: { year } });
  return addDays(items.at(-1)?.date ?? `${year}-01-01`, 1);
}

const newHoliday = async (company: TestCompany) => addHoliday(company, await freeDate(company));

async function teamLeave(company: TestCompany, query: object) {
  const person = await company.hire();
  await giveLeave(company, person, day(company));
  return {
    query: { ...query, departmentId: person.departmentId },
    ignoresUnknownIds: true,
  } as const;
}

export const leaveProbes: Probes = {
  async 'GET /shifts/leave'(company) {
    const as = await company.hire();
    let date = day(company);
    return { as, addRow: () => giveLeave(company, as, (date = addDays(date, 1))) };
  },
  'GET /shifts/leave/cost': async (company) => ({
    query: { ...only(day(company)), userId: (await company.hire()).id },
  }),
  'GET /shifts/leave/team': (company) => teamLeave(company, { date: day(company) }),
  'GET /shifts/leave/calendar': (company) => teamLeave(company, { month: monthOf(day(company)) }),
  'POST /shifts/leave': async (company) => ({
    body: { ...only(day(company)), type: 'paid', userId: (await company.hire()).id },
  }),
  'POST /shifts/leave/:id/withdraw': async (company) =>
    at(await giveLeave(company, await company.hire(), day(company))),
  'GET /shifts/holidays': (company) =>
    newHoliday(company).then(() => ({ query: { year: nextYear(company) } })),
  'POST /shifts/holidays': async (company) => ({
    body: { name: 'Founding day', ...only(await freeDate(company)) },
  }),
  'DELETE /shifts/holidays/:id': async (company) => at(await newHoliday(company)),
};
