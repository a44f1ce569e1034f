import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test, type Locator } from '@playwright/test';

interface File {
  name: string;
  bytes: Buffer | string;
}

/** Gives its path. A browser reads a real file at once, where megabytes in a buffer take seconds. */
export async function saveFile({ name, bytes }: File) {
  const folder = test.info().outputPath(randomUUID());
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, name), bytes);
  return join(folder, name);
}

/** Presses a control that opens the file chooser, and chooses these files. */
export async function chooseFiles(control: Locator, files: File[]) {
  const opening = control.page().waitForEvent('filechooser');
  await control.click();
  const chooser = await opening;
  await chooser.setFiles(await Promise.all(files.map(saveFile)));
}
