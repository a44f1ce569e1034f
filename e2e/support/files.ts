import type { Locator } from '@playwright/test';

/** Presses a control that opens the file chooser, and chooses these files. */
export async function chooseFiles(control: Locator, files: { name: string; bytes: Buffer }[]) {
  const opening = control.page().waitForEvent('filechooser');
  await control.click();
  const chooser = await opening;
  await chooser.setFiles(files.map(({ name, bytes }) => ({ name, mimeType: '', buffer: bytes })));
}
