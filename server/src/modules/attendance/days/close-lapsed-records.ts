import type { Instant } from '@allone/domain/calendar';
import { chunk } from 'es-toolkit';
import { lockRows, type Db } from '#platform/database/index';
import type { Unattended } from '#platform/features/index';
import { datesOf, selectFullRecords } from './records';
import { announceDays, PEOPLE_PER_READ } from './settle';

const selectLapsed = (db: Db, now: Instant) =>
  selectFullRecords(db)
    .where((row) => row.ref('isOpen'))
    .where('closesAt', '<=', now);

/** Closes the records that nobody checked out of by the end of their day, and tells HR. */
export async function closeLapsedRecords({ db, now, write }: Unattended) {
  for (const records of chunk(await selectLapsed(db, now).execute(), PEOPLE_PER_READ)) {
    const ids = records.map(({ id }) => id);
    const userIds = records.map(({ userId }) => userId);
    await write(async (change) => {
      await lockRows(change.db, 'users', userIds);
      await change.db
        .updateTable('attendanceRecords')
        .set({ isOpen: false, needsReview: true })
        .where('id', 'in', ids)
        .where((row) => row.ref('isOpen'))
        .where('closesAt', '<=', now)
        .execute();
      announceDays(change, { userIds, range: datesOf(...records) });
      change.markStale('overseeCompany', '/attendance/exceptions');
    });
  }
}
