import { createHash } from 'node:crypto';
import { addDocument } from '../server/src/testing/documents';
import { lockedPdfFile, pdfFile } from '../server/src/testing/files';
import { expect, shot, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function choosePdf(page, { name, bytes }) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^PDF:/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer: bytes });
}

async function drawAndConfirm(page) {
  await button(page, 'Sign').click();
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
  await shot(page, 'documents-pad');
  await button(page, 'Confirm').click();
}

async function enterPassword(page, password) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign document').click();
}

test('8. Signing order', async ({ company, signIn }) => {
  const first = await company.hire({ fullName: 'Nguyễn Minh Đức' });
  const second = await company.hire({ fullName: 'Lina Okafor' });
  const file = pdfFile({ pages: 3, name: 'Hợp đồng 劳动合同.pdf' });

  const hrPage = await signIn(company.hr);
  await hrPage.goto('/documents');
  await expect(hrPage.getByText('No documents yet')).toBeVisible();
  await button(hrPage, 'Upload a PDF').first().click();
  await choosePdf(hrPage, lockedPdfFile());
  await hrPage.getByLabel('Title').fill('Contract');
  await hrPage.getByLabel('Folder').fill('Contracts');
  for (const { fullName } of [second, first]) {
    await button(hrPage, 'Add a signer').click();
    await hrPage.getByRole('radio', { name: fullName }).click();
  }
  await button(hrPage, `Move ${first.fullName} up`).click();
  await button(hrPage, 'Send for signing').click();
  await expect(hrPage.getByRole('alert')).toContainText('password');
  await shot(hrPage, 'documents-upload');
  await choosePdf(hrPage, file);
  await button(hrPage, 'Send for signing').click();
  await hrPage.getByRole('tab', { name: 'Signers' }).click();
  await expect(
    hrPage.getByText(createHash('sha256').update(file.bytes).digest('hex')),
  ).toBeVisible();

  const secondPage = await signIn(second);
  await secondPage.goto('/documents');
  await secondPage.getByRole('button', { name: /Contracts/ }).click();
  await secondPage.getByRole('button', { name: /In signing/ }).click();
  await expect(secondPage.getByRole('img', { name: '1 / 3. Page 1' })).toBeVisible();
  await expect(button(secondPage, 'Sign')).toHaveCount(0);

  const firstPage = await signIn(first);
  await firstPage.goto('/documents');
  await shot(firstPage, 'documents-folders');
  await firstPage.getByRole('button', { name: /Your turn/ }).click();
  await expect(firstPage.getByRole('img', { name: '1 / 3. Page 1' })).toBeVisible();
  await shot(firstPage, 'documents-viewer');
  await drawAndConfirm(firstPage);
  await enterPassword(firstPage, 'not the password');
  await expect(firstPage.getByText('Wrong password')).toBeVisible();
  await shot(firstPage, 'documents-password');
  await expect(button(secondPage, 'Sign')).toHaveCount(0);
  await enterPassword(firstPage, first.credentials.password);
  await expect(hrPage.getByRole('img', { name: `Signature of ${first.fullName}` })).toBeVisible();
  await shot(hrPage, 'documents-signers');

  await drawAndConfirm(secondPage);
  await enterPassword(secondPage, second.credentials.password);
  await expect(secondPage.getByText('Completed').last()).toBeVisible();
  await expect(hrPage.getByText('Completed')).toBeVisible();
});

test('HR replaces a signer who left, and the new one declines', async ({ company, signIn }) => {
  const { hr } = company;
  const leaver = await company.hire({ fullName: 'Tom Becker' });
  const { id } = await addDocument(hr, { signerIds: [leaver.id] });
  await hr.call('PATCH /users/:id', { params: { id: leaver.id }, body: { status: 'disabled' } });

  const page = await signIn(hr);
  await page.goto(`/documents/${id}`);
  await page.getByRole('tab', { name: 'Signers' }).click();
  await expect(page.getByText('Tom Becker has left.')).toBeVisible();
  await button(page, 'Replace').click();
  await page.getByRole('radio', { name: hr.fullName }).click();
  await button(page, 'Replace').last().click();

  await button(page, 'Decline').click();
  await page.getByLabel('Reason').fill('The salary is wrong');
  await button(page, 'Decline').last().click();
  await expect(page.getByText('The salary is wrong')).toBeVisible();
  await expect(button(page, 'Sign')).toHaveCount(0);
});
