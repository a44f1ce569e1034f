import { isNil, omitBy, pick } from 'es-toolkit';
import { audit, type AuditEntry } from '#platform/audit';
import {
  accessChanged,
  endSessionsOf,
  saveCredentials,
  type Credential,
} from '#platform/auth/index';
import { lockRows, perStatement, type Db } from '#platform/database/index';
import { conflict } from '#platform/errors';
import type { Change } from '#platform/features/index';
import { activeAdminIds } from './authority';
import { staffChanges, type StaffChange } from './extension-points';
import { keepEarlierEmployments, keepEarlierTerms } from './keep-history';
import { indexPeople, searchTextOf } from './people-search';
import { staffFields } from './staff-record';

const updatedColumns = [...staffFields, 'sortName', 'codeKey', 'avatarKey'] as const;
const savedColumns = [...updatedColumns, 'id', 'createdAt'] as const;

/**
 * Manager cycles and the last admin span the whole staff list, so its changes take turns. Take it
 * before reading what is to be changed. It also moves the list's version on.
 */
export async function lockStaffList({ db, company }: Change) {
  await lockRows(db, 'companies', [company.id]);
  await db
    .insertInto('staffVersions')
    .values({ version: 1 })
    .onConflict((existing) =>
      existing
        .column('companyId')
        .doUpdateSet((row) => ({ version: row('staffVersions.version', '+', 1) })),
    )
    .execute();
}

export async function staffVersion(db: Db) {
  const counter = await db.selectFrom('staffVersions').select('version').executeTakeFirst();
  return counter?.version ?? 0;
}

/** The one way in which people are written. Somebody new must come before those who report to them. */
export async function saveStaff(
  change: Change,
  changes: StaffChange[],
  newCredentials: (Credential & { userId: string })[] = [],
) {
  if (changes.length === 0) return;
  await writeRows(change.db, changes);
  await saveCredentials(change.db, newCredentials);
  await indexPeople(change);

  const edits = changes.flatMap(({ before, after }) => (before ? { before, after } : []));
  const wasAdmin = edits.some(({ before }) => before.role === 'hr_admin');
  if (wasAdmin && (await activeAdminIds(change.db)).length === 0) {
    throw conflict('last_admin', 'Make somebody else an HR admin first');
  }

  await keepEarlierTerms(change, edits);
  await keepEarlierEmployments(change, edits);

  const leavers = edits.filter(
    ({ before, after }) => before.status === 'active' && after.status === 'disabled',
  );
  if (leavers.length > 0) {
    await endSessionsOf(
      change,
      leavers.map(({ after }) => after.id),
    );
  }
  if (edits.some(({ before, after }) => before.role !== after.role)) await accessChanged(change);

  await audit(change, ...changes.map(auditEntryFor));
  for (const react of staffChanges.providers(change)) await react(change, changes);
  change.markStale('everyone', '/users');
  change.markStale(
    edits.map(({ after }) => after.id),
    '/me',
  );
}

async function writeRows(db: Db, changes: StaffChange[]) {
  for (const some of perStatement(changes)) {
    const rows = some.map(({ before, after }) => {
      const indexed = before ? searchTextOf(before) : '';
      const indexedText = indexed === searchTextOf(after) ? null : indexed;
      return Object.assign(pick(after, savedColumns), { indexedText });
    });
    await db
      .insertInto('users')
      .values(rows)
      .onConflict((existing) =>
        existing.columns(['companyId', 'id']).doUpdateSet(({ ref, fn }) => ({
          ...Object.fromEntries(updatedColumns.map((name) => [name, ref(`excluded.${name}`)])),
          indexedText: fn.coalesce('users.indexedText', 'excluded.indexedText'),
        })),
      )
      .execute();
  }
}

function auditEntryFor({ before, after }: StaffChange): AuditEntry {
  const subject = { id: after.id, name: after.fullName };
  const values = pick(after, staffFields);
  if (!before) return { action: 'user.created', subject, after: omitBy(values, isNil) };

  const newStatus = after.status === 'active' ? 'user.enabled' : 'user.disabled';
  const action = before.status === after.status ? 'user.updated' : newStatus;
  return { action, subject, before, after: values };
}
