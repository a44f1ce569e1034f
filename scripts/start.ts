// npm start -- [--quick]
import { buildServer, SERVER_PROGRAM } from './build/server';
import { buildWeb } from './build/web';
import { main, start, succeeded } from './lib/run';

await main(async (args) => {
  await Promise.all([buildServer(), buildWeb(args.includes('--quick') ? 'quick' : 'release')]);
  const server = start(process.execPath, [SERVER_PROGRAM, 'serve', '--sample'], {
    // A line for each request would push the sign-ins off the screen.
    env: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
  });
  if (!(await succeeded(server))) process.exitCode = 1;
});
