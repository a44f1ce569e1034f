import { toIso } from '@allone/domain/calendar';
import type { DashboardFilter, PendingSignature } from '@allone/domain/dashboard';
import { presentPerson } from '#modules/staff/index';
import { fetchPage, type PageRequest } from '#platform/database/index';
import type { View } from './view';

function selectPending({ db, filter: { departmentId } }: View) {
  const pending = db
    .selectFrom('signatureRequests as request')
    .innerJoin('users', 'users.id', 'request.signerId')
    .where('request.status', '=', 'pending');
  return departmentId ? pending.where('users.departmentId', '=', departmentId) : pending;
}

export function signatureFigures(view: View) {
  return view.kept.get('signatures', view.filter.departmentId ?? 'all', view.now, async () => ({
    value: await selectPending(view)
      .select(({ fn }) => fn.countAll<number>().as('pending'))
      .executeTakeFirstOrThrow(),
  }));
}

export async function listSignatures(view: View, page: DashboardFilter & PageRequest) {
  const pending = selectPending(view)
    .innerJoin('documents', 'documents.id', 'request.documentId')
    .select(['request.id as requestId', 'request.documentId', 'request.askedAt', 'documents.title'])
    .select(['users.id', 'users.fullName', 'users.avatarKey', 'users.status'])
    .$narrowType<{ askedAt: number }>();
  const { rows, nextCursor } = await fetchPage(pending, page, {
    by: [
      ['request.askedAt', 'number'],
      ['request.id', 'string'],
    ],
    keyOf: (row) => [row.askedAt, row.requestId],
  });
  const items = rows.map((row): PendingSignature => ({
    id: row.requestId,
    documentId: row.documentId,
    title: row.title,
    signer: presentPerson(row),
    askedAt: toIso(row.askedAt),
  }));
  return { items, nextCursor };
}
