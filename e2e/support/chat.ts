import type { Page } from '@playwright/test';
import type { TestCompany } from '../../server/src/testing/test-company';
import { button, press } from './controls';
import { chooseFiles } from './files';

export const hireThree = async (company: TestCompany) => [
  await company.hire({ fullName: 'Ana Silva' }),
  await company.hire({ fullName: 'Ben Carter' }),
  await company.hire({ fullName: 'Cleo Park' }),
];

export const inDialog = (page: Page, name: string) => button(page.getByRole('dialog').last(), name);

export const composerOf = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export const bubble = (page: Page, text: string | RegExp) =>
  page.getByRole('article').filter({ hasText: text });

export const chatRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title},`) });

export async function write(page: Page, text: string) {
  await composerOf(page).fill(text);
  await press(page, 'Send');
}

/** Chooses from a message's long-press sheet. */
export async function actOn(page: Page, text: string | RegExp, action: string) {
  await bubble(page, text).first().click({ button: 'right' });
  await press(page.getByRole('dialog'), action);
}

/** The files that wait in the outbox. */
export const queuedFileCount = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('keyval').objectStore('keyval').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

/** From now on, counts the images and files that the page holds in memory. */
export async function watchCopies(page: Page) {
  const held = await page.evaluateHandle(() => {
    const addresses = new Set<string>();
    const { createObjectURL, revokeObjectURL } = URL;
    URL.createObjectURL = (blob) => {
      const address = createObjectURL(blob);
      addresses.add(address);
      return address;
    };
    URL.revokeObjectURL = (address) => {
      addresses.delete(address);
      revokeObjectURL(address);
    };
    return addresses;
  });
  return () => held.evaluate(({ size }) => size);
}

export async function attach(
  page: Page,
  source: 'Photos' | 'File',
  file: { name: string; bytes: Buffer },
) {
  await press(page, 'Attach');
  await chooseFiles(button(page, source), [file]);
}
