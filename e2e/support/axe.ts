import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const AXE = createRequire(import.meta.resolve('@axe-core/playwright')).resolve(
  'axe-core/axe.min.js',
);

/** Loads axe with each of the page's documents. The builder would send it twice for every check. */
export async function prepareAxe(page: Page) {
  await page.addInitScript({ path: AXE });

  return async function seriousFaults() {
    const { violations } = await new AxeBuilder({ page, axeSource: 'void axe.version' })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id} ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
  };
}
