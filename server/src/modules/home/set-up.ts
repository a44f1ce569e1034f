import type { SetUp } from '@allone/domain/home';
import { can } from '@allone/domain/permissions';
import type { Reading } from '#platform/features/index';

export async function unfinishedSetUp({ db, actor }: Reading): Promise<SetUp | null> {
  if (!can(actor, 'administer')) return null;

  const count = async (
    table: 'sites' | 'users' | 'shiftSlots' | 'patternAssignments' | 'attendanceRecords',
  ) => (await db.selectFrom(table).select('companyId').limit(2).execute()).length;
  const steps = {
    site: (await count('sites')) > 0,
    people: (await count('users')) > 1,
    hours: (await count('patternAssignments')) + (await count('shiftSlots')) > 0,
    checkIn: (await count('attendanceRecords')) > 0,
  };
  return Object.values(steps).every(Boolean) ? null : steps;
}
