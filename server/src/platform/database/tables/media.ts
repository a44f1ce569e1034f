import type { Instant } from '@allone/domain/calendar';
import type { MediaKind } from '@allone/domain/media';

export interface MediaTables {
  media: {
    key: string;
    uploaderId: string;
    kind: MediaKind;
    name: string;
    contentType: string;
    size: number;
    /** The size with the thumbnail's. */
    storedBytes: number;
    width: number | null;
    height: number | null;
    pageCount: number | null;
    /** When it was uploaded, or last attached to a record. */
    usedAt: Instant;
  };
}
