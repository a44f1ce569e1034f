import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Starts `<name>.worker.ts`, which lies beside the module whose `import.meta.url` is given. */
export function startWorker(name: string, beside: string, options: WorkerOptions = {}) {
  if (!beside.endsWith('.ts')) return new Worker(new URL(`${name}.worker.js`, beside), options);

  // Tests run from the source, and a thread does not inherit their TypeScript loader.
  const source = JSON.stringify(new URL(`${name}.worker.ts`, beside).href);
  const load = `import('tsx/esm/api').then((tsx) => tsx.register()).then(() => import(${source}))`;
  return new Worker(load, { ...options, eval: true, execArgv: [] });
}
