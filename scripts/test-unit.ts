// npm run test:unit -- [files] [options of Vitest]
import { buildServer } from './build/server';
import { main, run } from './lib/run';

await main(async (args) => {
  await buildServer();
  await run('vitest', [
    'run',
    '--project=domain',
    '--project=server',
    '--project=tooling',
    ...args,
  ]);
});
