import { hasAnswered } from '@allone/domain/documents';
import { notifyEach } from '#modules/notifications/index';
import {
  activeAdminIds,
  requireActiveUser,
  requireUser,
  type HandOverPart,
  type StaffChange,
} from '#modules/staff/index';
import { audit } from '#platform/audit';
import type { Db } from '#platform/database/index';
import { conflict, notFound } from '#platform/errors';
import type { Change, Input, Writing } from '#platform/features/index';
import { lockDocument, subjectOf } from './document-queries';
import { passTurn } from './turns';

type Replacement = Input<'POST /documents/:id/replace-signer'>['body'];

export async function replaceSigner(change: Writing, id: string, asked: Replacement) {
  const { db } = change;
  const document = await lockDocument(change, id);
  const request = document.requests.find(({ signerId }) => signerId === asked.signerId);
  if (!request) throw notFound('Signer');
  const former = await requireUser(db, asked.signerId);
  const replacement = await requireActiveUser(db, asked.replacementId, 'replacementId');
  if (document.status !== 'in_signing' || hasAnswered(request)) {
    throw conflict('already_answered', 'Only somebody who has yet to sign can be replaced');
  }
  if (document.requests.some(({ signerId }) => signerId === replacement.id)) {
    const message = `${replacement.fullName} already signs "${document.title}". Choose somebody else`;
    throw conflict('already_a_signer', message);
  }

  await db
    .updateTable('signatureRequests')
    .set({ signerId: replacement.id, status: 'waiting', askedAt: null })
    .where('id', '=', request.id)
    .execute();
  await audit(change, {
    action: 'document.signer_replaced',
    subject: subjectOf(document),
    before: { signer: former.fullName },
    after: { signer: replacement.fullName },
  });
  await passTurn(change, document);
  change.markStale([former.id], '/documents');
}

function documentsWaitingOn(db: Db, signerIds: string[]) {
  return db
    .selectFrom('signatureRequests')
    .innerJoin('documents', 'documents.id', 'signatureRequests.documentId')
    .select(['documents.id', 'documents.title'])
    .distinct()
    .where('signerId', 'in', signerIds)
    .where('signatureRequests.status', 'in', ['waiting', 'pending'])
    .where('documents.status', '=', 'in_signing')
    .orderBy('documents.id')
    .execute();
}

/** A leaver keeps their place, which holds the signing up until HR has replaced them. */
export async function reportLeavers(change: Change, changes: StaffChange[]) {
  const leavers = changes
    .filter(({ before, after }) => before?.status === 'active' && after.status === 'disabled')
    .map(({ after }) => after.id);
  const heldUp = leavers.length > 0 ? await documentsWaitingOn(change.db, leavers) : [];
  if (heldUp.length === 0) return;

  const userIds = await activeAdminIds(change.db);
  // With no actor, the admin who disabled the account is told as well.
  await notifyEach(
    { ...change, actorId: null },
    heldUp.map(({ id }) => ({ kind: 'documents.signerLeft', subjectId: id, userIds })),
  );
  change.markStale('overseeCompany', '/documents');
}

export const signaturesOfLeaver: HandOverPart = {
  kind: 'documents',
  heldBy: ({ db }, leaver) => documentsWaitingOn(db, [leaver.id]),
  async move(change, leaver, successor) {
    for (const { id } of await documentsWaitingOn(change.db, [leaver.id])) {
      await replaceSigner(change, id, { signerId: leaver.id, replacementId: successor.id });
    }
  },
};
