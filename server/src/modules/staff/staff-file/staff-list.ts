import type { Db } from '#platform/database/index';
import { giveWay } from '#platform/jobs/give-way';
import { allDepartments, defaultDepartment } from '../department-queries';
import type { StaffRecord } from '../extension-points';
import { staffVersion } from '../save-staff';
import { flagName, roleNames, statusNames, type Field } from './columns';

const PEOPLE_PER_READ = 500;

export interface StaffList {
  people: StaffRecord[];
  departments: { id: string; name: string }[];
  defaultDepartmentId: string;
}

/** Everyone, read in short steps. It is all of one moment if the version is the same afterwards. */
export async function readStaffList(db: Db): Promise<StaffList & { version: number }> {
  const version = await staffVersion(db);
  const people: StaffRecord[] = [];
  for (let more = true; more; await giveWay()) {
    const some = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '>', people.at(-1)?.id ?? '')
      .orderBy('id')
      .limit(PEOPLE_PER_READ)
      .execute();
    people.push(...some);
    more = some.length === PEOPLE_PER_READ;
  }
  return {
    people,
    departments: await allDepartments(db),
    defaultDepartmentId: (await defaultDepartment(db)).id,
    version,
  };
}

/** Makes the function that words a person as a line of the table. */
export function lineWriter(
  { people, departments }: Pick<StaffList, 'people' | 'departments'>,
  nameManager: (manager: StaffRecord) => string,
) {
  const byId = new Map(people.map((person) => [person.id, person]));
  const departmentNames = new Map(departments.map(({ id, name }) => [id, name]));

  return (person: StaffRecord): Record<Field, string | null> => {
    const { employeeCode, fullName, email, phone, jobTitle, startDate, lastDay } = person;
    const manager = byId.get(person.managerId ?? '');
    return {
      employeeCode,
      fullName,
      email,
      phone,
      jobTitle,
      role: roleNames[person.role],
      department: departmentNames.get(person.departmentId) ?? null,
      manager: manager ? nameManager(manager) : null,
      startDate,
      lastDay,
      attendanceExempt: flagName(person.attendanceExempt),
      status: statusNames[person.status],
    };
  };
}
