import { button, field, press } from './controls';
import { chooseFiles } from './files';
import { expect, shot } from './index';

export const choosePdf = (page, file) => chooseFiles(button(page, /^PDF:/), [file]);

/** Signs on a pad that must be blank. */
export async function draw(page) {
  await expect(button(page, 'Confirm')).toBeDisabled();
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 140 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (const [dx, dy] of [
    [80, 40],
    [110, 150],
    [160, 70],
    [260, 110],
  ]) {
    await page.mouse.move(x + dx, y + dy, { steps: 4 });
  }
  await page.mouse.up();
  await expect(button(page, 'Confirm')).toBeEnabled();
  await shot(page, 'documents-pad');
}

export async function enterPassword(page, password) {
  await field(page, 'Password').fill(password);
  await press(page, 'Sign document');
}
