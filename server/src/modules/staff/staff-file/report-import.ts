import { MOST_ROWS_REPORTED, type ImportedRow, type ImportReport } from '@allone/domain/staff';
import { fields } from './columns';
import type { ImportPlan, PlannedRow } from './plan-import';
import type { StaffFile } from './read-staff-file';
import { lineWriter, type StaffList } from './staff-list';

/** The plan in the file's own words: its row numbers and its headings. */
export function reportImport(file: StaffFile, list: StaffList, plan: ImportPlan): ImportReport {
  const { created, changed, unchanged, refused } = plan;
  const lineBefore = lineWriter(list, ({ fullName }) => fullName);
  const lineAfter = lineWriter(plan, ({ fullName }) => fullName);

  function describe({ row, before, after }: PlannedRow): ImportedRow {
    const [was, will] = [before && lineBefore(before), lineAfter(after)];
    const shown = fields.filter((field) => {
      if (!before) return field !== 'fullName' && (field in row.values || field === 'department');
      return field === 'manager'
        ? before.managerId !== after.managerId
        : was?.[field] !== will[field];
    });
    const values = shown.map((field) => ({
      column: file.headings[field],
      before: was?.[field] ?? null,
      after: will[field] ?? '',
    }));
    return { row: row.number, fullName: after.fullName, values };
  }

  const problems = refused.slice(0, MOST_ROWS_REPORTED).flatMap(({ row }) =>
    (['row', ...fields] as const).flatMap((field) => {
      const message = row.problems[field];
      const column = field === 'row' ? 'Whole row' : file.headings[field];
      return message ? { row: row.number, column, message } : [];
    }),
  );

  return {
    counts: {
      created: created.length,
      changed: changed.length,
      unchanged: unchanged.length,
      refused: refused.length,
    },
    created: created.slice(0, MOST_ROWS_REPORTED).map(describe),
    changed: changed.slice(0, MOST_ROWS_REPORTED).map(describe),
    problems,
    newDepartments: plan.newDepartments.map(({ name }) => name),
    ignoredColumns: file.ignoredColumns,
    slips: [],
  };
}
