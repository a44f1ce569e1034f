import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { addOffice, expect, fixAt, shot, submitSignInForm, test } from './support';
import { button, field, press } from './support/controls';
import { chooseFiles } from './support/files';
import { savedOnDevice } from './support/storage';

const names = [
  'Trần Văn Đức',
  'Amara <b>Obi</b>',
  'Maria Kowalski',
  'Yuki Mori',
  'Bình Lê',
  'Omar Said',
];
const rows = range(1, 601).map((n) => {
  const manager = n < 600 ? '00600' : '';
  return `${String(n).padStart(5, '0')};${names[n % 6]} ${n};Line ${n % 4};${manager};${1 + (n % 28)}.03.2026;note`;
});
const table = (lines) =>
  ['Our staff;;', 'Staff no.;Name;Department;Reports to;Hire date;Remarks', ...lines].join('\r\n');

const choose = (page, bytes) =>
  chooseFiles(button(page, /^Choose (a|another) file/), [{ name: 'staff.csv', bytes }]);

async function download(page, button) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  return readFile(await (await started).path());
}

test('600 people go from a spreadsheet to signed in', async ({ company, signIn, openApp }) => {
  await addOffice(company);
  const worker = await company.hire();
  const page = await signIn(company.hr, { path: '/users', desktop: true });
  await press(page, 'Import');
  expect((await download(page, 'Download the template')).subarray(0, 2).toString()).toBe('PK');
  await shot(page, 'import');

  await choose(page, table([...rows, '00601;;Line 1;00999;31.02.2026;']));
  await expect(page.getByText('Row 603 · Reports to')).toBeVisible();
  await expect(page.getByText('Somebody new needs a name')).toBeVisible();
  await expect(button(page, /^Import \d+/)).toHaveCount(0);
  await shot(page, 'import-refused');

  await choose(page, table(rows));
  await expect(page.getByRole('button', { name: 'Import 600 people' })).toBeVisible();
  await expect(page.getByText('Remarks')).toBeVisible();
  await shot(page, 'import-preview');

  const imported = page.getByText('Imported: 600 new, 0 changed');
  await page.getByRole('button', { name: 'Import 600 people' }).click();
  // Somebody checks in and out for as long as it runs, and is never refused.
  await expect
    .poll(
      async () => {
        await worker.call('POST /attendance/check-in', { body: fixAt(20) });
        await worker.call('POST /attendance/check-out', { body: fixAt(20) });
        return imported.isVisible();
      },
      { intervals: [100] },
    )
    .toBe(true);
  await shot(page, 'slips');

  // Without a print dialog the frame would be gone at once, so printing only takes a copy of it.
  await page.evaluate(() =>
    new MutationObserver(() => {
      const frame = document.querySelector('iframe');
      frame?.addEventListener('load', () => (window.printed = frame.srcdoc));
    }).observe(document.body, { childList: true }),
  );
  await page.getByRole('button', { name: 'Print 600 slips' }).click();
  const paper = await page.context().newPage();
  await paper.setContent(await (await page.waitForFunction(() => window.printed)).jsonValue());
  await expect(paper.locator('section')).toHaveCount(600);
  const slip = paper.locator('section', { hasText: 'Amara <b>Obi</b> 415' });
  const [, companyCode, login, password] = await slip.locator('td').allTextContents();
  await shot(paper, 'slips-on-paper');
  // Chromium draws a tab in the background slowly.
  await paper.close();
  expect(await savedOnDevice(page)).not.toContain(password);

  const phone = await openApp();
  await submitSignInForm(phone, { companyCode, login, password });
  await field(phone, 'New password').fill('only mine now');
  await field(phone, 'Repeat it').fill('only mine now');
  await press(phone, 'Save');
  await phone.getByRole('tab', { name: 'More' }).click();

  await phone.getByRole('button', { name: 'Directory' }).click();
  await expect(phone.getByText('Amara <b>Obi</b> 1', { exact: true })).toBeVisible();
  await shot(phone, 'directory');
  const rail = phone.getByRole('slider', { name: 'Jump to a letter' });
  const { height } = await rail.boundingBox();
  await rail.click({ position: { x: 14, y: (height * 24.5) / 27 } });
  await expect(phone.getByText('Yuki Mori 105')).toBeVisible();
  await phone.getByRole('searchbox').fill('duc 60');
  await expect(button(phone, /Trần Văn Đức/)).toHaveText([/ 60L/, / 600L/]);

  await press(page, 'Done');
  await page.getByRole('button', { name: 'Import, export and slips' }).click();
  expect((await download(page, 'Export as CSV')).toString()).toContain(
    '00415,Amara <b>Obi</b> 415,,,,Employee,Line 3,00600,2026-03-24,,No,Active',
  );
  await page.getByRole('button', { name: 'Import, export and slips' }).click();
  await page.getByRole('button', { name: 'Sign-in slips' }).click();
  await page.getByRole('button', { name: 'Issue new slips' }).click();
  await press(page, 'Issue');
  await expect(page.getByText('599 slips issued')).toBeVisible();
  await press(page, 'Done');
  await expect(page.getByText('Leave without printing?')).toBeVisible();
});
