import { hasAnswered } from '@allone/domain/documents';
import { spendReverifyToken } from '#modules/accounts/index';
import { audit } from '#platform/audit';
import { conflict, forbidden } from '#platform/errors';
import type { Input, Reading, Staging, Writing } from '#platform/features/index';
import {
  lockDocument,
  requireDocument,
  subjectOf,
  type RequestRow,
  type StoredDocument,
} from './document-queries';
import { getDocument } from './read-documents';
import { readSignature } from './signature-image';
import { storedHash } from './stored-hash';
import { passTurn } from './turns';

type Answer =
  { status: 'signed'; signatureImage: string } | { status: 'declined'; declineReason: string };

export async function signDocument(
  context: Staging,
  { params, body }: Input<'POST /documents/:id/sign'>,
) {
  const { id, fileKey, requests } = await requireDocument(context, params.id);
  requireSigner(context, requests);
  const signatureImage = await readSignature(body.signature);
  const hashNow = await storedHash(context, fileKey);

  return context.writeOnce(async (change) => {
    const document = await lockDocument(change, id);
    const request = requireTurn(change, document);
    if (hashNow !== document.fileHash) {
      const message = 'This file has changed since it was sent, so it cannot be signed. Tell HR';
      throw conflict('file_changed', message);
    }
    await spendReverifyToken(change, body.reverifyToken);
    return recordAnswer(change, document, request, { status: 'signed', signatureImage });
  });
}

export async function declineDocument(
  change: Writing,
  { params, body }: Input<'POST /documents/:id/decline'>,
) {
  const document = await lockDocument(change, params.id);
  const answer = { status: 'declined', declineReason: body.reason } as const;
  return recordAnswer(change, document, requireTurn(change, document), answer);
}

function requireSigner({ actor }: Reading, requests: RequestRow[]) {
  const own = requests.find(({ signerId }) => signerId === actor.id);
  if (!own) throw forbidden('You are not a signer of this document');
  return own;
}

function requireTurn(change: Writing, { requests, status }: StoredDocument) {
  const own = requireSigner(change, requests);
  if (hasAnswered(own)) throw conflict('already_answered', `You have already ${own.status} this`);
  if (status === 'declined') throw conflict('declined', 'Another signer has declined this');
  if (own.status === 'waiting') throw conflict('not_your_turn', 'It is not your turn to sign yet');
  return own;
}

async function recordAnswer(
  change: Writing,
  document: StoredDocument,
  request: RequestRow,
  answer: Answer,
) {
  const { db, actor, now } = change;
  const deviceInfo = db
    .selectFrom('sessions')
    .select('deviceName')
    .where('id', '=', actor.sessionId);
  await db
    .updateTable('signatureRequests')
    .set({ ...answer, answeredAt: now, deviceInfo })
    .where('id', '=', request.id)
    .execute();

  await audit(change, {
    action: `document.${answer.status}`,
    subject: subjectOf(document),
    after: { fileHash: document.fileHash },
  });
  await passTurn(change, document);
  return getDocument(change, document.id);
}
