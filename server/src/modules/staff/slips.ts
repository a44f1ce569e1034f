import { toIso } from '@allone/domain/calendar';
import type { Slip } from '@allone/domain/staff';
import { pick, sortBy } from 'es-toolkit';
import { fold } from '@allone/domain/search';
import type { Scope } from '#platform/features/index';
import type { StaffRecord } from './extension-points';
import { mapInSteps } from './map-in-steps';

/** A new temporary password: the slip to hand over, and the credential to store. */
export function prepareSlip({ services, now }: Scope, person: StaffRecord, department: string) {
  const { password, credential } = services.passwords.temporary(now);
  const slip: Slip = {
    ...pick(person, ['id', 'fullName', 'employeeCode', 'email']),
    department,
    temporaryPassword: password,
    expiresAt: toIso(credential.temporaryUntil ?? now),
  };
  return { slip, credential: { ...credential, userId: person.id } };
}

/** By department and name, which is how a printed stack is handed out. Not for a transaction. */
export function prepareSlips(
  scope: Scope,
  people: StaffRecord[],
  departments: { id: string; name: string }[],
) {
  const names = new Map(departments.map(({ id, name }) => [id, name]));
  const sortNames = new Map(departments.map(({ id, name }) => [id, fold(name)]));
  const sorted = sortBy(people, [({ departmentId }) => sortNames.get(departmentId), 'sortName']);
  return mapInSteps(sorted, (person) =>
    prepareSlip(scope, person, names.get(person.departmentId) ?? ''),
  );
}
