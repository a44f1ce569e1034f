import { maySeeBook } from '@allone/domain/library';
import { mediaHolders } from '#modules/media/index';

export const bookMedia = mediaHolders.provide({
  async readable({ db, actor }, keys) {
    const pages = await db
      .selectFrom('bookPages')
      .innerJoin('books', 'books.id', 'bookPages.bookId')
      .select(['mediaKey', 'status', 'departmentIds'])
      .where('mediaKey', 'in', keys)
      .execute();
    return pages.filter((page) => maySeeBook(actor, page)).map((page) => page.mediaKey);
  },

  async referenced({ db }, keys) {
    const pages = db.selectFrom('bookPages').select('mediaKey').where('mediaKey', 'in', keys);
    const pdfs = db.selectFrom('books').select('pdfKey as mediaKey').where('pdfKey', 'in', keys);
    const rows = await pdfs.unionAll(pages).execute();
    return rows.flatMap((row) => row.mediaKey ?? []);
  },
});
