// npm run format -- [--check] [paths]
import { main, run } from './lib/run';

await main(async (args) => {
  const paths = args.filter((arg) => arg !== '--check');
  await run('prettier', [
    args.includes('--check') ? '--check' : '--write',
    '--log-level=warn',
    '--ignore-unknown',
    '--cache',
    '--cache-location=.cache/prettier',
    ...(paths.length > 0 ? paths : ['.']),
  ]);
});
