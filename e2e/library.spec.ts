import { imageFile, lockedPdfFile, pdfFile } from '../server/src/testing/files';
import { expect, shot, test } from './support';
import { button, press } from './support/controls';
import { chooseFiles } from './support/files';

async function dragLeft(page) {
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 6 });
  await page.mouse.up();
}

test('HR makes a book from a PDF for a department, where it is read', async ({
  company,
  signIn,
}) => {
  const factory = await company.hr.call('POST /departments', { body: { name: 'Factory' } });
  const worker = await company.hire({ departmentId: factory.id });
  const page = await signIn(worker, { path: '/library' });
  await expect(page.getByText('Ask your admin')).toBeVisible();

  const hr = await signIn(company.hr, { path: '/library' });
  await hr.getByRole('button', { name: 'Add the first book' }).click();
  await hr.getByRole('textbox', { name: 'Title' }).fill('Safety');
  await hr.getByRole('checkbox', { name: 'Factory' }).click();
  const save = button(hr, 'Save');
  await save.click();
  await expect(hr.getByText('Choose a PDF or page images')).toBeVisible();
  await chooseFiles(hr.getByRole('radio', { name: /^A PDF/ }), [lockedPdfFile()]);
  await expect(hr.getByText('locked.pdf')).toBeVisible();
  await save.click();
  await expect(hr.getByText('This PDF needs a password')).toBeVisible();
  await shot(hr, 'new-book');
  await chooseFiles(hr.getByRole('radio', { name: /^A PDF/ }), [pdfFile({ pages: 5 })]);
  await expect(hr.getByText('document.pdf')).toBeVisible();
  await save.click();

  await page.getByRole('button', { name: 'Safety, 5 pages' }).click();
  await expect(page.getByRole('img', { name: 'Page 1 of 5' })).toBeVisible();
  await dragLeft(page);
  await expect(page.getByRole('img', { name: 'Page 2 of 5' })).toBeVisible();
  await shot(page, 'reader');

  const widthShown = async () =>
    (await page.getByRole('img', { name: 'Page 2 of 5' }).boundingBox()).width;
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(widthShown).toBe(page.viewportSize().width * 2.5);
  await dragLeft(page);
  await expect(page.getByRole('img', { name: 'Page 2 of 5' })).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Go to page' }).click();
  await page.getByRole('textbox').fill('5');
  await press(page, 'Go');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('img', { name: 'Page 5 of 5' })).toBeVisible();
  await expect
    .poll(async () => (await worker.call('GET /books')).items[0].progress?.lastPage)
    .toBe(5);

  await shot(hr, 'shelf');
  await hr.getByRole('button', { name: 'Edit Safety' }).click();
  await hr.getByRole('button', { name: 'Delete book' }).click();
  await press(hr, 'Delete');
  await expect(page.getByText('This is not available')).toBeVisible();
});

test('page images go in the order of their names', async ({ company, signIn }) => {
  const hr = await signIn(company.hr, { path: '/library/new' });
  const { bytes } = await imageFile();
  await hr.getByRole('textbox', { name: 'Title' }).fill('Scans');
  const files = [10, 2, 1].map((number) => ({ name: `scan-${number}.jpg`, bytes }));
  await chooseFiles(hr.getByRole('radio', { name: /^Page images/ }), files);
  await expect(hr.getByText('3 images, from scan-1.jpg to scan-10.jpg')).toBeVisible();
  await press(hr, 'Save');
  await expect(hr.getByRole('button', { name: 'Scans, 3 pages' })).toBeVisible();

  const pages = company.db().selectFrom('bookPages').innerJoin('media', 'key', 'mediaKey');
  const names = await pages.select('name').orderBy('number').execute();
  expect(names.map(({ name }) => name)).toEqual(['scan-1.jpg', 'scan-2.jpg', 'scan-10.jpg']);
});
