import { can } from '@allone/domain/permissions';
import type { Change, Reading } from '#platform/features/index';
import { lockRows, prepare, type Db, type Row } from '#platform/database/index';
import { notFound } from '#platform/errors';

export type DocumentRow = Row<'documents'>;
export type RequestRow = Row<'signatureRequests'>;

export interface StoredDocument extends DocumentRow {
  requests: RequestRow[];
}

type Viewer = Pick<Reading, 'db' | 'actor'>;

/** The documents that the actor may open. */
export function selectOpenable({ db, actor }: Viewer) {
  const all = db.selectFrom('documents');
  if (can(actor, 'administer')) return all;

  const sharedWith = (audience: DocumentRow['audience']) =>
    db.selectFrom('documents').select('id').where('audience', '=', audience);
  const ids = db
    .selectFrom('signatureRequests')
    .select('documentId as id')
    .where('signerId', '=', actor.id)
    .unionAll(sharedWith('everyone'))
    .unionAll(sharedWith('department').where('departmentId', '=', actor.departmentId));
  return all.where('id', 'in', ids);
}

/** The documents whose title and status the actor may know: for leadership, all of them. */
export function selectKnown(viewer: Viewer) {
  const seesAll = can(viewer.actor, 'overseeCompany');
  return seesAll ? viewer.db.selectFrom('documents') : selectOpenable(viewer);
}

export function requestsOf(db: Db, documentId: string) {
  return db
    .selectFrom('signatureRequests')
    .selectAll()
    .where('documentId', '=', documentId)
    .orderBy('position')
    .execute();
}

export async function requireDocument(viewer: Viewer, id: string): Promise<StoredDocument> {
  const row = await selectKnown(viewer).selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('Document');
  return { ...row, requests: await requestsOf(viewer.db, id) };
}

/** Changes to one document wait for each other, so that a turn is taken once. */
export async function lockDocument(change: Viewer, id: string) {
  await lockRows(change.db, 'documents', [id]);
  return requireDocument(change, id);
}

export function selectAwaiting(db: Db, signerId: string) {
  return db
    .selectFrom('signatureRequests')
    .where('signerId', '=', signerId)
    .where('status', '=', 'pending');
}

const findAwaiting = prepare((db, { id }: { id: string }) =>
  selectAwaiting(db, id).select('documentId'),
);

/** How many documents wait for the actor's signature. */
export async function countToSign({ db, actor }: Viewer) {
  return (await findAwaiting(db, actor)).length;
}

export function markChanged(change: Change, { audience, requests }: StoredDocument) {
  if (audience !== 'signers') return change.markStale('everyone', '/documents');
  change.markStale('overseeCompany', '/documents');
  change.markStale(
    requests.map(({ signerId }) => signerId),
    '/documents',
  );
}

export const subjectOf = ({ id, title }: DocumentRow) => ({ id, name: title });
