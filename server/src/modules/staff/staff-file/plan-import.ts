import type { CalendarDate, Instant } from '@allone/domain/calendar';
import { groupBy, sortBy } from 'es-toolkit';
import { newId } from '#platform/ids';
import { departmentKey } from '../department-queries';
import type { StaffChange, StaffRecord } from '../extension-points';
import { mapInSteps } from '../map-in-steps';
import {
  blankRecord,
  edited,
  generateCode,
  lastDayProblem,
  loginKey,
  staffFields,
} from '../staff-record';
import { rowMatcher, withoutZeros } from './match-rows';
import { managerSetter, rankByManagers } from './plan-managers';
import type { StaffRow } from './read-staff-file';
import type { StaffList } from './staff-list';

export interface PlannedRow extends StaffChange {
  row: StaffRow;
}

export type ImportPlan = Awaited<ReturnType<typeof planImport>>;

/** Works out what a file would do to the staff list. It writes nothing. */
export async function planImport(
  fileRows: StaffRow[],
  list: StaffList,
  when: { now: Instant; today: CalendarDate },
) {
  const newDepartments = missingDepartments(fileRows, list);
  const departments = [...list.departments, ...newDepartments];
  const rows = await mapInSteps(fileRows, rowPlanner({ ...list, departments }, when));

  const byId = new Map(list.people.map((person) => [person.id, person]));
  for (const { after } of rows) byId.set(after.id, after);
  const people = [...byId.values()];
  await mapInSteps(rows, managerSetter(people));

  const { depths, inCycles } = rankByManagers(people);
  const adminRemains = people.some(isActiveAdmin);
  const outcomes = await mapInSteps(rows, (planned) => {
    const { row, before, after } = planned;
    if (inCycles.has(after.id) && row.values.manager) {
      row.problems.manager ??= `This would make ${after.fullName} their own manager`;
    }
    if (!adminRemains && before && isActiveAdmin(before)) {
      const column = after.role === 'hr_admin' ? 'status' : 'role';
      row.problems[column] ??= 'This would leave the company without an HR admin';
    }
    return { ...planned, outcome: outcomeOf(planned) };
  });

  const {
    created = [],
    changed = [],
    unchanged = [],
    refused = [],
  } = groupBy(outcomes, ({ outcome }) => outcome);
  /** Managers come before their reports. */
  const changes = sortBy([...created, ...changed], [({ after }) => depths.get(after.id)]);
  return { created, changed, unchanged, refused, changes, people, departments, newDepartments };
}

const isActiveAdmin = ({ role, status }: StaffRecord) => role === 'hr_admin' && status === 'active';

function outcomeOf({ row, before, after }: PlannedRow) {
  if (Object.keys(row.problems).length > 0) return 'refused';
  if (!before) return 'created';
  return staffFields.some((field) => before[field] !== after[field]) ? 'changed' : 'unchanged';
}

/** Of the ways in which a file spells a new department, one in mixed case wins. */
function missingDepartments(rows: StaffRow[], { departments }: StaffList) {
  const existing = new Set(departments.map(({ name }) => departmentKey(name)));
  const isMixedCase = (name: string) => name !== name.toLowerCase() && name !== name.toUpperCase();
  const names = new Map<string, string>();
  for (const name of new Set(rows.flatMap(({ values }) => values.department ?? []))) {
    const key = departmentKey(name);
    const chosen = names.get(key);
    if (existing.has(key) || (chosen && (isMixedCase(chosen) || !isMixedCase(name)))) continue;
    names.set(key, name);
  }
  return [...names.values()].map((name) => ({ id: newId(), name }));
}

/** Makes the function that applies a row to its person, all but the manager. */
function rowPlanner(list: StaffList, { now, today }: { now: Instant; today: CalendarDate }) {
  const match = rowMatcher(list.people);
  const departmentIds = new Map(list.departments.map(({ id, name }) => [departmentKey(name), id]));
  const takenCodes = new Set(list.people.map(({ codeKey }) => codeKey));

  function freeCode(): string {
    const code = generateCode();
    if (takenCodes.has(loginKey(code))) return freeCode();
    takenCodes.add(loginKey(code));
    return code;
  }

  return (fileRow: StaffRow): PlannedRow => {
    const row = { ...fileRow, problems: { ...fileRow.problems } };
    const { department, manager: _setLater, ...edit } = row.values;
    const before = match(row);
    const record = before ?? blankRecord(newId(), list.defaultDepartmentId, now);

    if (!before) {
      edit.employeeCode ??= freeCode();
      const isIdentified = !row.problems.employeeCode && !row.problems.email;
      if (!edit.fullName && isIdentified) row.problems.fullName ??= 'Somebody new needs a name';
    }
    // An old copy of the list must not let leavers back in.
    if (record.status === 'disabled' && edit.status === 'active') {
      row.problems.status = `${record.fullName} has left. Re-enable them under Users, or write Left`;
    }
    const dateProblem = lastDayProblem(record, edit, today);
    if (dateProblem) row.problems.lastDay ??= dateProblem;
    // A spreadsheet that took the number for an amount has dropped its 0 or +.
    if (record.phone && withoutZeros(record.phone.replace(/^\+/, '')) === edit.phone)
      delete edit.phone;

    const departmentId = department && departmentIds.get(departmentKey(department));
    return { row, before, after: edited(record, { ...edit, departmentId }, today) };
  };
}
