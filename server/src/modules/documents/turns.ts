import { progressOf } from '@allone/domain/documents';
import { notify } from '#modules/notifications/index';
import { activeAdminIds } from '#modules/staff/index';
import type { Change } from '#platform/features/index';
import { markChanged, requestsOf, type DocumentRow } from './document-queries';

/** Brings a document in line with its requests: asks the next signer, or tells how it ended. */
export async function passTurn(change: Change, document: DocumentRow) {
  const { db, now } = change;
  const requests = await requestsOf(db, document.id);
  const { status, next } = progressOf(requests.map((row) => ({ ...row, order: row.position })));
  await db.updateTable('documents').set({ status }).where('id', '=', document.id).execute();

  if (next?.status === 'waiting') {
    await db
      .updateTable('signatureRequests')
      .set({ status: 'pending', askedAt: now })
      .where('id', '=', next.id)
      .execute();
    await notify(change, [next.signerId], { kind: 'documents.toSign', subjectId: document.id });
  }
  if (status === 'completed' || status === 'declined') {
    const signers = requests.filter((row) => row.status === 'signed').map((row) => row.signerId);
    const notice = { kind: `documents.${status}`, subjectId: document.id } as const;
    const admins = await activeAdminIds(db);
    const senders = admins.includes(document.createdBy) ? [document.createdBy] : admins;
    await notify(change, [...senders, ...signers], notice);
  }
  markChanged(change, { ...document, requests });
}
