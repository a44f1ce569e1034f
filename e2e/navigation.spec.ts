import { range } from 'es-toolkit';
import { expect, test } from './support';
import { expectAccessibleDialog } from './support/axe';
import { button, field, press } from './support/controls';

test('the keyboard alone goes along the rail, into a screen and a sheet, and back', async ({
  company,
  signIn,
}) => {
  const page = await signIn(company.hr, { desktop: true });
  const { keyboard } = page;
  const tab = (name) => page.getByRole('tab', { name, exact: true });
  const title = (name) => page.getByRole('heading', { name, exact: true, level: 1 });

  await expect(title('Home')).toBeFocused();
  await tab('Feed').press('ArrowDown');
  await expect(tab('More')).toBeFocused();
  await keyboard.press('Enter');
  await expect(title('More')).toBeFocused();

  await button(page, 'Departments').press('Enter');
  await expect(title('Departments')).toBeFocused();
  await expect(tab('More')).toHaveAttribute('aria-selected', 'true');

  await keyboard.press('Tab');
  await keyboard.press('Enter');
  const sheet = page.getByRole('dialog', { name: 'Add a department' });
  await expect(sheet.getByLabel('Name')).toBeFocused();
  await keyboard.press('Tab');
  await expect(sheet.locator(':focus')).toHaveCount(1);
  await keyboard.press('Escape');
  await expect(button(page, 'Add a department')).toBeFocused();

  await button(page, 'Back').press('Enter');
  await expect(button(page, 'Departments')).toBeFocused();
});

test('the browser’s Back asks before it drops what was typed', async ({ company, signIn }) => {
  const page = await signIn(company.hr, { path: '/tasks' });
  const goBack = () => page.evaluate(() => history.back());
  await button(page, 'New task').first().click();
  await page.getByLabel('Title').fill('Order tea');

  await goBack();
  await press(page, 'Keep editing');
  await expect(page).toHaveURL('/tasks/new');
  await expect(page.getByLabel('Title')).toHaveValue('Order tea');

  await goBack();
  await press(page, 'Discard');
  await expect(page.getByLabel('Title')).toBeHidden();
  await expect(page).toHaveURL('/tasks');
});

test('a form that was left by Forward asks again when it is back', async ({ company, signIn }) => {
  const page = await signIn(company.hr, { path: '/shifts/publish' });
  await press(page, 'Add template');
  await expect(page).toHaveURL('/shifts/templates');
  await page.evaluate(() => history.back());
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await page.evaluate(() => history.forward());
  await press(page, 'Discard');
  await expect(page).toHaveURL('/shifts/templates');

  await page.evaluate(() => history.back());
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await press(page, 'Back');
  await expect(button(page, 'Keep editing')).toBeVisible();
});

test('the browser’s Back closes the top sheet or question, and only then leaves', async ({
  company,
  signIn,
}) => {
  const page = await signIn(company.hr, { path: '/more' });
  const dialogs = page.getByRole('dialog');
  const travel = (way) => page.evaluate((name) => history[name](), way);
  await press(page, 'Departments');
  await button(page, 'Add a department').first().click();
  await field(page, 'Name').fill('Kitchen');
  await expectAccessibleDialog(page);

  await travel('back');
  await expect(button(page, 'Keep editing')).toBeVisible();
  await expectAccessibleDialog(page);
  await travel('back');
  await expect(button(page, 'Keep editing')).toBeHidden();
  await expect(field(page, 'Name')).toHaveValue('Kitchen');
  await travel('back');
  await press(page, 'Discard');
  await expect(dialogs).toHaveCount(0);
  await expect(page).toHaveURL('/departments');

  await travel('back');
  await press(page, 'Sign out');
  await expect(dialogs).toBeVisible();
  await travel('forward');
  await expect(dialogs).toHaveCount(0);
  await expect(page).toHaveURL('/more');

  // The app's own moves, as for a notification, are not held back. A sheet waits with its screen.
  await press(page, /^Theme/);
  await expectAccessibleDialog(page);
  await page.evaluate(() => history.go(1));
  await expect(button(page, 'Add a department').first()).toBeVisible();
  await expect(dialogs).toHaveCount(0);
  await press(page, 'Back');
  await expect(page).toHaveURL('/more');
  await expect(dialogs).toBeVisible();
});

test('the wheel scrolls a list from the margin beside it', async ({ company, signIn }) => {
  for (const number of range(20))
    await company.hr.call('POST /posts', { body: { text: `News ${number}.` } });
  const page = await signIn(company.hr, { path: '/feed', desktop: true });
  const first = page.getByText(/^News/).first();
  const text = await first.textContent();
  await expect(first).toBeInViewport();

  await page.mouse.move(1400, 400);
  await page.mouse.wheel(0, 600);
  await expect(page.getByText(text)).not.toBeInViewport();
});

test('the theme follows the system when a screen opens at the same moment', async ({
  company,
  signIn,
}) => {
  const page = await signIn(company.hr, { path: '/more' });
  await press(page, 'Departments');
  await expect(page).toHaveURL('/departments');

  for (const turn of range(4)) {
    const [colorScheme, step] = turn % 2 === 0 ? ['dark', -1] : ['light', 1];
    await Promise.all([
      page.evaluate((step) => history.go(step), step),
      page.emulateMedia({ colorScheme }),
    ]);
    await expect(page.locator(`html.t_${colorScheme}`), `turn ${turn}`).toBeAttached();
    await expect(page).toHaveURL(step < 0 ? '/more' : '/departments');
  }
});
