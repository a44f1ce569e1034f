import { once } from 'node:events';
import { SECOND } from '@allone/domain/calendar';
import { Semaphore } from 'es-toolkit';
import { Refusal, tooLarge } from '#platform/errors';
import { startWorker } from '#platform/start-worker';
import type { StaffFile } from './read-staff-file';
import type { StaffLine } from './write-staff-file';

const PATIENCE = 60 * SECOND;
const MEMORY_MB = 512;
const threads = new Semaphore(2);

export type Job = { bytes: Uint8Array } | { format: 'xlsx' | 'csv'; lines: StaffLine[] };
type Answer<Result> =
  { result: Result } | { refusal: Pick<Refusal, 'status' | 'code' | 'message'> };

export const readInWorker = (bytes: Uint8Array) => inWorker<StaffFile>({ bytes });

export const writeInWorker = (format: 'xlsx' | 'csv', lines: StaffLine[]) =>
  inWorker<Uint8Array>({ format, lines });

/** A thread for each file, so that a large one stalls nothing and its memory returns afterwards. */
async function inWorker<Result>(job: Job) {
  await threads.acquire();
  const worker = startWorker('staff-file', import.meta.url, {
    workerData: job,
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_MB },
  });
  try {
    const signal = AbortSignal.timeout(PATIENCE);
    const [answer] = (await once(worker, 'message', { signal })) as [Answer<Result>];
    if ('result' in answer) return answer.result;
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
