import { dateIn } from '@allone/domain/calendar';
import { sortBy } from 'es-toolkit';
import type { Download, Input, Scope } from '#platform/features/index';
import { mapInSteps } from '../map-in-steps';
import { writeInWorker } from './in-worker';
import { lineWriter, readStaffList } from './staff-list';
import type { StaffLine } from './write-staff-file';

const contentTypes = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
};

export async function exportStaff(
  { db, company, now }: Scope,
  { query }: Input<'GET /users/export'>,
) {
  const list = await readStaffList(db);
  const lineOf = lineWriter(list, (manager) => manager.employeeCode);
  const lines = await mapInSteps(sortBy(list.people, ['sortName']), lineOf);
  return download(`staff-${dateIn(company.zone, now)}`, query.format, lines);
}

export function staffTemplate(_: Scope, { query }: Input<'GET /users/template'>) {
  return download('staff-template', query.format, []);
}

async function download(
  name: string,
  format: 'xlsx' | 'csv',
  lines: StaffLine[],
): Promise<Download> {
  const bytes = await writeInWorker(format, lines);
  return { name: `${name}.${format}`, contentType: contentTypes[format], bytes };
}
