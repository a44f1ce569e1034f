import { expect, test } from './support';
import { button } from './support/controls';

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
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/tasks/new');
  await expect(page.getByLabel('Title')).toHaveValue('Order tea');

  await goBack();
  await button(page, 'Discard').click();
  await expect(page.getByLabel('Title')).toBeHidden();
  await expect(page).toHaveURL('/tasks');
});
