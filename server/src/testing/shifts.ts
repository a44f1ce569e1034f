import type { CalendarDate } from '@allone/domain/calendar';
import { addOffice } from './places';
import type { TestCompany } from './test-company';

type Somebody = { id: string };

/** Hours such as `22:00-06:00`, or with an unpaid break `08:00-17:00 12:00-13:00`. */
export type Hours = string;

export const OFFICE_HOURS: Hours = '08:00-17:00 12:00-13:00';

/** A template at the company's first site, which is added if there is none. */
export async function addTemplate(
  company: TestCompany,
  hours: Hours = OFFICE_HOURS,
  fields: object = {},
) {
  const [startTime, endTime, breakStart, breakEnd] = hours.split(/[- ]/);
  const site = (await company.hr.call('GET /sites')).items[0] ?? (await addOffice(company));
  const times = { startTime, endTime, breakStart, breakEnd };
  const body = { name: `Shift ${startTime}`, ...times, siteId: site.id, capacity: 100, ...fields };
  return company.hr.call('POST /shifts/templates', { body });
}

/** A slot with a template of its own. `fields` are the template's, such as `capacity` or `siteId`. */
export async function addSlot(
  company: TestCompany,
  date: CalendarDate,
  hours?: Hours,
  fields?: object,
) {
  const template = await addTemplate(company, hours, fields);
  return company.hr.call('POST /shifts/slots', { body: { templateId: template.id, date } });
}

/** An approved place on any date, past ones too. Returns the slot. */
export async function giveShift(
  company: TestCompany,
  people: Somebody | Somebody[],
  date: CalendarDate,
  hours?: Hours,
  fields?: object,
) {
  const slot = await addSlot(company, date, hours, fields);
  const body = { userIds: [people].flat().map(({ id }) => id) };
  const { failed } = await company.hr.call('POST /shifts/slots/:id/assign', {
    params: { id: slot.id },
    body,
  });
  if (failed[0]) throw new Error(`${failed[0].fullName}: ${failed[0].message}`);
  return slot;
}

/** A weekly pattern, by default Monday to Friday. It starts today, so set the clock first. */
export async function givePattern(
  company: TestCompany,
  people: Somebody | Somebody[],
  hours?: Hours,
  { weekdays = [1, 2, 3, 4, 5], from }: { weekdays?: number[]; from?: CalendarDate } = {},
) {
  const template = await addTemplate(company, hours);
  const days = [1, 2, 3, 4, 5, 6, 7].map((day) => (weekdays.includes(day) ? template.id : null));
  const pattern = await company.hr.call('POST /shifts/patterns', {
    body: { name: template.name, days },
  });
  const body = { userIds: [people].flat().map(({ id }) => id), from };
  await company.hr.call('POST /shifts/patterns/:id/assign', { params: { id: pattern.id }, body });
  return pattern;
}

/** Approved leave on any date, for anyone but the HR admin. `fields` may set `to`, `type` and `part`. */
export function giveLeave(
  company: TestCompany,
  person: Somebody,
  from: CalendarDate,
  fields: object = {},
) {
  const body = { userId: person.id, type: 'paid', from, to: from, ...fields };
  return company.hr.call('POST /shifts/leave', { body });
}

export async function addHoliday({ hr }: TestCompany, date: CalendarDate, name = 'Holiday') {
  const { items } = await hr.call('POST /shifts/holidays', {
    body: { name, from: date, to: date },
  });
  return items[0]!;
}
