import type { Change, Unattended } from '#platform/features/index';

/** Closes the records that nobody checked out of by the end of their day. */
export async function closeLapsedRecords({ db, now, write }: Unattended) {
  const lapsed = await db
    .selectFrom('attendanceRecords')
    .select(['id', 'userId'])
    .where((row) => row.ref('isOpen'))
    .where('closesAt', '<=', now)
    .execute();
  if (lapsed.length > 0) await write((change) => closeWithoutCheckOut(change, lapsed));
}

export async function closeWithoutCheckOut(
  change: Change,
  records: { id: string; userId: string }[],
) {
  const ids = records.map(({ id }) => id);
  const userIds = records.map(({ userId }) => userId);
  await change.db
    .updateTable('attendanceRecords')
    .set({ isOpen: false })
    .where('id', 'in', ids)
    .execute();
  change.markStale(userIds, '/attendance');
}
