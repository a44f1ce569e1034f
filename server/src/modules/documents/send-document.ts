import { requireActiveUser } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { conflict } from '#platform/errors';
import type { Input, Staging, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { lockDocument, requireDocument, subjectOf } from './document-queries';
import { getDocument } from './read-documents';
import { storedHash } from './stored-hash';
import { passTurn } from './turns';

export async function sendDocument(
  context: Staging,
  { params, body }: Input<'POST /documents/:id/send'>,
) {
  const { id, fileKey } = await requireDocument(context, params.id);
  const fileHash = await storedHash(context, fileKey);
  return context.writeOnce(async (change) => {
    await startSigning(change, id, body.signerIds, fileHash);
    return getDocument(change, id);
  });
}

export async function startSigning(
  change: Writing,
  id: string,
  signerIds: string[],
  fileHash: string | null,
) {
  const { db, now } = change;
  const document = await lockDocument(change, id);
  const signers: string[] = [];
  for (const signerId of signerIds) {
    signers.push((await requireActiveUser(db, signerId, 'signerIds')).fullName);
  }
  if (document.status !== 'draft') throw conflict('already_sent', 'This has been sent already');
  if (!fileHash) throw conflict('file_missing', 'The stored file is missing. Upload it again');

  await db
    .updateTable('documents')
    .set({ status: 'in_signing', fileHash, sentAt: now })
    .where('id', '=', id)
    .execute();
  await db
    .insertInto('signatureRequests')
    .values(
      signerIds.map((signerId, index) => ({
        id: newId(),
        documentId: id,
        signerId,
        position: index + 1,
        status: 'waiting' as const,
      })),
    )
    .execute();

  const subject = subjectOf(document);
  await audit(change, { action: 'document.sent', subject, after: { signers, fileHash } });
  await passTurn(change, document);
}
