import { toIso } from '@allone/domain/calendar';
import {
  actionsOnDocument,
  type CompanyDocument,
  type DocumentSummary,
  type SignatureRequest,
} from '@allone/domain/documents';
import { mediaUrl } from '@allone/domain/media';
import { can } from '@allone/domain/permissions';
import { fold } from '@allone/domain/search';
import { groupBy, pick, sortBy } from 'es-toolkit';
import { peopleByIds } from '#modules/staff/index';
import { fetchPage, wholeList } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import {
  requireDocument,
  selectAwaiting,
  selectKnown,
  type DocumentRow,
  type RequestRow,
} from './document-queries';

export async function listFolders(context: Reading) {
  const folders = await selectKnown(context)
    .select(({ fn }) => ['folder as name', fn.countAll<number>().as('count')])
    .groupBy('folder')
    .execute();
  return wholeList(sortBy(folders, [({ name }) => fold(name)]));
}

export async function listDocuments(context: Reading, { query }: Input<'GET /documents'>) {
  const { db, actor } = context;
  let documents = selectKnown(context).selectAll();
  if (query.folder) documents = documents.where('folder', '=', query.folder);
  if (query.toSign) {
    documents = documents.where('id', 'in', selectAwaiting(db, actor.id).select('documentId'));
  }
  const { rows, nextCursor } = await fetchPage(documents, query, {
    by: [
      ['createdAt', 'number'],
      ['id', 'string'],
    ],
    direction: 'desc',
    keyOf: (row) => [row.createdAt, row.id],
  });

  const requests = await db
    .selectFrom('signatureRequests')
    .select(['documentId', 'signerId', 'status'])
    .where(
      'documentId',
      'in',
      rows.map(({ id }) => id),
    )
    .execute();
  const byDocument = groupBy(requests, ({ documentId }) => documentId);
  return {
    items: rows.map((row) => summarise(context, row, byDocument[row.id] ?? [])),
    nextCursor,
  };
}

export async function getDocument(context: Reading, id: string): Promise<CompanyDocument> {
  const document = await requireDocument(context, id);
  const summary = summarise(context, document, document.requests);
  const mayOpen = summary.actions.includes('open');
  return {
    ...summary,
    ...pick(document, ['audience', 'departmentId', 'createdBy']),
    sentAt: toIso(document.sentAt),
    fileUrl: mayOpen ? mediaUrl(document.fileKey) : null,
    fileHash: mayOpen ? document.fileHash : null,
    pageCount: mayOpen ? document.pageCount : null,
    signatureRequests: mayOpen ? await presentRequests(context, document.requests) : [],
  };
}

function summarise(
  { actor }: Reading,
  row: DocumentRow,
  requests: Pick<RequestRow, 'signerId' | 'status'>[],
): DocumentSummary {
  return {
    ...pick(row, ['id', 'companyId', 'title', 'folder', 'status']),
    createdAt: toIso(row.createdAt),
    actions: actionsOnDocument(actor, row, requests),
  };
}

async function presentRequests({ db, actor }: Reading, requests: RequestRow[]) {
  const people = await peopleByIds(
    db,
    requests.map(({ signerId }) => signerId),
  );
  return requests.flatMap((row): SignatureRequest | [] => {
    const signer = people.get(row.signerId);
    if (!signer) return [];
    const seesDevice = row.signerId === actor.id || can(actor, 'administer');
    return {
      ...pick(row, ['id', 'documentId', 'signerId', 'status', 'declineReason']),
      signer,
      order: row.position,
      signedAt: row.status === 'signed' ? toIso(row.answeredAt) : null,
      declinedAt: row.status === 'declined' ? toIso(row.answeredAt) : null,
      signatureImageUrl: row.signatureImage,
      deviceInfo: seesDevice ? row.deviceInfo : null,
    };
  });
}
