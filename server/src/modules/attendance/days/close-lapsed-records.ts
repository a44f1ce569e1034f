import { chunk } from 'es-toolkit';
import { notifyEach, type SubjectSource } from '#modules/notifications/index';
import { lockRows } from '#platform/database/index';
import type { Unattended } from '#platform/features/index';
import { datesOf, hasLapsed, selectFullRecords } from './records';
import { announceDays, PEOPLE_PER_READ } from './settle';

const MISSING = 'attendance.missing_check_out';

/** Closes the records that nobody checked out of by the end of their day, and says so. */
export async function closeLapsedRecords({ db, now, write }: Unattended) {
  const lapsed = await selectFullRecords(db).where(hasLapsed(now)).execute();
  for (const records of chunk(lapsed, PEOPLE_PER_READ)) {
    const ids = records.map(({ id }) => id);
    const userIds = records.map(({ userId }) => userId);
    await write(async (change) => {
      await lockRows(change.db, 'users', userIds);
      const closed = await change.db
        .updateTable('attendanceRecords')
        .set({ isOpen: false, needsReview: true })
        .where('id', 'in', ids)
        .where(hasLapsed(now))
        .returning(['id', 'userId'])
        .execute();
      await notifyEach(
        change,
        closed.map(({ id, userId }) => ({ kind: MISSING, subjectId: id, userIds: [userId] })),
      );
      announceDays(change, { userIds, range: datesOf(...records) });
      change.markStale('overseeCompany', '/attendance/exceptions');
    });
  }
}

export const lapsedSubjects: SubjectSource = {
  kinds: [MISSING],
  async describe({ db, actor }, ids) {
    const records = await selectFullRecords(db)
      .where('records.id', 'in', ids)
      .where('userId', '=', actor.id)
      .execute();
    return new Map(
      records.map(({ id, date, siteName }) => [
        id,
        { title: siteName ?? 'Attendance', date, path: `/attendance/day?date=${date}` },
      ]),
    );
  },
};
