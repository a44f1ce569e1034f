import { z } from 'zod';
import { mediaKey } from '../media/contract';
import { person } from '../staff/contract';
import { id, instant, listOf, pageQuery, queryFlag, requiredText, type RouteTable } from '../wire';
import { documentActions, documentAudiences } from './access';
import { documentStatuses, MOST_SIGNERS, signatureStatuses } from './signing';

export const documentSummary = z.object({
  id,
  companyId: id,
  title: z.string(),
  folder: z.string(),
  status: z.enum(documentStatuses),
  createdAt: instant,
  actions: z.array(z.enum(documentActions)),
});
export type DocumentSummary = z.infer<typeof documentSummary>;

export const signatureRequest = z.object({
  id,
  documentId: id,
  signerId: id,
  signer: person,
  order: z.int(),
  status: z.enum(signatureStatuses),
  signedAt: instant.nullable(),
  declinedAt: instant.nullable(),
  /** A data URL. */
  signatureImageUrl: z.string().nullable(),
  declineReason: z.string().nullable(),
  /** For HR and the signer. */
  deviceInfo: z.string().nullable(),
});
export type SignatureRequest = z.infer<typeof signatureRequest>;

/** Somebody who may not open it gets no file, hash or signers. */
export const companyDocument = documentSummary.extend({
  audience: z.enum(documentAudiences),
  departmentId: id.nullable(),
  createdBy: id,
  fileUrl: z.string().nullable(),
  fileHash: z.string().nullable(),
  pageCount: z.int().nullable(),
  sentAt: instant.nullable(),
  signatureRequests: z.array(signatureRequest),
});
export type CompanyDocument = z.infer<typeof companyDocument>;

export const documentFields = z.object({
  title: requiredText(160),
  folder: requiredText(60).normalize(),
  audience: z.enum(documentAudiences).optional(),
  departmentId: id.nullish(),
});

/** In the order in which they sign. */
export const signerIds = z
  .array(id)
  .max(MOST_SIGNERS, `Choose at most ${MOST_SIGNERS} signers`)
  .refine((ids) => new Set(ids).size === ids.length, 'Name each signer once');

export const documentRoutes = {
  'GET /documents': {
    summary: 'The documents that the caller may know of, newest first',
    query: pageQuery.extend({
      folder: documentFields.shape.folder.optional(),
      toSign: queryFlag.optional(),
    }),
    reply: listOf(documentSummary),
  },
  'GET /documents/folders': {
    summary: 'The folders that hold such documents, by name',
    reply: listOf(z.object({ name: z.string(), count: z.int() })),
  },
  'GET /documents/:id': { summary: 'One document, with its signers', reply: companyDocument },
  'POST /documents': {
    summary: 'File an uploaded PDF, and send it for signing if signers are named',
    access: 'administer',
    body: documentFields.extend({
      id: id.optional(),
      fileKey: mediaKey,
      signerIds: signerIds.optional(),
    }),
    reply: companyDocument,
  },
  'PATCH /documents/:id': {
    summary: 'Rename, move or share a document. Its file never changes',
    access: 'administer',
    body: documentFields.partial(),
    reply: companyDocument,
  },
  'DELETE /documents/:id': {
    summary: 'Delete a document that nobody has signed or declined',
    access: 'administer',
  },
  'POST /documents/:id/send': {
    summary: "Record a draft's hash and ask the first signer",
    access: 'administer',
    body: z.object({ signerIds: signerIds.min(1, 'Choose a signer') }),
    reply: companyDocument,
  },
  'POST /documents/:id/sign': {
    summary: 'Sign in turn, with a drawing and a token from `POST /auth/reverify`',
    body: z.object({
      signature: z
        .string()
        .max(500_000, 'The drawing is too large')
        .startsWith('data:image/png;base64,', 'Draw your signature'),
      reverifyToken: z.string().max(200),
    }),
    reply: companyDocument,
    perMinute: 60,
  },
  'POST /documents/:id/decline': {
    summary: 'Decline in turn, which ends the signing',
    body: z.object({ reason: requiredText(500) }),
    reply: companyDocument,
  },
  'POST /documents/:id/replace-signer': {
    summary: 'Give the place of somebody who has not signed to another person',
    access: 'administer',
    body: z.object({ signerId: id, replacementId: id }),
    reply: companyDocument,
  },
} satisfies RouteTable;
