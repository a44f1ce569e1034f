import path from 'node:path';
import type { Page } from '@playwright/test';
import { DESKTOP, PHONE } from './sizes';

/** Long enough for the layout and the theme to follow. */
const SETTLE_MS = 400;

/** With SHOTS=folder, saves the page at phone and desktop size, light and dark. */
export async function shot(page: Page, name: string) {
  const folder = process.env.SHOTS;
  if (!folder) return;

  const original = page.viewportSize() ?? PHONE;
  for (const [device, size] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: path.join(folder, `${name}-${device}-${colorScheme}.png`) });
    }
  }
  await page.setViewportSize(original);
}
