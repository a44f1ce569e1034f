import { exceptionsOf, type ShiftCopy, type WorkRecord } from '@allone/domain/attendance';
import type { DateRange, Instant } from '@allone/domain/calendar';
import { sql, type InferResult, type SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import { prepare, type Db, type Row } from '#platform/database/index';
import type { Change } from '#platform/features/index';

/** Without the punches, which are most of a row and which no figure needs. */
const selectRecords = (db: Db) =>
  db
    .selectFrom('attendanceRecords as records')
    .select(['records.id', 'userId', 'date', 'checkInAt', 'checkOutAt', 'closesAt', 'isOpen'])
    .select(['siteId', 'method', 'flags', 'review']);

export const selectFullRecords = (db: Db) =>
  selectRecords(db)
    .leftJoin('sites', 'sites.id', 'records.siteId')
    .select(['shifts', 'checkIn', 'checkOut', 'sites.name as siteName']);

export type FullRecord = InferResult<ReturnType<typeof selectFullRecords>>[number];
export type StoredRecord = Omit<FullRecord, 'checkIn' | 'checkOut' | 'siteName'>;

type Asked = DateRange & { userIds: string[] };

const rowsOfPeople = prepare((db, asked: Asked) =>
  selectRecords(db)
    .select(({ cast }) => cast<string>('shifts', 'text').as('shifts'))
    .where('userId', 'in', asked.userIds)
    .where((row) => row.between('date', asked.from, asked.to)),
);

/** A whole crew has the same copy of a day's shifts, so each text is parsed once and shared. */
const parsedShifts = new LRUCache<string, ShiftCopy[]>({
  max: 2000,
  memoMethod: (text) => JSON.parse(text) as ShiftCopy[],
});

export async function recordsOfPeople(db: Db, asked: Asked): Promise<StoredRecord[]> {
  const rows = await rowsOfPeople(db, asked);
  return rows.map((row) => ({ ...row, shifts: parsedShifts.memo(row.shifts) }));
}

export const fullRecordsOf = prepare((db, asked: DateRange & { userId: string }) =>
  selectFullRecords(db)
    .where('userId', '=', asked.userId)
    .where((row) => row.between('date', asked.from, asked.to)),
);

const markedOpen = prepare((db, { userId }: { userId: string }) =>
  selectFullRecords(db)
    .where('userId', '=', userId)
    .where((row) => row.ref('isOpen')),
);

/** The person's record that is marked open. It may have lapsed without a sweep seeing it yet. */
export async function findMarkedOpen(db: Db, userId: string): Promise<FullRecord | undefined> {
  const [record] = await markedOpen(db, { userId });
  return record;
}

// Always true. The index of closing times serves only queries that repeat it: given a choice of two
// empty indexes, SQLite looks for somebody's open record among all that they have ever made.
const byClosing = sql<SqlBool>`closes_at > 0`;

/** Marked open, though nobody can check out of it any more. */
export const hasLapsed = (now: Instant) =>
  sql<SqlBool>`is_open and ${byClosing} and closes_at <= ${now}`;

/** The dates whose days these records are a part of. */
export function datesOf(...records: Pick<WorkRecord, 'date' | 'shifts'>[]): DateRange {
  const dates = records.flatMap(({ date, shifts }) => [date, ...shifts.map((shift) => shift.date)]);
  return {
    from: dates.reduce((first, date) => (date < first ? date : first)),
    to: dates.reduce((last, date) => (date > last ? date : last)),
  };
}

type JsonColumns = Record<'shifts' | 'flags', string> &
  Record<'review' | 'checkIn' | 'checkOut', string | null>;
type Columns = Omit<Row<'attendanceRecords'>, 'companyId' | keyof JsonColumns> & JsonColumns;

const changingColumns = (row: Columns) => ({
  date: row.date,
  checkInAt: row.checkInAt,
  checkOutAt: row.checkOutAt,
  closesAt: row.closesAt,
  isOpen: row.isOpen,
  needsReview: row.needsReview,
  shifts: row.shifts,
  flags: row.flags,
  review: row.review,
});

const insert = prepare((db, row: Columns) =>
  db.insertInto('attendanceRecords').values({
    ...changingColumns(row),
    id: row.id,
    userId: row.userId,
    siteId: row.siteId,
    method: row.method,
    checkIn: row.checkIn,
  }),
);

// A punch is written once: only a check-out that is still empty can be filled.
const update = prepare((db, row: Columns) =>
  db
    .updateTable('attendanceRecords')
    .set(changingColumns(row))
    .set(({ fn, val }) => ({
      checkOut: fn<string | null>('coalesce', ['checkOut', val(row.checkOut)]),
    }))
    .where('id', '=', row.id),
);

type Savable = StoredRecord & Partial<Pick<FullRecord, 'checkIn' | 'checkOut'>>;

function toColumns(change: Change, record: Savable): Columns {
  const needsReview = exceptionsOf(record, change.now).length > 0;
  if (needsReview) change.markStale('overseeCompany', '/attendance/exceptions');
  const json = (value: object | null | undefined) => (value ? JSON.stringify(value) : null);
  return {
    ...record,
    needsReview,
    shifts: JSON.stringify(record.shifts),
    flags: JSON.stringify(record.flags),
    review: json(record.review),
    checkIn: json(record.checkIn),
    checkOut: json(record.checkOut),
  };
}

export async function insertRecord(change: Change, record: Savable) {
  await insert(change.db, toColumns(change, record));
}

export async function updateRecord(change: Change, record: Savable) {
  await update(change.db, toColumns(change, record));
}
