import type { Instant } from '@allone/domain/calendar';
import type { Book } from '@allone/domain/library';
import type { Json } from './columns';

export interface LibraryTables {
  books: {
    id: string;
    title: string;
    /** A removed department stays listed, since an empty list would open the book to everyone. */
    departmentIds: Json<string[]>;
    status: Book['status'];
    failure: string | null;
    pageCount: number;
    readyPages: number;
    /** Set only while the pages are being drawn from it. */
    pdfKey: string | null;
    createdBy: string;
    createdAt: Instant;
    /** When a page was last drawn. A long pause means that its process has gone. */
    workedAt: Instant;
  };
  bookPages: { bookId: string; number: number; mediaKey: string };
  readingProgress: { bookId: string; userId: string; lastPage: number; updatedAt: Instant };
}
