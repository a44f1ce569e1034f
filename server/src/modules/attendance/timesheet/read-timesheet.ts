import {
  sumFigures,
  withoutLeaveTypes,
  type DepartmentTotals,
  type TimesheetRow,
} from '@allone/domain/attendance';
import { daysBetween, type DateRange } from '@allone/domain/calendar';
import { fold } from '@allone/domain/search';
import { sortBy } from 'es-toolkit';
import { presentPerson, requireDepartment } from '#modules/staff/index';
import { wholeList } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import { inSteps } from '#platform/jobs/give-way';
import { departmentThen } from '../history/people-of';
import {
  pageByName,
  seesAllLeaveTypes,
  visiblePeople,
  type PeopleQuery,
} from '../history/visible-people';
import { sheetsOf, type PersonSheet } from './lines';
import { lockOn, locksIn, type Lock } from './locks';

/** A few milliseconds of work, after which check-ins get their turn. */
const PERSON_DAYS_PER_STEP = 320;
const PEOPLE_PER_PAGE = 500;

/** All of these people by name, a few at a time. */
export async function* inShortSteps(people: PeopleQuery, range: DateRange) {
  const perStep = Math.ceil(PERSON_DAYS_PER_STEP / (daysBetween(range.from, range.to) + 3));
  let cursor: string | undefined;
  do {
    const page = await pageByName(people, { cursor, limit: PEOPLE_PER_PAGE });
    yield* inSteps(page.rows, perStep);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export interface Selection extends DateRange {
  departmentId?: string;
}

async function peopleIn(context: Reading, { departmentId, ...range }: Selection, locks: Lock[]) {
  const people = visiblePeople(
    context,
    range,
    locks.map(({ id }) => id),
  );
  if (!departmentId) return people;
  await requireDepartment(context.db, departmentId);
  const lock = lockOn(locks, range.from);
  if (!lock?.isStored || lock.to < range.to) return people.where(departmentThen, '=', departmentId);
  const thenInIt = context.db
    .selectFrom('timesheetLines')
    .select('userId')
    .where('periodId', '=', lock.id)
    .where('timesheetLines.departmentId', '=', departmentId);
  return people.where('users.id', 'in', thenInIt);
}

function asSeenBy(context: Reading, sheets: PersonSheet[]): PersonSheet[] {
  if (seesAllLeaveTypes(context)) return sheets;
  return sheets.map(({ person, lines }) => ({
    person,
    lines: lines.map((line) => ({ ...line, figures: withoutLeaveTypes(line.figures) })),
  }));
}

/** The whole timesheet that the caller may see, a few people at a time. */
export async function* allSheets(context: Reading, selection: Selection, locks: Lock[]) {
  const range = { from: selection.from, to: selection.to };
  for await (const people of inShortSteps(await peopleIn(context, selection, locks), range)) {
    yield asSeenBy(context, await sheetsOf(context, people, range, locks));
  }
}

export const totalOf = ({ lines }: PersonSheet) => sumFigures(lines.map(({ figures }) => figures));

export async function listTimesheet(
  context: Reading,
  { query }: Input<'GET /attendance/timesheet'>,
) {
  const range = { from: query.from, to: query.to };
  const locks = await locksIn(context.db, range);
  const { rows, nextCursor } = await pageByName(await peopleIn(context, query, locks), query);
  const sheets = asSeenBy(context, await sheetsOf(context, rows, range, locks));
  const items = sheets.map((sheet): TimesheetRow => ({
    person: presentPerson(sheet.person),
    employeeCode: sheet.person.employeeCode,
    department: sheet.person.department,
    figures: totalOf(sheet),
    adjustments: sheet.lines.flatMap(({ adjusts, figures }) =>
      adjusts ? { date: adjusts, figures } : [],
    ),
  }));
  return { items, nextCursor };
}

export async function totalsByDepartment(batches: AsyncIterable<PersonSheet[]>) {
  const totals = new Map<string, DepartmentTotals>();
  for await (const sheets of batches) {
    for (const sheet of sheets) {
      const { departmentId: id, department: name } = sheet.person;
      const soFar = totals.get(id);
      const figures = soFar ? sumFigures([soFar.figures, totalOf(sheet)]) : totalOf(sheet);
      totals.set(id, { id, name, people: (soFar?.people ?? 0) + 1, figures });
    }
  }
  return sortBy([...totals.values()], [({ name }) => fold(name)]);
}

export async function listDepartmentTotals(context: Reading, { query }: { query: DateRange }) {
  const sheets = allSheets(context, query, await locksIn(context.db, query));
  return wholeList(await totalsByDepartment(sheets));
}
