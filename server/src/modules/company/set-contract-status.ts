import type { Company } from '@allone/domain/company';
import { audit } from '#platform/audit';
import { accessChanged } from '#platform/auth/index';
import type { Change } from '#platform/features/index';

/** Suspending keeps the data and the sessions, and refuses their use until the contract resumes. */
export async function setContractStatus(change: Change, contractStatus: Company['contractStatus']) {
  await change.db.updateTable('companies').set({ contractStatus }).execute();
  await accessChanged(change);
  await audit(change, {
    action: 'company.updated',
    subject: change.company,
    before: { contractStatus: change.company.contractStatus },
    after: { contractStatus },
  });
}
