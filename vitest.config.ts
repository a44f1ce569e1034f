import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

/** Time limits only catch a hang, so they leave room for a busy machine. */
function project(name: string, include: string, { minutes = 5, isolate = false } = {}) {
  const [testTimeout, hookTimeout] = [minutes * MINUTE, minutes * MINUTE];
  const test = { name, include: [include], testTimeout, hookTimeout, isolate };
  return { extends: true as const, test };
}

export default defineConfig({
  cacheDir: '.cache/vite',
  test: {
    expect: { poll: { timeout: MINUTE / 2 } },
    maxWorkers: Math.max(2, Math.ceil(availableParallelism() / 2)),
    // Loading the server takes longer than most files' tests, so a worker loads it once for all.
    // A file that replaces a module needs `isolate`.
    projects: [
      project('domain', 'domain/src/**/*.test.ts'),
      project('server', 'server/src/**/!(*.cluster|*.faults).test.ts'),
      project('cluster', 'server/src/**/*.cluster.test.ts', { minutes: 10 }),
      project('faults', 'server/src/**/*.faults.test.ts', { minutes: 10 }),
      project('install', 'scripts/install.test.ts', { minutes: 30 }),
      project('tooling', '{scripts,bench/src}/**/!(phone-builds|install).test.ts', {
        isolate: true,
      }),
      project('phone-builds', 'scripts/phone-builds.test.ts', { minutes: 20 }),
    ],
  },
});
