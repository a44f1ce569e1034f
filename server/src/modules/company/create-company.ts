import { zoneNamed } from '@allone/domain/zones';
import { createDepartment, createUser } from '#modules/staff/index';
import { audit } from '#platform/audit';
import type { CompanyFacts } from '#platform/companies';
import { conflict } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Services } from '#platform/services';

export interface NewCompany {
  code: string;
  name: string;
  timezone: string;
  adminEmail: string;
  adminName: string;
}

/** A company starts with the department General and one HR admin. */
export function createCompany(
  services: Services,
  { adminEmail, adminName, ...fields }: NewCompany,
) {
  const company: CompanyFacts = {
    ...fields,
    id: newId(),
    zone: zoneNamed(fields.timezone),
    contractStatus: 'active',
    browserCheckIn: false,
    accessVersion: 0,
  };

  return services.unattended(company).write(async (change) => {
    const created = await change.db
      .insertInto('companies')
      .values({ ...fields, contractStatus: 'active', createdAt: change.now })
      .onConflict((existing) => existing.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) throw conflict('code_taken', `There is already a company ${fields.code}`);

    await audit(change, { action: 'company.created', subject: company, after: fields });
    await createDepartment(change, { body: { name: 'General' } });
    const admin = await createUser(change, {
      body: { fullName: adminName, email: adminEmail, role: 'hr_admin' },
    });
    return { company, admin };
  });
}
