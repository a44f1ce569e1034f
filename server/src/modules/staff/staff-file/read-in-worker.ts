import { once } from 'node:events';
import { SECOND } from '@allone/domain/calendar';
import { Semaphore } from 'es-toolkit';
import { Refusal, tooLarge } from '#platform/errors';
import { startWorker } from '#platform/start-worker';
import type { StaffFile } from './read-staff-file';

const PATIENCE = 60 * SECOND;
const MEMORY_MB = 512;
const threads = new Semaphore(2);

export type Answer =
  { file: StaffFile } | { refusal: Pick<Refusal, 'status' | 'code' | 'message'> };

/** A thread for each file, so that a large one stalls nothing and its memory returns afterwards. */
export async function readInWorker(bytes: Uint8Array) {
  await threads.acquire();
  const worker = startWorker('staff-file', import.meta.url, {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_MB },
  });
  try {
    const signal = AbortSignal.timeout(PATIENCE);
    const [answer] = (await once(worker, 'message', { signal })) as [Answer];
    if ('file' in answer) return answer.file;
    throw new Refusal(answer.refusal.status, answer.refusal.code, answer.refusal.message);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw tooLarge('This file is too much to read. Copy only the staff table into a new one');
  } finally {
    void worker.terminate();
    threads.release();
  }
}
