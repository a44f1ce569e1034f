import { pick } from 'es-toolkit';
import { activeAdmins, countStaff } from '#modules/staff/index';
import type { Scope } from '#platform/features/index';

/** What the operator sees of a company: its contract, its size and whom to call. */
export async function describeCompany({ db, company }: Scope) {
  const admins = await activeAdmins(db);
  return {
    ...pick(company, ['id', 'code', 'name', 'contractStatus', 'timezone']),
    people: (await countStaff(db)).headcount,
    admins: admins.map(({ login }) => login),
  };
}
