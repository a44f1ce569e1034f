// npm run test:e2e -- [files] [options of Playwright]
import { ensureSqliteDriver } from './build/sqlite-driver';
import { buildWeb } from './build/web';
import { ensureChromium } from './lib/chromium';
import { main, run } from './lib/run';

await main(async (args) => {
  await ensureChromium();
  await Promise.all([ensureSqliteDriver(), buildWeb('quick')]);
  await run('playwright', ['test', '--config=e2e/playwright.config.ts', ...args]);
});
