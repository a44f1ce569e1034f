import { dateIn, toIso } from '@allone/domain/calendar';
import type { Dashboard } from '@allone/domain/dashboard';
import type { Scope } from '#platform/features/index';

export async function computeDashboard({ db, company, now }: Scope): Promise<Dashboard> {
  const date = dateIn(company.zone, now);
  const { headcount } = await db
    .selectFrom('users')
    .select(({ fn }) => fn.countAll<number>().as('headcount'))
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  const { present } = await db
    .selectFrom('attendanceRecords')
    .select(({ fn }) => fn.count<number>('userId').distinct().as('present'))
    .where('date', '=', date)
    .executeTakeFirstOrThrow();
  // Only a shift can make somebody late.
  return { date, asOf: toIso(now), attendance: { headcount, present, late: 0 } };
}
