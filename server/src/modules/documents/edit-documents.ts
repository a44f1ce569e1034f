import { actionsOnDocument, hasAnswered } from '@allone/domain/documents';
import { pick } from 'es-toolkit';
import { claimMedia } from '#modules/media/index';
import { withdrawNotifications } from '#modules/notifications/index';
import { requireDepartment } from '#modules/staff/index';
import { audit } from '#platform/audit';
import type { Db } from '#platform/database/index';
import { conflict, invalid } from '#platform/errors';
import type { Input, Staging, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { lockDocument, markChanged, subjectOf, type DocumentRow } from './document-queries';
import { getDocument } from './read-documents';
import { startSigning } from './send-document';
import { storedHash } from './stored-hash';

type Sharing = Pick<DocumentRow, 'audience' | 'departmentId'>;
type NewDocument = Input<'POST /documents'>['body'];

const audited = (row: DocumentRow) => pick(row, ['title', 'folder', 'audience', 'departmentId']);

async function checkSharing(db: Db, asked: Partial<Sharing>, before?: Sharing): Promise<Sharing> {
  const { audience = 'signers', departmentId } = { ...before, ...asked };
  if (asked.departmentId && !asked.audience && audience !== 'department') {
    throw invalid('audience', 'To share it with a department, choose that as the audience');
  }
  if (audience !== 'department') return { audience, departmentId: null };
  if (!departmentId) throw invalid('departmentId', 'Choose a department');
  await requireDepartment(db, departmentId);
  return { audience, departmentId };
}

export async function createDocument(context: Staging, { body }: Input<'POST /documents'>) {
  const fileHash = body.signerIds?.length ? await storedHash(context, body.fileKey) : null;
  return context.writeOnce((change) => fileDocument(change, body, fileHash));
}

export async function fileDocument(change: Writing, body: NewDocument, fileHash: string | null) {
  const { db, actor, now } = change;
  const [file] = await claimMedia(change, [body.fileKey], { kind: 'pdf', field: 'fileKey' });
  const row = await db
    .insertInto('documents')
    .values({
      ...pick(body, ['title', 'folder', 'fileKey']),
      ...(await checkSharing(db, body)),
      id: body.id ?? newId(),
      pageCount: file?.pageCount ?? 0,
      status: 'draft',
      createdBy: actor.id,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  await audit(change, { action: 'document.created', subject: subjectOf(row), after: audited(row) });
  if (body.signerIds?.length) await startSigning(change, row.id, body.signerIds, fileHash);
  else markChanged(change, { ...row, requests: [] });
  return getDocument(change, row.id);
}

export async function updateDocument(
  change: Writing,
  { params, body }: Input<'PATCH /documents/:id'>,
) {
  const before = await lockDocument(change, params.id);
  const reshared = body.audience !== undefined || body.departmentId !== undefined;
  const sharing = reshared ? await checkSharing(change.db, body, before) : {};
  const after = { ...before, ...body, ...sharing };
  if (after.title !== before.title && before.requests.some(hasAnswered)) {
    throw conflict('already_answered', 'The title stays once somebody has answered', 'title');
  }
  await change.db.updateTable('documents').set(audited(after)).where('id', '=', after.id).execute();

  await audit(change, {
    action: 'document.updated',
    subject: subjectOf(after),
    before: audited(before),
    after: audited(after),
  });
  markChanged(change, before);
  if (reshared) markChanged(change, after);
  return getDocument(change, after.id);
}

export async function deleteDocument(change: Writing, { params }: Input<'DELETE /documents/:id'>) {
  const { db, actor } = change;
  const document = await lockDocument(change, params.id);
  if (!actionsOnDocument(actor, document, document.requests).includes('delete')) {
    throw conflict('already_answered', 'A document that was signed or declined is kept');
  }
  await db.deleteFrom('signatureRequests').where('documentId', '=', document.id).execute();
  await db.deleteFrom('documents').where('id', '=', document.id).execute();

  await withdrawNotifications(change, document.id);
  const subject = subjectOf(document);
  await audit(change, { action: 'document.deleted', subject, before: audited(document) });
  markChanged(change, document);
}
