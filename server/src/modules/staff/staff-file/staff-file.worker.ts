import { parentPort, workerData } from 'node:worker_threads';
import { pick } from 'es-toolkit';
import { Refusal } from '#platform/errors';
import type { Answer } from './read-in-worker';
import { readStaffFile } from './read-staff-file';

const answer = (message: Answer) => parentPort?.postMessage(message);

try {
  answer({ file: await readStaffFile(workerData as Uint8Array) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  answer({ refusal: pick(error, ['status', 'code', 'message']) });
}
