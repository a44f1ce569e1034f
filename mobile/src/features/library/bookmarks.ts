import { toIso } from '@allone/domain/calendar';
import type { ReadingProgress, ShelvedBook } from '@allone/domain/library';
import { debounce, omit } from 'es-toolkit';

import { api, isTemporary } from '@/platform/api';
import { patchCached } from '@/platform/query';
import { createAccountStore } from '@/platform/session';
import { serverNow } from '@/platform/time';

import { patchKeptBook } from './kept-books';

type Bookmark = Pick<ReadingProgress, 'lastPage' | 'updatedAt'>;

/** So that leafing through a book makes one request. */
const SETTLING_MS = 500;

/** The pages that the server has not yet heard of, by book. Only the last of each matters. */
const useUnsent = createAccountStore<Record<string, Bookmark>>('bookmarks', {});

/** The later of this device's reading and what the server knows. Null if never opened. */
export function useLastPage({ id, progress }: ShelvedBook) {
  const unsent = useUnsent((bookmarks) => bookmarks[id]);
  const latest = unsent && unsent.updatedAt >= (progress?.updatedAt ?? '') ? unsent : progress;
  return latest?.lastPage ?? null;
}

export function markPage(bookId: string, lastPage: number) {
  useUnsent.setState({ [bookId]: { lastPage, updatedAt: toIso(serverNow()) } });
  sendSoon();
}

const sendSoon = debounce(() => void sendBookmarks(), SETTLING_MS);

export async function sendBookmarks() {
  for (const [id, bookmark] of Object.entries(useUnsent.getState())) {
    try {
      showProgress(await api('PUT /books/:id/progress', { params: { id }, body: bookmark }));
    } catch (error) {
      if (isTemporary(error)) return;
    }
    useUnsent.setState((now) => (now[id] === bookmark ? omit(now, [id]) : now), true);
  }
}

function showProgress(progress: ReadingProgress) {
  const id = progress.bookId;
  patchKeptBook(id, { progress });
  patchCached('GET /books/:id', { params: { id } }, (book) => ({ ...book, progress }));
  patchCached('GET /books', {}, (shelf) => ({
    ...shelf,
    items: shelf.items.map((book) => (book.id === id ? { ...book, progress } : book)),
  }));
}
