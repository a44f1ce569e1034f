// npm run build -- [server] [web] [--quick]
import { buildServer } from './build/server';
import { buildWeb } from './build/web';
import { Failure, main } from './lib/run';

await main(async (args) => {
  const parts = args.filter((arg) => arg !== '--quick');
  if (parts.some((part) => part !== 'server' && part !== 'web')) {
    throw new Failure('Usage: npm run build -- [server] [web] [--quick]');
  }
  const wanted = (part: string) => parts.length === 0 || parts.includes(part);

  if (wanted('server')) await buildServer();
  if (wanted('web')) await buildWeb(args.includes('--quick') ? 'quick' : 'release');
});
