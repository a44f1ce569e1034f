import type { Media } from '@allone/domain/media';
import type { Task, TaskFilter } from '@allone/domain/tasks';
import type { InfiniteData } from '@tanstack/react-query';
import { maxBy, uniqBy } from 'es-toolkit';

import { getCached, patchCached, queryClient, setCached } from '@/platform/query';
import { currentAccount } from '@/platform/session';
import { serverNow } from '@/platform/time';

import { fitsFilter } from './fits-filter';

type Pages = InfiniteData<{ items: Task[] }>;

const cachedLists = () => queryClient.getQueriesData<Pages>({ queryKey: ['/tasks', 'pages'] });

/** Lists hold whole tasks, so one that was never opened can still be opened offline. */
export function findInLists(id: string): Task | undefined {
  const copies = cachedLists()
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .filter((task) => task.id === id);
  return maxBy(copies, ({ updatedAt }) => Date.parse(updatedAt));
}

/** Puts a saved task where it belongs, so that nothing jumps back before the next fetch. */
export function cacheTask(task: Task, { isNew = false } = {}) {
  const one = { params: { id: task.id } };
  // A resent edit gets its first reply again, which may be older than what was fetched since.
  const known = [getCached('GET /tasks/:id', one), findInLists(task.id)];
  if (known.some((copy) => copy && copy.updatedAt > task.updatedAt)) return;

  if (isNew) setCached('GET /tasks/:id', one, { ...task, attachments: [], source: null });
  else patchCached('GET /tasks/:id', one, (detail) => ({ ...detail, ...task }));

  const viewer = { userId: currentAccount()?.user.id, now: serverNow() };
  for (const [key, list] of cachedLists()) {
    if (!list) continue;
    const wasListed = list.pages.some((page) => page.items.some(({ id }) => id === task.id));
    const fits = fitsFilter(task, key[2] as TaskFilter, { ...viewer, wasListed });
    if (!wasListed && !fits) continue;

    const pages = list.pages.map((page, index) => {
      const others = page.items.filter(({ id }) => id !== task.id);
      return { ...page, items: fits && index === 0 ? [...others, task] : others };
    });
    replaceKeepingAge(key, { ...list, pages });
  }
  // The reply lacks the link to a chat message.
  if (isNew) void queryClient.invalidateQueries({ queryKey: [`/tasks/${task.id}`] });
}

/** For a task that may no longer be seen, which a closed list would go on offering. */
export function dropFromLists(id: string) {
  for (const [key, list] of cachedLists()) {
    if (!list) continue;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.filter((task) => task.id !== id),
    }));
    replaceKeepingAge(key, { ...list, pages });
  }
}

/** A patched list is no fresher than it was, and one that was marked stale must stay so. */
function replaceKeepingAge(key: readonly unknown[], list: Pages) {
  const state = queryClient.getQueryState(key);
  queryClient.setQueryData(key, list, {
    updatedAt: state?.isInvalidated ? 1 : state?.dataUpdatedAt,
  });
}

export function cacheAttachments(id: string, file: Media) {
  patchCached('GET /tasks/:id', { params: { id } }, (detail) => ({
    ...detail,
    attachments: uniqBy([...detail.attachments, file], ({ key }) => key),
  }));
}
