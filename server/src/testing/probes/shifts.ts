import { addOffice } from '../places';
import { addHoliday, addSlot, addTemplate, giveLeave, givePattern } from '../shifts';
import type { TestCompany } from '../test-company';
import { noInput, type Probe, type Probes } from './probe';

const date = '2027-01-20';
const dates = { from: date, to: date };
const at = ({ id }: { id: string }) => ({ params: { id } });

const withTemplate: Probe = async (company) => at(await addTemplate(company));
const withSlot: Probe = async (company) => at(await addSlot(company, date));

export async function pendingPlace(company: TestCompany) {
  const as = await company.hire();
  const slot = await addSlot(company, date);
  return { as, ...at(await as.call('POST /shifts/slots/:id/register', at(slot))) };
}

async function approvedPlace(company: TestCompany) {
  const place = await pendingPlace(company);
  await company.hr.call('POST /shifts/registrations/:id/approve', place);
  return place;
}

async function invitation(company: TestCompany) {
  const as = await company.hire();
  const slot = await addSlot(company, date);
  return {
    as,
    ...at(await company.hr.call('POST /shifts/slots/:id/cover', { ...at(slot), body: {} })),
  };
}

async function onPattern(company: TestCompany) {
  const person = await company.hire();
  return { person, pattern: await givePattern(company, person) };
}

const withPattern: Probe = async (company) => at((await onPattern(company)).pattern);

const withPeople: Probe = async (company) => {
  const { person, pattern } = await onPattern(company);
  return { ...at(pattern), body: { userIds: [person.id], departmentIds: [person.departmentId] } };
};

const withPerson: Probe = async (company) => ({
  ...(await withSlot(company)),
  body: { userIds: [(await company.hire()).id] },
});

async function removal(company: TestCompany) {
  const { person } = await onPattern(company);
  const replacementId = (await company.hire()).id;
  const startsAt = `${date}T01:00:00.000Z`;
  return { body: { userId: person.id, date, startsAt, reason: 'Training', replacementId } };
}

async function teamLeave(company: TestCompany, query: object) {
  const person = await company.hire();
  await giveLeave(company, person, date);
  return {
    query: { ...query, departmentId: person.departmentId },
    ignoresUnknownIds: true,
  } as const;
}

export const shiftProbes: Probes = {
  'GET /shifts/templates': (company) => addTemplate(company).then(() => ({})),
  'GET /shifts/templates/:id': withTemplate,
  'POST /shifts/templates': async (company) => {
    const siteId = (await addOffice(company)).id;
    return { body: { name: 'Day', startTime: '08:00', endTime: '17:00', capacity: 2, siteId } };
  },
  'PATCH /shifts/templates/:id': async (company) => {
    const template = await addTemplate(company);
    return { ...at(template), body: { siteId: template.siteId } };
  },
  'DELETE /shifts/templates/:id': withTemplate,

  'GET /shifts/slots': async (company) => {
    const { siteId } = await addSlot(company, date);
    return { query: { ...dates, siteId }, ignoresUnknownIds: true };
  },
  'GET /shifts/slots/:id': withSlot,
  'POST /shifts/slots': async (company) => ({
    body: { templateId: (await addTemplate(company)).id, date },
  }),
  'POST /shifts/slots/publish': async (company) => ({
    body: { templateIds: [(await addTemplate(company)).id], ...dates, weekdays: [3] },
  }),
  'PATCH /shifts/slots/:id': async (company) => ({
    ...(await withSlot(company)),
    body: { capacity: 3 },
  }),
  'DELETE /shifts/slots/:id': withSlot,
  'POST /shifts/slots/:id/register': withSlot,
  'POST /shifts/slots/:id/assign': withPerson,
  'POST /shifts/registrations/:id/approve': async (company) => ({
    params: (await pendingPlace(company)).params,
  }),
  'POST /shifts/registrations/:id/reject': async (company) => ({
    params: (await pendingPlace(company)).params,
  }),
  'POST /shifts/registrations/:id/cancel': pendingPlace,
  'POST /shifts/registrations/:id/remove': async (company) => ({
    params: (await approvedPlace(company)).params,
    body: { reason: 'Training', replacementId: (await company.hire()).id },
  }),

  'GET /shifts/patterns': (company) => onPattern(company).then(() => ({})),
  'GET /shifts/patterns/:id': withPattern,
  'POST /shifts/patterns': async (company) => ({
    body: { name: 'Daily', days: [(await addTemplate(company)).id] },
  }),
  'PATCH /shifts/patterns/:id': async (company) => ({
    ...(await withPattern(company)),
    body: { days: [(await addTemplate(company)).id] },
  }),
  'DELETE /shifts/patterns/:id': withPattern,
  'POST /shifts/patterns/:id/assign': withPeople,
  'POST /shifts/patterns/:id/unassign': withPeople,

  'GET /shifts/mine': (company) => givePattern(company, company.hr).then(() => ({ query: dates })),
  'GET /shifts/roster': async (company) => {
    const { id: userId, departmentId } = (await onPattern(company)).person;
    return { query: { ...dates, userId, departmentId }, ignoresUnknownIds: true };
  },
  'POST /shifts/roster/copy': async (company) => ({
    body: { date: '2027-01-27', departmentId: (await approvedPlace(company)).as.departmentId },
  }),
  'POST /shifts/roster/remove': removal,
  'POST /shifts/roster/restore': async (company) => {
    const request = await removal(company);
    await company.hr.call('POST /shifts/roster/remove', request);
    return { body: { userId: request.body.userId, date } };
  },

  'GET /shifts/slots/:id/free': (company) => company.hire().then(() => withSlot(company)),
  'POST /shifts/slots/:id/cover': withPerson,
  'POST /shifts/registrations/:id/offer': (company) =>
    company.hire().then(() => approvedPlace(company)),
  'GET /shifts/covers': async (company) => ({ as: (await invitation(company)).as }),
  'POST /shifts/covers/:id/accept': invitation,
  'POST /shifts/covers/:id/decline': invitation,
  'DELETE /shifts/covers/:id': async (company) => ({ params: (await invitation(company)).params }),

  'GET /shifts/leave': noInput,
  'GET /shifts/leave/cost': async (company) => ({
    query: { ...dates, userId: (await company.hire()).id },
  }),
  'GET /shifts/leave/team': (company) => teamLeave(company, { date }),
  'GET /shifts/leave/calendar': (company) => teamLeave(company, { month: '2027-01' }),
  'POST /shifts/leave': async (company) => ({
    body: { ...dates, type: 'paid', userId: (await company.hire()).id },
  }),
  'POST /shifts/leave/:id/withdraw': async (company) =>
    at(await giveLeave(company, await company.hire(), date)),
  'GET /shifts/holidays': (company) =>
    addHoliday(company, date).then(() => ({ query: { year: 2027 } })),
  'POST /shifts/holidays': () => ({ body: { name: 'Founding day', ...dates } }),
  'DELETE /shifts/holidays/:id': async (company) => at(await addHoliday(company, date)),
};
