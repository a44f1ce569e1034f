import type { Zone } from '@allone/domain/calendar';
import { applyEdit, placeInList, type Task, type TaskFilter } from '@allone/domain/tasks';
import { sortBy, uniqBy } from 'es-toolkit';
import { useEffect } from 'react';

import { useQueued } from '@/platform/outbox';
import { useApiList, useApiQuery, withData } from '@/platform/query';
import { useAccount } from '@/platform/session';
import { useCompanyTime, useNow } from '@/platform/time';
import { isGone } from '@/ui/loaded';

import { dropFromLists, findInLists } from './cache';
import { fitsFilter } from './fits-filter';
import { taskQueue, type QueuedItem } from './queue';

/** What is on its way to the server, oldest first. */
export function useWaiting(): QueuedItem[] {
  return useQueued(taskQueue).filter(({ failure }) => failure === null);
}

function withWaiting(task: Task, waiting: QueuedItem[], zone: Zone) {
  return waiting.reduce((shown, { payload, queuedAt }) => {
    if (payload.op !== 'edit' || payload.task.id !== task.id) return shown;
    const edited = applyEdit(shown, payload.edit, { zone, now: queuedAt });
    return { ...edited, assignee: payload.assignee ?? shown.assignee };
  }, task);
}

/** A list as it will be once the outbox is empty. */
export function useTaskList(filter: TaskFilter) {
  const options = { keepPrevious: Boolean(filter.q), persist: !filter.q };
  const list = useApiList('GET /tasks', { query: filter }, options);
  const waiting = useWaiting();
  const { zone } = useCompanyTime();
  const viewer = { userId: useAccount().user.id, now: useNow() };

  const listed = list.data ?? [];
  const touched = waiting.map(({ payload }) => payload.task);
  const tasks = uniqBy([...listed, ...touched], ({ id }) => id).flatMap((task) => {
    if (!touched.some(({ id }) => id === task.id)) return task;
    const shown = withWaiting(task, waiting, zone);
    return fitsFilter(shown, filter, { ...viewer, wasListed: listed.includes(task) }) ? shown : [];
  });

  const known = list.data !== undefined || tasks.length > 0;
  return withData(list, known ? sortBy(tasks, [placeInList, 'id']) : undefined);
}

/** One task likewise. Its files and its source come only with the server's answer. */
export function useTask(id: string) {
  const waiting = useWaiting().filter(({ payload }) => payload.task.id === id);
  const isStored = !waiting.some(({ payload }) => payload.op === 'create');
  const query = useApiQuery('GET /tasks/:id', { params: { id } }, { enabled: isStored });
  const { zone } = useCompanyTime();

  const gone = isStored && isGone(query);
  useEffect(() => {
    if (gone) dropFromLists(id);
  }, [gone, id]);

  const base = gone ? undefined : (query.data ?? findInLists(id) ?? waiting[0]?.payload.task);
  const data = base && {
    attachments: query.data?.attachments ?? [],
    source: query.data?.source ?? null,
    ...withWaiting(base, waiting, zone),
  };
  return { query: withData(query, data), isStored };
}
