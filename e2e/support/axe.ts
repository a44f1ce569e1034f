import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const AXE = createRequire(import.meta.resolve('@axe-core/playwright')).resolve(
  'axe-core/axe.min.js',
);

/** Loads axe with each of the page's documents. The builder would send it twice for every check. */
export async function prepareAxe(page: Page) {
  await page.addInitScript({ path: AXE });
  return () => seriousFaults(page);
}

/** One check of a page that is already open. */
export async function expectAccessible(page: Page, within?: string) {
  await page.evaluate(readFileSync(AXE, 'utf8'));
  expect(await seriousFaults(page, within)).toEqual([]);
}

/** The same for the sheets and questions that are open. */
export async function expectAccessibleDialog(page: Page) {
  const dialog = page.getByRole('dialog').last();
  await expect(dialog).toBeVisible();
  // Contrast would be judged through its fade.
  await expect(dialog.locator('[style*="opacity: 0"]:has(button)')).toHaveCount(0);
  await expectAccessible(page, '[aria-modal]');
}

async function seriousFaults(page: Page, within = 'html') {
  const { violations } = await new AxeBuilder({ page, axeSource: 'void axe.version' })
    .include(within)
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
}
