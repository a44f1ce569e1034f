import { write, type Feature } from '#platform/features/index';
import { bookMedia } from './book-media';
import { getBook, listBooks } from './book-queries';
import { createDrawingQueue } from './drawing-queue';
import { createBook, deleteBook, updateBook } from './edit-books';
import { saveProgress } from './save-progress';

export { drawPages } from './draw-pages';
export { createBook };

export function libraryFeature(): Feature {
  const drawing = createDrawingQueue();
  return {
    routes: {
      'GET /books': listBooks,
      'GET /books/:id': (context, { params }) => getBook(context, params.id),
      'POST /books': write(async (change, input) => {
        const book = await createBook(change, input);
        if (book.status === 'preparing') change.afterCommit(() => drawing.add(change, book.id));
        return book;
      }),
      'PATCH /books/:id': write(updateBook),
      'DELETE /books/:id': write(deleteBook),
      'PUT /books/:id/progress': write(saveProgress),
    },
    sweeps: [drawing.resumeAbandonedBooks],
    provides: [bookMedia],
    stop: drawing.stop,
  };
}
