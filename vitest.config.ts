import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

function project(name: string, include: string, testTimeout = 30_000) {
  return { extends: true as const, test: { name, include: [include], testTimeout } };
}

export default defineConfig({
  cacheDir: '.cache/vite',
  test: {
    // Time limits only catch a hang, so they leave room for a busy machine.
    hookTimeout: 60_000,
    maxWorkers: Math.ceil(availableParallelism() / 2),
    projects: [
      project('domain', 'domain/src/**/*.test.ts'),
      project('server', 'server/src/**/!(*.cluster|*.faults).test.ts'),
      project('cluster', 'server/src/**/*.cluster.test.ts', 180_000),
      project('faults', 'server/src/**/*.faults.test.ts', 600_000),
      project('install', 'scripts/install.test.ts', 1_800_000),
      project('tooling', '{scripts,bench/src}/**/!(phone-builds|install).test.ts', 120_000),
      project('phone-builds', 'scripts/phone-builds.test.ts', 1_200_000),
    ],
  },
});
