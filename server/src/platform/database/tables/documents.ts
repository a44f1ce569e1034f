import type { Instant } from '@allone/domain/calendar';
import type { DocumentAudience, DocumentStatus, SignatureStatus } from '@allone/domain/documents';

export interface DocumentTables {
  documents: {
    id: string;
    title: string;
    folder: string;
    fileKey: string;
    pageCount: number;
    /** SHA-256 in hex, from the moment that it is sent for signing. */
    fileHash: string | null;
    status: DocumentStatus;
    audience: DocumentAudience;
    /** It may name a department that has since been removed, which shares it with nobody. */
    departmentId: string | null;
    createdBy: string;
    createdAt: Instant;
    sentAt: Instant | null;
  };
  signatureRequests: {
    id: string;
    documentId: string;
    signerId: string;
    /** The place in the signing order, from 1. */
    position: number;
    status: SignatureStatus;
    /** When it became this signer's turn. */
    askedAt: Instant | null;
    answeredAt: Instant | null;
    /** A small PNG as a data URL, so that it is stored in one step with the signature. */
    signatureImage: string | null;
    declineReason: string | null;
    deviceInfo: string | null;
  };
}
