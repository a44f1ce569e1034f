import { dateIn } from '@allone/domain/calendar';
import { sortBy } from 'es-toolkit';
import type { Input, Scope } from '#platform/features/index';
import { inSteps } from '#platform/jobs/give-way';
import { fields } from './columns';
import { lineWriter, readStaffList, type StaffList } from './staff-list';
import { writeStaffFile } from './write-staff-file';

const PEOPLE_PER_BATCH = 250;

export async function exportStaff(
  { db, company, now }: Scope,
  { query }: Input<'GET /users/export'>,
) {
  const name = `staff-${dateIn(company.zone, now)}`;
  return writeStaffFile(name, query.format, batchesOf(await readStaffList(db)));
}

export function staffTemplate(_: Scope, { query }: Input<'GET /users/template'>) {
  return writeStaffFile('staff-template', query.format, []);
}

async function* batchesOf(list: StaffList) {
  const lineOf = lineWriter(list, (manager) => manager.employeeCode);
  for await (const people of inSteps(sortBy(list.people, ['sortName']), PEOPLE_PER_BATCH)) {
    yield people.map(lineOf).map((line) => fields.map((field) => line[field]));
  }
}
