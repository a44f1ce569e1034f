import { dateIn } from '@allone/domain/calendar';
import type { ImportReport } from '@allone/domain/staff';
import { pick } from 'es-toolkit';
import { audit } from '#platform/audit';
import { lockRows } from '#platform/database/index';
import { conflict, Refusal } from '#platform/errors';
import type { Input, Staging } from '#platform/features/index';
import { newId } from '#platform/ids';
import { giveWay } from '#platform/jobs/give-way';
import { addDepartments } from '../edit-departments';
import { catchUpSearch } from '../people-search';
import { lockStaffList, saveStaff, staffVersion } from '../save-staff';
import { prepareSlips } from '../slips';
import { planImport } from './plan-import';
import { readInWorker } from './read-in-worker';
import { reportImport } from './report-import';
import { readStaffList } from './staff-list';

const MOST_ATTEMPTS = 5;
const PROBLEMS_IN_MESSAGE = 10;

/**
 * All the thinking comes before the transaction, which only writes, since check-ins wait for it.
 * If the staff list has changed in between, the thinking is done again.
 */
export async function importStaff(context: Staging, { file, query }: Input<'POST /users/import'>) {
  const { db, company, now } = context;
  const today = dateIn(company.zone, now);
  const staffFile = await readInWorker(file.bytes);

  for (let attempt = 1; attempt <= MOST_ATTEMPTS; attempt++) {
    const list = await readStaffList(db);
    const plan = await planImport(staffFile.rows, list, { now, today });
    await giveWay();
    const report = reportImport(staffFile, list, plan);
    await giveWay();
    if (query.dryRun) return report;
    if (report.problems.length > 0) throw refusalOf(report);
    if (plan.changes.length === 0) return report;

    const newcomers = plan.created.map(({ after }) => after);
    const prepared = await prepareSlips(context, newcomers, plan.departments);
    // In the order of their ids, rows are quicker to add.
    const credentialsById = new Map(
      prepared.map(({ credential }) => [credential.userId, credential]),
    );
    const credentials = newcomers.flatMap(({ id }) => credentialsById.get(id) ?? []);

    const saved = await context.write(async (change) => {
      // An attempt that gives up leaves the version alone, or two imports could foil each other.
      await lockRows(change.db, 'companies', [company.id]);
      if ((await staffVersion(change.db)) !== list.version) return false;
      await lockStaffList(change);
      await addDepartments(change, plan.newDepartments);
      await saveStaff(change, plan.changes, credentials);
      await audit(change, {
        action: 'staff.imported',
        subject: { id: newId(), name: file.name },
        after: pick(report.counts, ['created', 'changed', 'unchanged']),
      });
      return true;
    });
    if (!saved) continue;

    await catchUpSearch(context);
    const gone = newcomers.filter(
      ({ status, lastDay }) => status === 'disabled' || (lastDay ?? today) < today,
    );
    const goneIds = new Set(gone.map(({ id }) => id));
    return { ...report, slips: prepared.flatMap(({ slip }) => (goneIds.has(slip.id) ? [] : slip)) };
  }
  throw conflict(
    'staff_changing',
    'Others kept changing the staff list, so nothing was imported. Try again',
  );
}

function refusalOf({ counts, problems }: ImportReport) {
  const first = problems
    .slice(0, PROBLEMS_IN_MESSAGE)
    .map(({ row, column, message }) => `Row ${row}, ${column}: ${message}`);
  const summary = `Nothing was imported. Rows to correct: ${counts.refused}`;
  return new Refusal(400, 'rows_refused', [summary, ...first].join('\n'));
}
