import { addDays, weekOf } from '@allone/domain/calendar';
import { addOffice } from '../places';
import { addSlot, addTemplate, givePattern } from '../shifts';
import type { TestCompany, TestPerson } from '../test-company';
import type { Probe, Probes } from './probe';

/** Wednesday of next week. */
export const day = (company: TestCompany) => addDays(weekOf(company.today()).from, 9);
const week = (company: TestCompany) => weekOf(day(company));
export const at = ({ id }: { id: string }) => ({ params: { id } });

const withTemplate: Probe = async (company) => at(await addTemplate(company));
const withSlot: Probe = async (company) => at(await addSlot(company, day(company)));

export async function pendingPlace(company: TestCompany) {
  const as = await company.hire();
  const slot = await addSlot(company, day(company));
  return { as, ...at(await as.call('POST /shifts/slots/:id/register', at(slot))) };
}

async function approvedPlace(company: TestCompany) {
  const place = await pendingPlace(company);
  await company.hr.call('POST /shifts/registrations/:id/approve', place);
  return place;
}

async function invitation(company: TestCompany, invited?: TestPerson) {
  const as = invited ?? (await company.hire());
  const slot = await addSlot(company, day(company));
  const request = { ...at(slot), body: { userIds: [as.id] } };
  return { as, ...at(await company.hr.call('POST /shifts/slots/:id/cover', request)) };
}

async function onPattern(company: TestCompany) {
  const person = await company.hire();
  return { person, pattern: await givePattern(company, person) };
}

const withPattern: Probe = async (company) => at((await onPattern(company)).pattern);

const withPeople: Probe = async (company) => {
  const { person, pattern } = await onPattern(company);
  return {
    ...at(pattern),
    body: { userIds: [person.id], departmentIds: [company.hr.departmentId] },
  };
};

const withPerson: Probe = async (company) => ({
  ...(await withSlot(company)),
  body: { userIds: [(await company.hire()).id] },
});

async function removal(company: TestCompany) {
  const { person } = await onPattern(company);
  const replacementId = (await company.hire()).id;
  const date = day(company);
  const startsAt = `${date}T01:00:00.000Z`;
  return { body: { userId: person.id, date, startsAt, reason: 'Training', replacementId } };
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
    const { siteId } = await addSlot(company, day(company));
    return { query: { ...week(company), siteId }, ignoresUnknownIds: true };
  },
  'GET /shifts/slots/:id': withSlot,
  'POST /shifts/slots': async (company) => ({
    body: { templateId: (await addTemplate(company)).id, date: day(company) },
  }),
  'POST /shifts/slots/publish': async (company) => ({
    body: { templateIds: [(await addTemplate(company)).id], ...week(company), weekdays: [3] },
  }),
  'PATCH /shifts/slots/:id': async (company) => ({
    ...(await withSlot(company)),
    body: { capacity: 3 },
  }),
  'DELETE /shifts/slots/:id': withSlot,
  'POST /shifts/slots/:id/register': async (company) => ({
    ...(await withSlot(company)),
    as: await company.hire(),
  }),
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

  async 'GET /shifts/mine'(company) {
    const { person, pattern } = await onPattern(company);
    async function addRow() {
      const body = { userIds: [(await company.hire()).id] };
      await company.hr.call('POST /shifts/patterns/:id/assign', { ...at(pattern), body });
    }
    return { as: person, query: { ...week(company) }, addRow };
  },
  'GET /shifts/roster': async (company) => {
    const { id: userId, departmentId } = (await onPattern(company)).person;
    return { query: { ...week(company), userId, departmentId }, ignoresUnknownIds: true };
  },
  'POST /shifts/roster/copy': async (company) => ({
    body: {
      date: addDays(day(company), 7),
      departmentId: (await approvedPlace(company)).as.departmentId,
    },
  }),
  'POST /shifts/roster/remove': removal,
  'POST /shifts/roster/restore': async (company) => {
    const request = await removal(company);
    await company.hr.call('POST /shifts/roster/remove', request);
    return { body: { userId: request.body.userId, date: day(company) } };
  },

  'GET /shifts/slots/:id/free': (company) => company.hire().then(() => withSlot(company)),
  'POST /shifts/slots/:id/cover': withPerson,
  'POST /shifts/registrations/:id/offer': (company) =>
    company.hire().then(() => approvedPlace(company)),
  async 'GET /shifts/covers'(company) {
    const { as } = await invitation(company);
    return { as, addRow: () => invitation(company, as) };
  },
  'POST /shifts/covers/:id/accept': invitation,
  'POST /shifts/covers/:id/decline': invitation,
  'DELETE /shifts/covers/:id': async (company) => ({ params: (await invitation(company)).params }),
};
