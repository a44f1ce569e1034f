import { audit } from '#platform/audit';
import type { Input, Writing } from '#platform/features/index';
import { presentCompany } from './present-company';

export async function updateCompany(change: Writing, { body }: Input<'PATCH /company'>) {
  const before = { name: change.company.name, browserCheckIn: change.company.browserCheckIn };
  const after = { ...before, ...body };

  await change.db.updateTable('companies').set(after).execute();
  await audit(change, { action: 'company.updated', subject: change.company, before, after });
  change.markStale('everyone', '/me', '/company', '/attendance/status');
  return presentCompany({ company: { ...change.company, ...after }, now: change.now });
}
