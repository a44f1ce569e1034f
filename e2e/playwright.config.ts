import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from '../scripts/lib/chromium';
import { PHONE } from './support/sizes';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A worker's server and browser mostly wait for each other, so together they fill just under a core.
  workers: Math.max(3, availableParallelism()),
  reporter: 'list',
  // Time limits only catch a hang, so they leave room for a busy machine.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: PHONE,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Precaching the build in every test is slow. A test of offline reloads allows it.
    serviceWorkers: 'block',
    launchOptions: launchOptions(
      // A test's pages are too short-lived to earn back what optimising their code costs.
      '--js-flags=--no-turbofan --no-maglev',
      // Frames and requests then pass through fewer processes. The last feature is Playwright's.
      '--disable-gpu',
      '--disable-software-rasterizer',
      '--in-process-gpu',
      '--enable-features=NetworkServiceInProcess2,CDPScreenshotNewSurface',
    ),
  },
});
