import { difference } from 'es-toolkit';
import { useEffect } from 'react';

import { useApiQuery } from '@/platform/query';
import { onConnect } from '@/platform/socket';

import { sendBookmarks } from './bookmarks';
import { dropBooks, useKeptBooks } from './kept-books';

/** Reports what was read offline, and drops kept books that have left the person's shelf. */
export function useLibraryBackground() {
  useEffect(() => onConnect(() => void sendBookmarks()), []);

  const enabled = useKeptBooks(({ books }) => books.length > 0);
  const shelf = useApiQuery('GET /books', {}, { enabled, alsoStaleOn: ['/me'] }).data?.items;
  useEffect(() => {
    if (shelf) dropBooks(difference(idsOf(useKeptBooks.getState().books), idsOf(shelf)));
  }, [shelf]);
}

const idsOf = (books: { id: string }[]) => books.map(({ id }) => id);
