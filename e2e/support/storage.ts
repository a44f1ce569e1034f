import type { Page } from '@playwright/test';

export const savedOnDevice = (page: Page) =>
  page.evaluate(() => JSON.stringify({ ...localStorage }));
