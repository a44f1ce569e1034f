import { bringTo, taskTeam } from '../server/src/testing/task-team';
import { expect, shot, test } from './support';

test('6. Task completion', async ({ company, signIn }) => {
  const { manager, worker, assign } = await taskTeam(company);
  const task = await assign({ dueAt: '2027-01-11', progress: 60 });
  await bringTo(worker, task, 'review');
  const dashboard = await signIn(company.hr, { path: '/dashboard' });
  await expect(dashboard.getByLabel(/^Overdue tasks: 1\b/)).toBeVisible();

  const page = await signIn(manager, { path: '/tasks' });
  await page.getByRole('button', { name: 'Waiting for my review: 1' }).click();
  await page.getByRole('button', { name: /Count the stock.*Overdue/ }).click();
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
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Nothing is waiting for your review')).toBeVisible();
});
