import { addDocument } from '../server/src/testing/documents';
import { EVENING_BEFORE, playTenPeople } from '../server/src/testing/ten-people';
import { addOffice, expect, shot, test } from './support';
import { button, press } from './support/controls';

test.use({ serverOptions: { now: EVENING_BEFORE } });

test("a new company's HR admin is led through the set-up, past an empty dashboard", async ({
  company,
  signIn,
}) => {
  const page = await signIn(company.hr);
  await expect(button(page, /^Add a work site/)).not.toContainText('Done');
  await addOffice(company);
  await expect(button(page, /^Add a work site/)).toContainText('Done');
  await shot(page, 'home-set-up');

  await press(page, /^Dashboard/);
  await expect(page.getByText('Nobody has a shift on this day.')).toBeVisible();
  await expect(page.getByText('Trends appear once')).toBeVisible();
  await expect(button(page, 'Shift fill rate: –, No shifts published')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('NaN');
  await shot(page, 'dashboard-empty');

  await press(page, 'Back');
  await press(page, /^Set working hours/);
  await button(page, 'Add template').first().click();
  await page.getByLabel('Name').fill('Day');
  await press(page, 'Save');
  await shot(page, 'templates-next-steps');
  await press(page, /^Give people fixed hours/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Office week');
  await press(page, 'Save');
  await expect(page.getByText('Nobody has these hours yet')).toBeVisible();
  await shot(page, 'pattern-unused');
  await press(page, 'Assign people');
  await page.getByRole('checkbox', { name: 'General' }).click();
  await press(page, /^Assign$/);
  await expect(button(page, 'Take people off')).toBeVisible();

  await page.goto('/');
  await expect(button(page, /^Set working hours/)).toContainText('Done');
  await press(page, /^Try a check-in/);
  await press(page, 'Company settings');
  await page.getByRole('switch', { name: 'Check in from a browser' }).click();
  await press(page, 'Save');
  await expect(page.getByText('Unscheduled')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Hide this list');
  await expect(page.getByText('Set up your company')).toBeHidden();
});

test('Home shows the day and follows what waits, without a reload', async ({
  server,
  company,
  signIn,
}) => {
  const { hr } = company;
  const { absent: manager, late: worker } = await playTenPeople(server, company);
  await hr.call('PATCH /users/:id', { params: { id: manager.id }, body: { role: 'manager' } });
  await hr.call('PATCH /users/:id', { params: { id: worker.id }, body: { managerId: manager.id } });
  const page = await signIn(manager);
  await expect(page.getByText('Today’s shift: 08:00–17:00')).toBeVisible();
  await expect(button(page, 'Open tasks: 0')).toBeVisible();
  await expect(button(page, /^Dashboard/)).toHaveCount(0);

  await hr.call('POST /tasks', {
    body: { title: 'Rota', assigneeId: manager.id, dueAt: '2027-01-11' },
  });
  await expect(button(page, 'Open tasks: 1, 1 overdue')).toBeVisible();
  await addDocument(hr, { signerIds: [manager.id] });
  await expect(button(page, 'To sign: 1')).toBeVisible();
  await worker.call('POST /shifts/leave', {
    body: { type: 'paid', from: '2027-02-01', to: '2027-02-01' },
  });
  await expect(button(page, /^Approvals waiting/)).toContainText('1');
  const chat = await worker.call('POST /conversations', {
    body: { type: 'direct', memberIds: [manager.id] },
  });
  const socket = await worker.connect();
  await socket.send('message:send', {
    tempId: crypto.randomUUID(),
    conversationId: chat.id,
    text: 'Hi',
  });
  await expect(button(page, 'Unread: 1, in chats')).toBeVisible();
  await shot(page, 'home-manager');
});
