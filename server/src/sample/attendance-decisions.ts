import { addDays, HOUR, instantAt } from '@allone/domain/calendar';
import { decideRequest } from '#modules/approvals/index';
import { clearException } from '#modules/attendance/index';
import { approversOf } from '#modules/staff/index';
import { chance, type Sample } from './sample';
import { unlessRefused } from './unless-refused';

/** Managers and HR are this far behind, so that a visitor finds something to decide. */
const REQUESTS_WAIT_DAYS = 4;
const EXCEPTIONS_WAIT_DAYS = 10;

export async function settleOldDays(sample: Sample) {
  await clearOldExceptions(sample);
  await decideOldRequests(sample);
  // A record that has just got its check-out may still carry another flag.
  await clearOldExceptions(sample);
}

async function decideOldRequests({ db, people, today, act }: Sample) {
  const waiting = await db
    .selectFrom('attendanceRequests')
    .select(['id', 'userId', 'date', 'kind', 'createdAt'])
    .where('status', '=', 'pending')
    .where('date', '<', addDays(today, -REQUESTS_WAIT_DAYS))
    .execute();

  await Promise.all(
    waiting.map(async ({ id, userId, date, kind, createdAt }) => {
      const [approverId] = await approversOf(db, userId);
      const approver = people.find((person) => person.id === approverId);
      const asker = people.find((person) => person.id === userId);
      const approved = chance(asker?.fullName ?? '', date, kind) < 0.85;
      const note = approved ? undefined : 'This was not agreed beforehand';
      if (!approver) return;
      await act(approver, createdAt + 2 * HOUR, (change) =>
        decideRequest(change, id, approved, note),
      ).catch(unlessRefused);
    }),
  );
}

async function clearOldExceptions({ db, company, hr, today, act }: Sample) {
  const records = await db
    .selectFrom('attendanceRecords')
    .select(['id', 'date', 'checkOutAt'])
    .where((row) => row.or([row('needsReview', '=', true), row('isOpen', '=', true)]))
    .where('date', '<', addDays(today, -EXCEPTIONS_WAIT_DAYS))
    .execute();

  for (const { id, date, checkOutAt } of records) {
    const clearing =
      checkOutAt === null
        ? ({ how: 'shift_end', note: 'The line lead confirms a full shift' } as const)
        : ({ how: 'as_is', note: 'Seen on site that day' } as const);
    const at = instantAt(company.zone, addDays(date, 2), '09:30');
    await act(hr, at, (change) => clearException(change, id, clearing)).catch(unlessRefused);
  }
}
