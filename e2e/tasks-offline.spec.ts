import { editTask, taskTeam } from '../server/src/testing/task-team';
import { expect, shot, test } from './support';
import { button, press } from './support/controls';
import { savedOnDevice } from './support/storage';

const items = (page) => page.getByRole('checkbox', { name: /^(Shelves|Cellar|Van)$/ });

test.use({ serviceWorkers: 'allow' });

async function goOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => savedOnDevice(page)).toContain('the stock');
  await page.reload();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).first()).toBeVisible();
}

async function comment(page, text) {
  await page.getByLabel('Write a comment').fill(text);
  await press(page, 'Send');
  await expect(page.getByLabel('Write a comment')).toHaveValue('');
}

test('two people’s edits both survive a restart, and no comment doubles', async ({
  company,
  signIn,
}) => {
  const { manager, worker, assign } = await taskTeam(company);
  const { id } = await assign({ checklist: [{ text: 'Shelves' }, { text: 'Cellar' }] });
  const workers = await signIn(worker, { path: '/tasks' });
  const managers = await signIn(manager, { path: `/tasks/${id}` });
  await Promise.all([workers, managers].map(goOffline));

  await press(workers, /Count the stock/);
  await press(workers, 'Start');
  await workers.getByRole('tab', { name: '25%' }).click();
  await items(workers).first().click();
  await comment(workers, 'No signal down here');
  await workers.reload();
  await expect(items(workers).first()).toBeChecked();
  await expect(workers.getByText('Waiting to send')).toHaveCount(2);
  await shot(workers, 'task-waiting');

  await press(managers, 'Edit');
  await managers.getByLabel('Title').fill('Count all stock');
  await items(managers).last().click();
  await managers.getByRole('textbox', { name: 'Add an item' }).fill('Van');
  await press(managers, 'Save');
  await expect(managers.getByRole('heading', { name: 'Count all stock' })).toBeVisible();

  // The server stores the comment, but its reply never arrives.
  await workers
    .context()
    .route('**/api/comments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  for (const page of [workers, managers]) await page.context().setOffline(false);
  for (const page of [workers, managers]) {
    await expect(page.getByText('Waiting to send')).toHaveCount(0);
    await expect(page.getByRole('heading', { name: 'Count all stock' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Checklist · 2 of 3' })).toBeVisible();
    await expect(page.getByRole('tab', { name: '25%' })).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByText('No signal down here')).toHaveCount(1);
  }
  const query = { parentType: 'task' };
  const stored = await manager.call('GET /comments/:parentId', {
    params: { parentId: id },
    query,
  });
  expect(stored.items).toHaveLength(1);
});

test('a refused edit keeps its text, and what was queued behind it goes on', async ({
  company,
  signIn,
}) => {
  const { manager, worker, assign } = await taskTeam(company);
  const task = await assign();
  const page = await signIn(worker, { path: '/tasks' });
  await goOffline(page);

  await press(page, /Count the stock/);
  await page.getByLabel('Add an item').fill('Look behind the boiler');
  await page.keyboard.press('Enter');
  await press(page, 'Back');
  await press(page, 'New task');
  await page.getByLabel('Title').fill('Buy a torch');
  await press(page, 'Save');
  await press(page, /Buy a torch.*Waiting to send/);
  await press(page, 'Start');
  await comment(page, 'With batteries');
  await press(page, 'Back');

  await editTask(manager, task, { status: 'cancelled' });
  await page.context().setOffline(false);
  await expect(page.getByText('1 change was not saved')).toBeVisible();
  await press(page, /Buy a torch.*In progress$/);
  await expect(button(page, 'Options for the comment by Minh Tran')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Show');
  await expect(page.getByText('This task is cancelled and can no longer be changed')).toBeVisible();
  await expect(page.getByText('Look behind the boiler')).toBeVisible();
  await shot(page, 'task-refused');
  await press(page, 'Discard');
  await button(page.getByRole('dialog').last(), 'Discard').click();
  await expect(page.getByText('1 change was not saved')).toBeHidden();
});

test('the late reply to a resent edit does not hide what changed since', async ({
  server,
  company,
  signIn,
}) => {
  const { manager, worker, assign } = await taskTeam(company);
  const task = await assign();
  const page = await signIn(worker, { path: `/tasks/${task.id}` });
  const renamed = page.getByRole('heading', { name: 'Count all stock' });

  // The server stores the edit, and the reply is lost until the app has seen a later one.
  let repliesAreLost = true;
  await page.context().route(`**/api/tasks/${task.id}`, async (route) => {
    if (route.request().method() !== 'PATCH' || !repliesAreLost) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await press(page, 'Start');
  await expect(page.getByText('Minh Tran started it')).toBeVisible();
  server.clock.advance(1000);
  await editTask(manager, task, { title: 'Count all stock' });
  await expect(renamed).toBeVisible();

  repliesAreLost = false;
  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  await expect(renamed).toBeVisible();
});

test('a series that was stopped too late says so', async ({ server, company, signIn }) => {
  const { manager, assign } = await taskTeam(company);
  const { id } = await assign({ dueAt: '2027-01-12', repeat: 'daily' });
  server.clock.set('2027-01-12T23:59:00+07:00');
  const page = await signIn(manager, { path: `/tasks/${id}` });
  await goOffline(page);
  await press(page, 'Stop');
  await press(page, 'Stop repeating');
  await expect(page.getByText('Waiting to send')).toBeVisible();

  server.clock.set('2027-01-13T00:00:00+07:00');
  await server.sweep();
  await page.context().setOffline(false);
  await press(page, 'Show');
  await expect(page.getByText(/^This task no longer repeats/)).toBeVisible();
});
