import { defineConfig } from '@playwright/test';
import tests from './playwright.config';

// The sample company takes this machine's zone, and its sites are in this one.
process.env.TZ = 'Asia/Ho_Chi_Minh';

export default defineConfig(tests, {
  testMatch: 'screenshots.ts',
  use: { deviceScaleFactor: 1.5 },
});
