import { write, type Feature } from '#platform/features/index';
import { declineDocument, signDocument } from './answer-request';
import { createDocument, deleteDocument, updateDocument } from './edit-documents';
import { provisions } from './provisions';
import { getDocument, listDocuments, listFolders } from './read-documents';
import { replaceSigner } from './replace-signer';
import { sendDocument } from './send-document';

export { countToSign } from './document-queries';
export { fileDocument } from './edit-documents';
export { storedHash } from './stored-hash';

export const documentsFeature: Feature = {
  routes: {
    'GET /documents': listDocuments,
    'GET /documents/folders': listFolders,
    'GET /documents/:id': (context, { params }) => getDocument(context, params.id),
    'POST /documents': createDocument,
    'PATCH /documents/:id': write(updateDocument),
    'DELETE /documents/:id': write(deleteDocument),
    'POST /documents/:id/send': sendDocument,
    'POST /documents/:id/sign': signDocument,
    'POST /documents/:id/decline': write(declineDocument),
    'POST /documents/:id/replace-signer': write(async (change, { params, body }) => {
      await replaceSigner(change, params.id, body);
      return getDocument(change, params.id);
    }),
  },
  provides: provisions,
};
