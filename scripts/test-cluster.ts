// npm run test:cluster -- [files] [options of Vitest]
import { buildServer } from './build/server';
import { startPostgres } from './lib/postgres';
import { main, run } from './lib/run';

await main(async (args) => {
  await buildServer();
  const postgres = await startPostgres({ durable: false });
  try {
    await run('vitest', ['run', '--project=server', '--project=cluster', ...args], {
      env: { TEST_DATABASE_URL: postgres.url },
    });
  } finally {
    await postgres.stop();
  }
});
