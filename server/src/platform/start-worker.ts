import { fileURLToPath } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Starts `<name>.worker.ts`, which lies beside the module whose `import.meta.url` is given. */
export function startWorker(name: string, beside: string, options: WorkerOptions = {}) {
  if (!beside.endsWith('.ts')) return new Worker(new URL(`${name}.worker.js`, beside), options);

  // Tests run from the source, and a thread does not inherit their TypeScript loader. The one for
  // `require` starts in a third of the time, and allows no top-level await.
  const source = JSON.stringify(fileURLToPath(new URL(`${name}.worker.ts`, beside)));
  const load = `require('tsx/cjs'); require(${source})`;
  return new Worker(load, { ...options, eval: true, execArgv: [] });
}
