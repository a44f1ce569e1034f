// npm run screenshots
import sharp from 'sharp';
import { fromRoot } from '../scripts/lib/root';
import { sampleSites } from '../server/src/sample/sites';
import { prepareTour } from '../server/src/testing/sample-tour';
import { expect, test } from './support';
import { button } from './support/controls';

/** Long enough for images to load and for a screen to slide in. */
const SETTLE_MS = 1500;

async function save(page, name) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .webp({ quality: 80, smartSubsample: true })
    .toFile(fromRoot(`docs/images/${name}.webp`));
}

test.use({ serverOptions: { now: '2027-01-14T09:20:00+07:00' } });

test("the README's screenshots", async ({ server, signIn }) => {
  const { employee, manager, director } = await prepareTour(server);

  const desk = await signIn(director, { path: '/dashboard?list=late', desktop: true });
  await expect(desk.getByText('Live', { exact: true })).toBeVisible();
  await save(desk, 'dashboard');

  const { lat, lng } = sampleSites.office;
  const position = { lat: lat - 0.0004, lng: lng + 0.0005, accuracyM: 12 };
  const phone = await signIn(employee, { position });
  await expect(button(phone, 'Check in')).toBeVisible();
  await save(phone, 'home');
  await button(phone, 'Check in').click();
  await expect(phone.getByText('You are at Head office')).toBeVisible();
  await save(phone, 'check-in');

  await phone.goto('/chat');
  await button(phone, /^Sales/).click();
  await expect(phone.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await save(phone, 'chat');

  const dark = await signIn(manager, { path: '/tasks' });
  await dark.emulateMedia({ colorScheme: 'dark' });
  await dark.getByRole('tab', { name: 'Assigned by me' }).click();
  await save(dark, 'tasks');
});
