import { dateIn } from '@allone/domain/calendar';
import { perStatement } from '#platform/database/index';
import type { Change } from '#platform/features/index';
import { selectDepartments } from './department-queries';
import type { StaffRecord } from './extension-points';

type Edit = Record<'before' | 'after', StaffRecord>;

/** An exemption or a department counts from the day of its change, so what held before is kept. */
export async function keepEarlierTerms({ db, company, now }: Change, edits: Edit[]) {
  const changed = edits.filter(
    ({ before, after }) =>
      before.attendanceExempt !== after.attendanceExempt ||
      before.departmentId !== after.departmentId,
  );
  if (changed.length === 0) return;

  const changedOn = dateIn(company.zone, now);
  const names = new Map((await selectDepartments(db).execute()).map(({ id, name }) => [id, name]));
  for (const some of perStatement(changed)) {
    const rows = some.map(({ before: { id: userId, attendanceExempt, departmentId } }) => {
      const department = names.get(departmentId)!;
      return { userId, changedOn, attendanceExempt, departmentId, department };
    });
    // A second change on one day leaves the days before it as the first one found them.
    await db
      .insertInto('earlierTerms')
      .values(rows)
      .onConflict((existing) => existing.doNothing())
      .execute();
  }
}

/** Somebody who comes back may get a new start date, which must not undo their earlier time. */
export async function keepEarlierEmployments({ db }: Change, edits: Edit[]) {
  const rows = edits.flatMap(({ before: { id: userId, status, startDate, lastDay }, after }) =>
    status === 'disabled' && after.status === 'active' && lastDay
      ? { userId, startDate, lastDay }
      : [],
  );
  for (const some of perStatement(rows)) {
    await db
      .insertInto('earlierEmployments')
      .values(some)
      .onConflict((existing) => existing.doNothing())
      .execute();
  }
}
