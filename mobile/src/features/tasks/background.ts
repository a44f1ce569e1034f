// Loading the queue is what lets edits and comments that were left waiting go out.
import './sync/queue';

import { useApiList } from '@/platform/query';

/** Keeps one's own tasks on the device, so that they are there when the signal is not. */
export function useTaskBackground() {
  useApiList('GET /tasks', { query: { view: 'mine' } });
}
