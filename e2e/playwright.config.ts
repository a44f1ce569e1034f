import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../scripts/lib/chromium';
import { PHONE } from './support/sizes';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a server and a browser.
  workers: Math.ceil(availableParallelism() / 2),
  reporter: 'list',
  // Time limits only catch a hang, so they leave room for a busy machine.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: PHONE,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Precaching the build in every test is slow. A test of offline reloads allows it.
    serviceWorkers: 'block',
    launchOptions: { executablePath: chromiumPath() },
  },
});
