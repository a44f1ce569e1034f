import { parentPort, workerData } from 'node:worker_threads';
import { pick } from 'es-toolkit';
import { Refusal } from '#platform/errors';
import type { Job } from './in-worker';

// Each job loads only its own libraries.
async function run(job: Job) {
  if ('bytes' in job) return (await import('./read-staff-file')).readStaffFile(job.bytes);
  return (await import('./write-staff-file')).writeStaffFile(job.format, job.lines);
}

try {
  parentPort?.postMessage({ result: await run(workerData as Job) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort?.postMessage({ refusal: pick(error, ['status', 'code', 'message']) });
}
