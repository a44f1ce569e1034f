import { parentPort, workerData } from 'node:worker_threads';
import { pick } from 'es-toolkit';
import { Refusal } from '#platform/errors';
import type { Answer } from './read-in-worker';
import { readStaffFile } from './read-staff-file';

async function answerFor(bytes: Uint8Array): Promise<Answer> {
  try {
    return { file: await readStaffFile(bytes) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: pick(error, ['status', 'code', 'message']) };
  }
}

void answerFor(workerData as Uint8Array).then((answer) => parentPort?.postMessage(answer));
