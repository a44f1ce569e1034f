import { addDocument } from '../server/src/testing/documents';
import { kindsFor } from '../server/src/testing/notifications';
import { EVENING_BEFORE, playTenPeople } from '../server/src/testing/ten-people';
import { expect, shot, test } from './support';
import { button, press, tile } from './support/controls';

test.use({ serverOptions: { now: EVENING_BEFORE } });

test('a director acts on what the dashboard shows', async ({ server, company, signIn }) => {
  const { director, late, absent, unscheduled } = await playTenPeople(server, company);
  const managerId = director.id;
  await company.hr.call('PATCH /users/:id', {
    params: { id: unscheduled.id },
    body: { managerId },
  });
  const task = {
    title: 'Count the stock',
    assigneeId: late.id,
    dueAt: '2027-01-12T08:31:00+07:00',
  };
  await director.call('POST /tasks', { body: task });
  await addDocument(company.hr, { title: 'Laptop receipt', signerIds: [late.id, absent.id] });

  const page = await signIn(director, { path: '/dashboard', desktop: true });
  const pane = page.getByRole('complementary');
  await tile(page, 'Overdue tasks', 0).click();
  await expect(pane.getByText('Nothing is overdue')).toBeVisible();
  server.clock.set('2027-01-12T08:32:00+07:00');
  await press(pane, 'Remind');
  await expect.poll(() => kindsFor(late)).toContain('tasks.reminded');
  await shot(page, 'dashboard-overdue');
  await press(pane, 'Reassign');
  await page.getByRole('radio', { name: 'Grace Tan' }).click();
  await expect(button(pane, /Count the stock.*Grace Tan/)).toBeVisible();

  await tile(page, 'Pending signatures', 1).click();
  await expect(button(pane, /Laptop receipt.*Ben Carter/)).toBeVisible();

  await tile(page, 'Short-staffed shifts', 2).click();
  await button(pane, 'Find cover').first().click();
  await expect(page.getByRole('checkbox', { name: /Grace Tan.*Rested/ })).toBeChecked();
  await press(page, /^Ask \d+ (person|people) for cover/);
  await expect
    .poll(async () => (await unscheduled.call('GET /shifts/covers')).items)
    .toHaveLength(1);

  await page
    .getByRole('img', { name: /^First check-ins\. 05:45–06:00: On time 1/ })
    .click({ position: { x: 46, y: 80 } });
  await expect(page.getByText('05:45–06:00', { exact: true })).toBeVisible();
  await press(page, 'Show Lateness as text');
  await expect(page.getByText('Tue 12 Jan: Late among those present 25%')).toBeVisible();

  await press(page, /^Factory/);
  await expect(tile(page, 'Present', 1)).toBeVisible();
  await page.reload();
  await press(page, 'Factory');
  await page.getByRole('radio', { name: 'All departments' }).click();
  await press(page, 'Today');
  await press(page, /11 January/);
  await expect(tile(page, 'Off', 9)).toBeVisible();

  await page.goto(`/dashboard?siteId=${director.id}`);
  await press(page, 'Show everything');
  await press(pane, 'Message');
  await expect(page).toHaveURL(/\/chat\//);
});
