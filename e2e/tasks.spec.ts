import { chatAs, startGroup } from '../server/src/testing/chat';
import { imageFile } from '../server/src/testing/files';
import { bringTo, taskTeam } from '../server/src/testing/task-team';
import { expect, shot, test } from './support';
import { expectAccessibleDialog } from './support/axe';
import { button, press } from './support/controls';
import { chooseFiles } from './support/files';
import { signedInStorage } from './support/sign-in';

const items = (page) => page.getByRole('checkbox', { name: /^(Shelves|Cellar|Van)$/ });

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A real touch, which the browser would turn into a scroll if the app let it. */
async function dragByFinger(page, from, to, whileHeld = async () => {}) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  for (const part of [0.25, 0.5, 0.75, 1]) {
    await touch('touchMove', {
      x: from.x + (to.x - from.x) * part,
      y: from.y + (to.y - from.y) * part,
    });
  }
  await whileHeld();
  await touch('touchEnd');
}

test('a task goes from its form to review, and comes back with a request', async ({
  company,
  signIn,
}) => {
  const { manager, worker } = await taskTeam(company);
  const workers = await signIn(worker, { path: '/tasks' });
  await expect(workers.getByText('No tasks yet — create one')).toBeVisible();
  await shot(workers, 'tasks-empty');

  const page = await signIn(manager, { path: '/tasks' });
  await button(page, 'New task').first().click();
  await press(page, 'Save');
  await expect(page.getByText('Required')).toBeVisible();
  await page.getByLabel('Title').fill('Count the stock');
  await page.getByLabel('Description').fill('Before the auditors come.');
  await press(page, /^Assignee/);
  await page.getByRole('radio', { name: /Minh Tran/ }).click();
  await press(page, /^Priority:/);
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByLabel('Due date').fill('2027-01-13');
  for (const text of ['Shelves', 'Cellar']) {
    await page.getByLabel('Add an item').fill(text);
    await page.keyboard.press('Enter');
  }
  await page.getByLabel('Add an item').fill('Van');
  await press(page, 'Attach a photo or file');
  await chooseFiles(button(page, 'Choose photos'), [{ ...(await imageFile()), name: 'shelf.jpg' }]);
  await expect(page.getByText('shelf.jpg')).toBeVisible();
  await shot(page, 'task-form');
  await press(page, 'Save');
  await expect(button(page, /Count the stock.*Minh Tran.*To do.*High.*Tomorrow/)).toBeVisible();

  await press(workers, /Count the stock/);
  await expect(button(workers, /^shelf.jpg/)).toBeVisible();
  await expect(button(workers, 'Cancel task')).toBeHidden();
  await press(workers, 'Start');
  await workers.getByRole('tab', { name: '50%' }).click();
  await items(workers).first().click();
  await items(workers).last().scrollIntoViewIfNeeded();
  const grip = await centreOf(workers.getByTestId('drag-handle').last());
  await dragByFinger(workers, grip, { ...grip, y: grip.y - 110 });
  await expect(items(workers)).toHaveText(['Van', 'Shelves', 'Cellar']);
  await press(workers, 'Options for “Cellar”');
  await press(workers, 'Move up');
  await expect(items(workers)).toHaveText(['Van', 'Cellar', 'Shelves']);

  await workers.getByLabel('Write a comment').pressSequentially('Ready, @');
  await workers.getByRole('radio', { name: /Lina Okafor/ }).click();
  await press(workers, 'Send');
  await expect(button(workers, 'Options for the comment by Minh Tran')).toBeVisible();
  await shot(workers, 'task-activity');
  await press(workers, 'Send for review');
  await expect(workers.getByText('Minh Tran sent it for review')).toBeVisible();
  await expect(button(workers, 'Mark done')).toBeHidden();

  await press(page, /Count the stock.*In review.*1\/3.*50%/);
  await expect(page.getByText('Ready, @Lina Okafor')).toBeVisible();
  await press(page, 'Request changes');
  await page.getByLabel('What should be changed?').fill('The van is missing');
  await expectAccessibleDialog(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await expect(workers.getByText('The van is missing')).toBeVisible();
  await expect(button(workers, 'Send for review')).toBeVisible();

  await page.goto('/notifications');
  await press(page, /Minh Tran mentioned you on a task/);
  await expect(page.getByRole('heading', { name: 'Count the stock' })).toBeVisible();

  await page.goto('/');
  await press(page, 'Open tasks: 0');
  await expect(page.getByRole('tab', { name: 'Mine', selected: true })).toBeVisible();
});

test('the board, the calendar, the filters and the workload', async ({ company, signIn }) => {
  const { manager, worker, assign } = await taskTeam(company);
  await assign({ dueAt: '2027-01-11', priority: 'high' });
  await bringTo(worker, await assign({ title: 'Đặt trà', dueAt: '2027-01-14' }), 'review');
  const page = await signIn(manager, { path: '/tasks', desktop: true });
  const column = (name) => page.getByRole('region', { name });
  const card = (name) => button(column(name), /^Count the stock/);
  async function dragByMouse(from, to) {
    const start = await centreOf(card(from));
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x + 20, start.y, { steps: 2 });
    const { x, y } = await centreOf(column(to));
    await page.mouse.move(x, y, { steps: 5 });
    await expect(column('Done')).toHaveCSS('opacity', '0.5');
    await page.mouse.up();
  }

  await page.getByRole('tab', { name: 'Board' }).click();
  await dragByMouse('To do', 'Done');
  await expect(page.getByText('A task cannot move from “to do” to “done”')).toBeVisible();
  await dragByMouse('To do', 'In progress');
  await expect(card('In progress')).toBeVisible();
  await expect(card('To do')).toBeHidden();
  await press(page, 'Move “Count the stock”');
  await press(page, 'Send for review');
  await card('In review').click();
  await expect(page.getByText('Lina Okafor sent it for review')).toBeVisible();
  await press(page, 'Close');

  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await page.reload();
  await expect(card('In review')).toBeVisible();
  await expect(page.getByText('Đặt trà')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Overdue' }).click();

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(button(page, 'Monday 11 January, 1 task due, 1 overdue')).toBeVisible();
  await press(page, 'Thursday 14 January, 1 task due');
  await expect(button(page, /Đặt trà/)).toBeVisible();

  await page.getByRole('tab', { name: 'Assigned by me' }).click();
  await page.getByRole('searchbox').fill('dat tra');
  await expect(button(page, /Count the stock/)).toBeHidden();
  await expect(button(page, /Đặt trà/)).toBeVisible();
  await press(page, 'Priority');
  await page.getByRole('radio', { name: 'High' }).click();
  await press(page, 'Clear filters');
  await expect(button(page, /Count the stock/)).toBeVisible();

  await press(page, 'Team workload');
  await press(page, /Minh Tran.*2 open tasks · 2 in review.*1 overdue/);
  await expect(page.getByRole('checkbox', { name: 'Minh Tran' })).toBeChecked();
  await expect(card('In review')).toBeVisible();
});

test('on a phone a held card scrolls the board to a far column', async ({ company, signIn }) => {
  const { manager, assign } = await taskTeam(company);
  await assign();
  const page = await signIn(manager, { path: '/tasks' });
  await page.getByRole('tab', { name: 'Board' }).click();
  const cancelled = page.getByRole('region', { name: 'Cancelled' });
  // Of the four empty columns, only the one in view is filled in.
  await expect(page.getByText('Nothing here')).toHaveCount(1);
  await shot(page, 'board');
  const grip = await centreOf(page.getByTestId('drag-handle'));
  await dragByFinger(page, grip, { ...grip, x: page.viewportSize().width - 20 }, () =>
    expect(cancelled).toBeInViewport({ ratio: 1 }),
  );
  await press(page, 'Cancel task');
  await expect(cancelled.getByText('Count the stock')).toBeVisible();
});

test('a due date reads the same in São Paulo and Tokyo, and ends with the company’s day', async ({
  server,
  company,
  openApp,
}) => {
  const { worker, assign } = await taskTeam(company);
  await assign({ dueAt: '2027-01-15' });

  async function expectEverywhere(now, due) {
    server.clock.set(`${now}+07:00`);
    for (const timezoneId of ['America/Sao_Paulo', 'Asia/Tokyo']) {
      const storageState = await signedInStorage(server.url, worker.credentials);
      const page = await openApp({ path: '/tasks' }, { timezoneId, storageState });
      await expect(page.getByText(due, { exact: true })).toBeVisible();
      await page.context().close();
    }
  }
  await expectEverywhere('2027-01-12T08:00:00', 'Fri 15 Jan');
  // It is already the 16th in Tokyo.
  await expectEverywhere('2027-01-15T23:50:00', 'Today');
  // It is still the 15th in São Paulo.
  await expectEverywhere('2027-01-16T00:00:01', 'Overdue · Fri 15 Jan');
});

test('a task made from a chat message links back to it', async ({ company, signIn }) => {
  const { manager, worker } = await taskTeam(company);
  const group = await startGroup(manager, [worker]);
  const { id } = await (await chatAs(worker)).say(group, 'We are out of tea');
  const path = `/tasks/new?conversationId=${group.id}&messageId=${id}`;
  const page = await signIn(manager, { path });

  await expect(page.getByLabel('Title')).toHaveValue('We are out of tea');
  await press(page, 'Save');
  await press(page, /We are out of tea/);
  await press(page, 'Open the chat message');
  await expect(page).toHaveURL(`/chat/${group.id}?messageId=${id}`);
});

test('a task’s form outlasts the message that it was made from', async ({ company, signIn }) => {
  const { manager, worker } = await taskTeam(company);
  const group = await startGroup(manager, [worker]);
  const { id } = await (await chatAs(manager)).say(group, 'We are out of tea');
  const page = await signIn(worker, { path: `/tasks/new?messageId=${id}` });
  await page.getByLabel('Title').fill('Order oolong');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  const params = { id: group.id, userId: worker.id };
  await manager.call('DELETE /conversations/:id/members/:userId', { params });
  const refusal = page.waitForResponse((reply) => reply.url().endsWith(id) && !reply.ok());
  await page.context().setOffline(false);
  await (await refusal).finished();

  await page.getByLabel('Description').fill('Two boxes');
  await expect(page.getByLabel('Title')).toHaveValue('Order oolong');
});
