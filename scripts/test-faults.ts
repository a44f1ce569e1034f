// npm run test:faults -- [files] [options of Vitest]
import { buildServer } from './build/server';
import { startPostgres } from './lib/postgres';
import { Failure, main, run } from './lib/run';

await main(async (args) => {
  if (process.platform !== 'linux' || process.getuid?.() !== 0) {
    throw new Failure('The fault runs mount a small disk to fill, so they need root on Linux.');
  }
  await buildServer();
  const postgres = await startPostgres({ durable: true });
  try {
    // In a mount namespace of their own, so that no mount outlives them.
    await run('unshare', ['--mount', 'vitest', 'run', '--project=faults', ...args], {
      env: { TEST_DATABASE_URL: postgres.url },
    });
  } finally {
    await postgres.stop();
  }
});
