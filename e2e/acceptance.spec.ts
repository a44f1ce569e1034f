// The specification's acceptance checks, by their numbers and names.
import { createHash } from 'node:crypto';
import { at } from '../server/src/testing/attendance';
import { startDirect } from '../server/src/testing/chat';
import { imageFile, lockedPdfFile, pdfFile, upload } from '../server/src/testing/files';
import { giveShift } from '../server/src/testing/shifts';
import { bringTo, taskTeam } from '../server/src/testing/task-team';
import { checkIn, EVENING_BEFORE, playTenPeople } from '../server/src/testing/ten-people';
import { addOffice, expect, fixAt, moveTo, shot, submitSignInForm, test } from './support';
import { attach, bubble, chatRow, queuedFileCount, write } from './support/chat';
import { button, press, tile } from './support/controls';
import { choosePdf, draw, enterPassword } from './support/documents';
import { followNotification } from './support/notifications';
import { passForPhoneOnWifi } from './support/phone';
import { savedOnDevice } from './support/storage';

test('1. Disabled account', async ({ company, openApp }) => {
  const person = await company.hire();
  await company.hr.call('PATCH /users/:id', {
    params: { id: person.id },
    body: { status: 'disabled' },
  });
  const page = await openApp();
  const calls: string[] = [];
  page.on('request', (request) => calls.push(new URL(request.url()).pathname));

  await submitSignInForm(page, person.credentials);

  await expect(page.getByRole('alert')).toHaveText('Account disabled');
  expect(calls.filter((path) => path.startsWith('/api/'))).toEqual(['/api/auth/login']);
  await shot(page, 'sign-in');
});

test('2. Suspended contract', async ({ company, openApp }) => {
  const person = await company.hire();
  await company.suspend();
  const page = await openApp();

  await submitSignInForm(page, person.credentials);

  await expect(page.getByRole('alert')).toHaveText("Your company's service is inactive");
});

test('3. Outside the site', async ({ company, signIn }) => {
  await company.hr.call('PATCH /company', { body: { browserCheckIn: true } });
  await addOffice(company, { radiusM: 100 });
  const page = await signIn(await company.hire(), { position: fixAt(300) });

  await page.getByRole('button', { name: 'Check in' }).click();

  await expect(page.getByText('You are 300 m from Head office')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check in' })).toBeDisabled();
  await shot(page, 'check-in-too-far');
});

// The phone's report of its network is stood in for. Its own Wi-Fi module runs in the app's
// check-in.test.tsx, and docs/real-phone.md has the step for a real one.
test('4. Wi-Fi check-in', async ({ company, page }) => {
  await addOffice(company, { wifiNames: ['Office 5G'] });
  const person = await company.hire();
  await passForPhoneOnWifi(page, 'Office 5G');
  await moveTo(page, null);
  await page.goto('/');
  await submitSignInForm(page, person.credentials);

  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText('Office 5G')).toBeVisible();
  await expect(page.getByText('Confirmed by the Wi-Fi network.')).toBeVisible();
  await shot(page, 'check-in-by-wifi');
  await page.getByRole('button', { name: 'Check in' }).click();

  await expect(page.getByRole('button', { name: 'Check out' })).toBeVisible();
  expect((await person.call('GET /attendance/records')).items).toMatchObject([
    { method: 'wifi', lat: null, lng: null },
  ]);
});

test('5. Late check-in', async ({ server, company, signIn }) => {
  await company.hr.call('PATCH /company', { body: { browserCheckIn: true } });
  await addOffice(company);
  const person = await company.hire();
  await giveShift(company, person, '2027-01-12', '08:00-17:00', { name: 'Day' });
  server.clock.set(at('12 08:07'));
  const page = await signIn(person, { position: fixAt(20) });

  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText('Counts for Day 08:00–17:00')).toBeVisible();
  await shot(page, 'check-in-late');
  await page.getByRole('button', { name: 'Check in' }).click();
  await page.getByRole('button', { name: 'Attendance history' }).click();

  const row = button(page, /^Tue 12 Jan/);
  await expect(row).toContainText('08:07:00–now');
  await expect(row).toContainText('Late');
  await row.click();
  await expect(page.getByText(/^Late by 7 min/)).toBeVisible();
  expect((await person.call('GET /attendance/records')).items).toMatchObject([{ late: true }]);
});

test('6. Task completion', async ({ company, signIn }) => {
  const { manager, worker, assign } = await taskTeam(company);
  const task = await assign({ dueAt: '2027-01-11', progress: 60 });
  await bringTo(worker, task, 'review');
  const dashboard = await signIn(company.hr, { path: '/dashboard' });
  await expect(dashboard.getByLabel(/^Overdue tasks: 1\b/)).toBeVisible();

  const page = await signIn(manager, { path: '/tasks' });
  await page.getByRole('button', { name: 'Waiting for my review: 1' }).click();
  await press(page, /Count the stock.*Overdue/);
  await expect(page.getByRole('button', { name: 'Request changes' })).toBeVisible();
  await shot(page, 'task-in-review');
  await page.getByRole('button', { name: 'Mark done' }).click();

  await expect(page.getByText('Lina Okafor marked it done')).toBeVisible();
  await expect(page.getByText('Done', { exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Progress' })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await expect(dashboard.getByLabel(/^Overdue tasks: 0\b/)).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('Nothing is waiting for your review')).toBeVisible();
});

test('7. Full shift', async ({ company, signIn }) => {
  const approved = [await company.hire(), await company.hire()];
  await giveShift(company, approved, '2027-01-14', '09:00-13:00', { name: 'Counter', capacity: 2 });

  const page = await signIn(await company.hire(), { path: '/shifts' });

  const slot = page.getByRole('group').filter({ hasText: 'Counter' });
  await expect(slot.getByRole('button', { name: 'Register' })).toBeDisabled();
  await expect(slot).toContainText('Shift full');
  await shot(page, 'shift-full');
});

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
    await press(hrPage, 'Add a signer');
    await hrPage.getByRole('radio', { name: fullName }).click();
  }
  await button(hrPage, `Move ${first.fullName} up`).click();
  await press(hrPage, 'Send for signing');
  await expect(hrPage.getByRole('alert')).toContainText('password');
  await shot(hrPage, 'documents-upload');
  await choosePdf(hrPage, file);
  await press(hrPage, 'Send for signing');
  await hrPage.getByRole('tab', { name: 'Signers' }).click();
  await expect(
    hrPage.getByText(createHash('sha256').update(file.bytes).digest('hex')),
  ).toBeVisible();

  const secondPage = await signIn(second);
  await secondPage.goto('/documents');
  await press(secondPage, /Contracts/);
  await press(secondPage, /In signing/);
  await expect(secondPage.getByRole('img', { name: '1 / 3. Page 1' })).toBeVisible();
  await expect(button(secondPage, 'Sign')).toHaveCount(0);

  const firstPage = await signIn(first);
  await firstPage.goto('/documents');
  await shot(firstPage, 'documents-folders');
  await press(firstPage, /Your turn/);
  await expect(firstPage.getByRole('img', { name: '1 / 3. Page 1' })).toBeVisible();
  await shot(firstPage, 'documents-viewer');
  await press(firstPage, 'Sign');
  await draw(firstPage);
  // A covered pad loses its picture, so what was drawn on it must go too.
  await followNotification(firstPage, company.hr, first);
  await press(firstPage, 'Back');
  await draw(firstPage);
  await press(firstPage, 'Confirm');
  await enterPassword(firstPage, 'not the password');
  await expect(firstPage.getByText('Wrong password')).toBeVisible();
  await shot(firstPage, 'documents-password');
  await expect(button(secondPage, 'Sign')).toHaveCount(0);
  await enterPassword(firstPage, first.credentials.password);
  await expect(hrPage.getByRole('img', { name: `Signature of ${first.fullName}` })).toBeVisible();
  await shot(hrPage, 'documents-signers');

  await press(secondPage, 'Sign');
  await draw(secondPage);
  await press(secondPage, 'Confirm');
  await enterPassword(secondPage, second.credentials.password);
  await expect(secondPage.getByText('Completed').last()).toBeVisible();
  await expect(hrPage.getByText('Completed')).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('9. Offline chat', async ({ company, signIn }) => {
    const ana = await company.hire({ fullName: 'Ana Silva' });
    const ben = await company.hire({ fullName: 'Ben Carter' });
    const { id } = await startDirect(ana, ben);
    const anas = await signIn(ana, { path: `/chat/${id}` });
    const bens = await signIn(ben, { path: '/chat' });
    const marked = (state: string) => anas.getByText(state, { exact: true });
    await expect(anas.getByText('No messages yet')).toBeVisible();
    await anas.evaluate(() => navigator.serviceWorker.ready);
    await expect.poll(() => savedOnDevice(anas)).toContain('Ben Carter');

    await anas.context().setOffline(true);
    await attach(anas, 'Photos', await imageFile({ width: 800, height: 500 }));
    await expect(button(anas, /^Remove/)).toBeVisible();
    await write(anas, 'The gate is locked');
    await write(anas, 'I will wait outside');
    await expect(marked('Sending')).toHaveCount(3);
    await expect.poll(async () => (await savedOnDevice(anas)).match(/\/outbox\//g)).toHaveLength(3);

    await anas.reload();
    await expect(anas.getByText(/^Offline/)).toBeVisible();
    await expect(marked('Sending')).toHaveCount(3);
    await expect(anas.getByRole('img', { name: 'photo.jpg' })).toBeVisible();
    await shot(anas, 'chat-offline');

    await anas.context().setOffline(false);
    await expect(marked('Sent')).toHaveCount(3);
    await expect(marked('Sending')).toHaveCount(0);
    await expect.poll(() => queuedFileCount(anas)).toBe(0);

    await expect(bens.getByRole('tab', { name: 'Chat, 3 new items' })).toBeVisible();
    await chatRow(bens, 'Ana Silva').click();
    await expect(bens.getByRole('button', { name: 'Photo from Ana Silva' })).toBeVisible();
    await expect(bubble(bens, 'I will wait outside')).toBeVisible();
    await expect(marked('Read')).toHaveCount(3);
    const { items } = await ben.call('GET /conversations/:id/messages', { params: { id } });
    expect(items.map(({ text }) => text)).toEqual([
      'I will wait outside',
      'The gate is locked',
      null,
    ]);
  });
});

test('10. Recognition post', async ({ company, signIn }) => {
  const employee = await signIn(await company.hire({ fullName: 'Nguyễn Minh Đức' }), {
    path: '/feed',
  });
  await employee.getByRole('button', { name: 'Compose' }).click();
  await expect(employee.getByRole('textbox', { name: 'Text' })).toBeVisible();
  await expect(employee.getByText('Recognition')).toHaveCount(0);
  await press(employee, 'Back');

  const manager = await signIn(await company.hire({ role: 'manager' }), { path: '/feed' });
  await manager.getByRole('button', { name: 'Compose' }).click();
  await manager.getByRole('tab', { name: 'Recognition' }).click();
  await press(manager, /^Who/);
  await manager.getByRole('dialog').getByText('Nguyễn Minh Đức').click();
  await manager.getByRole('textbox', { name: 'Title' }).fill('Star of the month');
  await shot(manager, 'recognition');
  await press(manager, 'Post');

  await expect(employee.getByRole('article')).toContainText(/Recognition.*Star of the month.*Đức/);
});

test('11. Reading progress', async ({ company, signIn }) => {
  const pageUrls = Array(20).fill(await upload(company.hr, await imageFile()));
  await company.hr.call('POST /books', { body: { title: 'Handbook', pageUrls } });
  const reader = await company.hire();
  const phone = await signIn(reader, { path: '/library' });
  const book = button(phone, /^Handbook/);

  await book.click();
  for (let page = 1; page < 12; page++) await phone.getByRole('button', { name: 'Next' }).click();
  await press(phone, 'Back');
  await book.click();
  await expect(phone.getByRole('img', { name: 'Page 12 of 20' })).toBeVisible();

  await expect
    .poll(async () => (await reader.call('GET /books')).items[0].progress?.lastPage)
    .toBe(12);
  const desktop = await signIn(reader, { path: '/library', desktop: true });
  await press(desktop, /^Handbook/);
  await expect(desktop.getByRole('img', { name: 'Page 12 of 20' })).toBeVisible();
});

test.describe(() => {
  test.use({ serverOptions: { now: EVENING_BEFORE } });

  test('12. Dashboard', async ({ server, company, signIn }) => {
    const { director, absent } = await playTenPeople(server, company);
    const page = await signIn(director);
    await press(page, /^Dashboard/);

    const counts = { Present: 4, Late: 1, Absent: 1, 'Not due': 2, 'On leave': 1, Off: 2 };
    for (const [label, count] of Object.entries(counts)) {
      await expect(tile(page, label, count)).toBeVisible();
    }
    await expect(page.getByText('Live', { exact: true })).toBeVisible();

    await tile(page, 'Late', 1).click();
    await press(page, /Ben Carter.*In at 08:05:01/);
    await expect(page).toHaveURL(/\/attendance\/day\?.*date=2027-01-12/);
    await page.goBack();
    await page.goBack();

    await tile(page, 'Absent', 1).click();
    await expect(button(page, /Chloé Martin/)).toBeVisible();
    await shot(page, 'dashboard-absent');
    server.clock.set('2027-01-12T08:31:00+07:00');
    await checkIn(absent);
    await expect(page.getByText('Nobody is absent')).toBeVisible();

    server.clock.set('2027-01-12T14:05:01+07:00');
    await expect(button(page, /Emeka Nwosu/)).toBeVisible();
    await press(page, 'Back');
    await expect(tile(page, 'Present', 5)).toBeVisible();
    await expect(tile(page, 'Late', 2)).toBeVisible();
    await expect(tile(page, 'Absent', 1)).toBeVisible();
  });
});
