import { MINUTE } from '@allone/domain/calendar';
import { limitAsync } from 'es-toolkit';
import type { Scope } from '#platform/features/index';
import { drawPages } from './draw-pages';

const ABANDONED_AFTER = MINUTE;

/** Draws one book at a time in the background, which leaves the other cores to requests. */
export function createDrawingQueue() {
  const stopping = new AbortController();
  const queued = new Map<string, Promise<void>>();
  const drawInTurn = limitAsync(drawPages, 1);

  function add({ services, company }: Scope, bookId: string) {
    const name = `${company.id} ${bookId}`;
    if (queued.has(name)) return;
    const job = drawInTurn(services.unattended(company), bookId, stopping.signal)
      .catch((err: unknown) => services.log.error({ err, bookId }, 'drawing a book failed'))
      .finally(() => queued.delete(name));
    queued.set(name, job);
  }

  async function resumeAbandonedBooks(scope: Scope) {
    const books = await scope.db
      .selectFrom('books')
      .select('id')
      .where('pdfKey', 'is not', null)
      .where('workedAt', '<', scope.now - ABANDONED_AFTER)
      .execute();
    for (const { id } of books) add(scope, id);
  }

  async function stop() {
    stopping.abort();
    await Promise.all(queued.values());
  }

  return { add, resumeAbandonedBooks, stop };
}
