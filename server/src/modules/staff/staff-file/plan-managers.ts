import { fold } from '@allone/domain/search';
import type { StaffRecord } from '../extension-points';
import { loginKey } from '../staff-record';
import { withoutZeros } from './match-rows';
import type { PlannedRow } from './plan-import';

/** Makes the function that sets a row's manager, among everyone as they will be afterwards. */
export function managerSetter(everyone: StaffRecord[]) {
  const byId = new Map(everyone.map((person) => [person.id, person]));
  const byLogin = new Map<string | null, StaffRecord>();
  const byBareCode = new Map<string, StaffRecord>();
  const byName = new Map<string, StaffRecord | 'several'>();
  for (const person of everyone) {
    byLogin.set(person.codeKey, person).set(person.email, person);
    byBareCode.set(withoutZeros(person.codeKey), person);
    if (person.status === 'active') {
      byName.set(person.sortName, byName.has(person.sortName) ? 'several' : person);
    }
  }

  function problemWith(named: string, { after }: PlannedRow) {
    // The name of the present manager means them, whoever else bears it.
    const present = byId.get(after.managerId ?? '');
    const isPresent = present && loginKey(present.fullName) === loginKey(named);
    const manager = byLogin.get(loginKey(named)) ?? (isPresent ? present : byName.get(fold(named)));
    if (manager === 'several') return `Several people are called ${named}. Give the manager's code`;
    if (!manager) {
      const lookalike = byBareCode.get(withoutZeros(loginKey(named)));
      return lookalike
        ? `Nobody has the code ${named}. For ${lookalike.fullName}, write ${lookalike.employeeCode} in a column formatted as text`
        : `${named} is neither in the file nor in the company`;
    }
    const isNew = manager.id !== after.managerId && after.status === 'active';
    if (isNew && manager.status === 'disabled') return `${manager.fullName} has left`;
    after.managerId = manager.id;
    return undefined;
  }

  return (planned: PlannedRow) => {
    const { values, problems } = planned.row;
    const problem = values.manager && problemWith(values.manager, planned);
    if (problem) problems.manager = problem;
  };
}

/** How far below the top each person is, and who is in a cycle. It visits everyone once. */
export function rankByManagers(everyone: StaffRecord[]) {
  const managerIds = new Map(everyone.map(({ id, managerId }) => [id, managerId]));
  const depths = new Map<string, number>();
  const inCycles = new Set<string>();

  for (const { id } of everyone) {
    const climbed = new Set<string>();
    let next: string | null | undefined = id;
    for (; next && !depths.has(next) && !climbed.has(next); next = managerIds.get(next)) {
      climbed.add(next);
    }
    const line = [...climbed];
    if (next && climbed.has(next))
      for (const each of line.slice(line.indexOf(next))) inCycles.add(each);

    let depth = depths.get(next ?? '') ?? 0;
    for (const each of line.reverse()) depths.set(each, ++depth);
  }
  return { depths, inCycles };
}
