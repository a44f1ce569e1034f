import { expect, test } from './support';
import { press } from './support/controls';

test('a sheet rises into place, unless the system asks for less motion', async ({
  company,
  signIn,
}) => {
  const page = await signIn(company.hr, { path: '/departments' });
  const name = page.getByRole('dialog').getByLabel('Name');
  await expect(page.getByText('General')).toBeVisible();
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(Date.now());

  async function riseOfSheet() {
    await press(page, 'Add a department');
    const start = await name.boundingBox();
    await page.clock.runFor(300);
    const end = await name.boundingBox();
    await page.keyboard.press('Escape');
    await page.clock.runFor(300);
    await expect(name).toBeHidden();
    return start.y - end.y;
  }

  expect(await riseOfSheet()).toBeGreaterThan(0);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await riseOfSheet()).toBe(0);
});
