import { addDocument } from '../server/src/testing/documents';
import { EVENING_BEFORE, playTenPeople } from '../server/src/testing/ten-people';
import { addOffice, expect, shot, test } from './support';
import { button } from './support/controls';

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

  await button(page, /^Dashboard/).click();
  await expect(page.getByText('Nobody has a shift on this day.')).toBeVisible();
  await expect(page.getByText('Trends appear once')).toBeVisible();
  await expect(button(page, 'Shift fill rate: –, No shifts published')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('NaN');
  await shot(page, 'dashboard-empty');

  await button(page, 'Back').click();
  await button(page, /^Set working hours/).click();
  await button(page, 'Add template').first().click();
  await page.getByLabel('Name').fill('Day');
  await button(page, 'Save').click();
  await shot(page, 'templates-next-steps');
  await button(page, /^Give people fixed hours/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Office week');
  await button(page, 'Save').click();
  await expect(page.getByText('Nobody has these hours yet')).toBeVisible();
  await shot(page, 'pattern-unused');
  await button(page, 'Assign people').click();
  await page.getByRole('checkbox', { name: 'General' }).click();
  await button(page, /^Assign$/).click();
  await expect(button(page, 'Take people off')).toBeVisible();

  await page.goto('/');
  await expect(button(page, /^Set working hours/)).toContainText('Done');
  await button(page, /^Try a check-in/).click();
  await button(page, 'Company settings').click();
  await page.getByRole('switch', { name: 'Check in from a browser' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Unscheduled')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Hide this list').click();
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
