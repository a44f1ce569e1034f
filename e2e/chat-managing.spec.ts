import { range } from 'es-toolkit';
import { chatAs, startDirect, startGroup } from '../server/src/testing/chat';
import { upload } from '../server/src/testing/files';
import { expect, shot, test } from './support';
import { expectAccessibleDialog } from './support/axe';
import {
  actOn,
  bubble,
  chatRow,
  composerOf,
  hireThree,
  inDialog,
  watchCopies,
  write,
} from './support/chat';
import { button, press } from './support/controls';
import { savedOnDevice } from './support/storage';

test('a group is renamed, added to and handed over, with a dropped file and a copied text', async ({
  company,
  signIn,
}) => {
  const [ana, ben] = await hireThree(company);
  const group = await startGroup(ana, [ben]);
  await (await chatAs(ben)).say(group, 'Gate code 4711');
  const page = await signIn(ana, { path: `/chat/${group.id}`, desktop: true });

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await actOn(page, 'Gate code', 'Copy');
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Gate code 4711');

  const dataTransfer = await page.evaluateHandle(() => {
    const dragged = new DataTransfer();
    dragged.items.add(new File(['Monday'], 'rota.txt', { type: 'text/plain' }));
    return dragged;
  });
  await composerOf(page).dispatchEvent('drop', { dataTransfer });
  await inDialog(page, 'Send').click();
  await expect(bubble(page, 'rota.txt')).toBeVisible();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  await press(page, 'Details');
  await press(page, /^Group name/);
  await page.getByRole('textbox', { name: 'Group name' }).fill('Opening');
  await press(page, 'Save');
  await expect(chatRow(page, 'Opening')).toBeVisible();
  await press(page, 'Add members');
  await page.getByRole('checkbox', { name: /Cleo Park/ }).click();
  await expectAccessibleDialog(page);
  await press(page.getByRole('dialog'), /^Add/);
  await expect(page.getByText('3 members')).toBeVisible();
  await press(page, 'Cleo Park');
  await inDialog(page, 'Make owner').click();
  await expect(page.getByText('Make Cleo Park the owner?')).toBeVisible();
  await inDialog(page, 'Make owner').click();
  await expect(chatRow(page, 'Opening')).toContainText('made Cleo Park the owner');
  await expect(button(page, /^Group name/)).toBeHidden();
  await shot(page, 'chat-handed-over');
});

test('a pinned chat stays on top, the tab leads to unread chats, and search to a new one', async ({
  server,
  company,
  signIn,
}) => {
  const [ana, ben] = await hireThree(company);
  await (await chatAs(ben)).say(await startDirect(ben, ana), 'Far down');
  server.clock.set('2027-01-12T08:01:00+07:00');
  for (const number of range(20)) await startGroup(ana, [ben], `Team ${number}`);
  const page = await signIn(ana, { path: '/chat' });
  await expect(button(page, /^Team/).first()).toBeVisible();
  await expect(chatRow(page, 'Ben Carter')).not.toBeInViewport();

  const tab = page.getByRole('tab', { name: /^Chat/ });
  await tab.click();
  await expect(chatRow(page, 'Ben Carter')).toBeInViewport();
  for (const action of ['Mark as read', 'Pin']) {
    await chatRow(page, 'Ben Carter').click({ button: 'right' });
    await inDialog(page, action).click();
  }
  await expect(chatRow(page, 'Ben Carter')).not.toBeInViewport();
  await tab.click();
  await expect(button(page, 'Search')).toBeInViewport();
  await expect(chatRow(page, 'Ben Carter')).toBeInViewport();
  await expect(chatRow(page, 'Ben Carter')).toHaveAccessibleName(/Pinned/);
  await shot(page, 'chat-pinned');

  await chatRow(page, 'Ben Carter').hover();
  await page.mouse.wheel(200, 0);
  await expect(page.getByText('Mute')).toBeInViewport({ ratio: 1 });
  await page.getByText('Mute').click();
  await expect(chatRow(page, 'Ben Carter')).toHaveAccessibleName(/Muted/);
  await expect(page.getByText('Unpin')).not.toBeInViewport();

  await ana.call('POST /tasks', { body: { title: 'Order badges for Cleo', assigneeId: ana.id } });
  await press(page, 'Search');
  await page.getByRole('searchbox').fill('cleo');
  await expect(button(page, /^Order badges/)).toBeVisible();
  await shot(page, 'chat-search-all');
  await press(page, 'Cleo Park');
  await expect(composerOf(page)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Cleo Park' })).toBeVisible();
});

test('clearing the cache drops what was fetched, and keeps drafts and unsent messages', async ({
  company,
  signIn,
}) => {
  const [ana, ben] = await hireThree(company);
  const group = await startGroup(ben, [ana]);
  const bens = await chatAs(ben);
  await bens.say(group, 'Fetched words');
  const page = await signIn(ana, { path: '/more', desktop: true });
  await expect(button(page, 'Clear cache')).toBeVisible();
  async function openChat() {
    await page.getByRole('tab', { name: /^Chat/ }).click();
    await chatRow(page, 'Launch').click();
  }
  await openChat();
  await expect(composerOf(page)).toBeVisible();
  const copies = await watchCopies(page);
  await bens.say(group, { imageKey: await upload(ben) });
  await expect.poll(copies).toBe(1);
  await expect.poll(() => savedOnDevice(page)).toMatch(/(?=.*Fetched words)(?=.*queryKey)/);

  await page.context().setOffline(true);
  await write(page, 'Unsent words');
  await composerOf(page).fill('Draft words');
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, 'Clear cache');
  await shot(page, 'clear-cache');
  await inDialog(page, 'Clear').click();
  await expect.poll(copies).toBe(0);
  await expect.poll(() => savedOnDevice(page)).not.toMatch(/Fetched words|queryKey/);

  await page.context().setOffline(false);
  await bens.next('message:new', ({ text }) => text === 'Unsent words');
  await openChat();
  await expect(bubble(page, 'Fetched words')).toBeVisible();
  await expect(composerOf(page)).toHaveValue('Draft words');
});
