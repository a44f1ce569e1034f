import { useQueued } from '@/platform/outbox';
import { useApiList } from '@/platform/query';

import { taskQueue } from './sync/queue';

/** Keeps one's own tasks on the device, so that they are there when the signal is not. */
export function useTaskBackground() {
  useApiList('GET /tasks', { query: { view: 'mine' } });
  // Loading the queue is what lets edits and comments that were left waiting go out.
  useQueued(taskQueue);
}
