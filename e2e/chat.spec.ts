import { randomBytes } from 'node:crypto';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { chatAs, startDirect, startGroup } from '../server/src/testing/chat';
import { imageFile, upload } from '../server/src/testing/files';
import { expect, shot, test } from './support';
import {
  actOn,
  attach,
  bubble,
  chatRow,
  composerOf,
  hireThree,
  inDialog,
  watchCopies,
  write,
} from './support/chat';
import { button, press } from './support/controls';
import { saveFile } from './support/files';
import { savedOnDevice } from './support/storage';

test('two people talk: drafts, replies, reactions, edits, recalls and files', async ({
  company,
  signIn,
}) => {
  const [ana, ben] = await hireThree(company);
  const anas = await signIn(ana, { path: '/chat' });
  const bens = await signIn(ben, { path: '/chat', desktop: true });

  await press(anas, 'Start a chat');
  await press(anas, 'New chat');
  await anas.getByRole('radio', { name: /Ben Carter/ }).click();
  await composerOf(anas).fill('See <b>this</b> at example.com/plan');
  await press(anas, 'Back');
  await expect(chatRow(anas, 'Ben Carter')).toContainText('[Draft]');
  await anas.reload();
  await chatRow(anas, 'Ben Carter').click();
  await press(anas, 'Send');

  await expect(chatRow(bens, 'Ana Silva')).toHaveAccessibleName(/1 unread message/);
  await chatRow(bens, 'Ana Silva').click();
  await expect(bubble(bens, 'See <b>this</b>').getByRole('link')).toHaveText('example.com/plan');
  await expect(bens.getByText('Unread messages')).toBeVisible();
  await expect(anas.getByText('Read', { exact: true })).toBeVisible();

  await actOn(bens, 'See <b>', 'Reply');
  await expect(composerOf(bens)).toBeFocused();
  await bens.keyboard.type('Looks');
  await expect(anas.getByText('Ben Carter is typing…')).toBeVisible();
  await bens.keyboard.press('Shift+Enter');
  await bens.keyboard.type('god');
  await bens.keyboard.press('Enter');
  await expect(bubble(anas, 'god')).toContainText('See <b>this</b>');
  await expect(bens.getByText('Read', { exact: true })).toBeVisible();

  await actOn(bens, 'god', 'Edit');
  await composerOf(bens).fill('Looks good');
  await bens.keyboard.press('Enter');
  await actOn(anas, 'Looks good', 'React with 👍');
  await expect(bens.getByRole('checkbox', { name: '👍 1' })).toBeVisible();
  await expect(anas.getByText(/^Edited/)).toBeVisible();

  await attach(anas, 'File', {
    name: 'rota.html',
    bytes: Buffer.from('<script>alert(1)</script>'),
  });
  await inDialog(anas, 'Send').click();
  const download = bens.waitForEvent('download');
  await bubble(bens, 'rota.html').getByRole('button').click();
  expect((await download).suggestedFilename()).toBe('rota.html');

  const { bytes } = await imageFile({ width: 900, height: 600 });
  await composerOf(bens).evaluate(
    (field, content) => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(
        new File([new Uint8Array(content)], 'pasted.jpg', { type: 'image/jpeg' }),
      );
      field.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
    },
    [...bytes],
  );
  await press(bens, 'Send');
  await expect(button(anas, 'Photo from Ben Carter')).toBeVisible();
  await shot(anas, 'chat-direct');
  await press(anas, 'Photo from Ben Carter');
  await expect(button(anas, 'Zoom in')).toBeVisible();
  await press(anas, 'Close');

  await actOn(anas, /^See <b>.*plan$/, 'Recall');
  await inDialog(anas, 'Recall').click();
  await expect(bens.getByText('A message from Ana Silva was recalled')).toBeVisible();
  await expect(bubble(bens, 'Looks good')).toContainText('Message recalled');
  await expect.poll(() => savedOnDevice(bens)).not.toContain('example.com');
});

test('a group is made, used and managed, and leaves nothing with a removed member', async ({
  company,
  signIn,
}) => {
  const [ana, ben] = await hireThree(company);
  const anas = await signIn(ana, { path: '/chat' });
  const bens = await signIn(ben, { path: '/more' });

  await press(anas, 'Start a chat');
  await press(anas, 'New group');
  await anas.getByRole('checkbox', { name: /Ben Carter/ }).click();
  await anas.getByRole('checkbox', { name: /Cleo Park/ }).click();
  await press(anas, 'Next');
  await anas.getByLabel('Group name').fill('Launch');
  await press(anas, 'Create');
  await expect(anas.getByRole('heading', { name: 'Launch (3)' })).toBeVisible();

  await composerOf(anas).pressSequentially('Secret plan for @');
  await shot(anas, 'chat-mention');
  await expect(anas.getByRole('searchbox')).toBeFocused();
  await inDialog(anas, 'Ben Carter').click();
  await expect(composerOf(anas)).toBeFocused();
  await press(anas, 'Send');
  await expect(bens.getByText('Ana Silva in Launch')).toBeVisible();
  await bens.getByRole('tab', { name: 'Chat, 1 new item' }).click();
  await expect(chatRow(bens, 'Launch')).toContainText('[Mentioned]');
  await chatRow(bens, 'Launch').click();

  await press(anas, 'Read by 1 of 2');
  await expect(anas.getByRole('dialog')).toContainText(/Ben CarterRead.*Cleo ParkNot read yet/);
  await press(anas, 'Close');
  await actOn(anas, 'Secret plan', 'Forward');
  await inDialog(anas, 'Launch').click();
  await inDialog(anas, 'Forward').click();
  await expect(bens.getByText(/^Forwarded/)).toBeVisible();

  await press(anas, 'Details');
  await anas
    .getByRole('button', { name: /^Announcement/ })
    .last()
    .click();
  await anas.getByRole('textbox', { name: 'Announcement' }).fill('Doors open at nine');
  await press(anas, 'Save');
  await expect(button(bens, 'Announcement: Doors open at nine')).toBeVisible();
  await anas.getByRole('switch', { name: /^Mute/ }).click();
  await expect(anas.getByRole('switch', { name: /^Mute/ })).toBeChecked();
  await shot(anas, 'chat-details');

  await composerOf(bens).fill('A secret draft');
  await expect.poll(() => savedOnDevice(bens)).toContain('Secret plan');
  await press(anas, 'Ben Carter');
  await inDialog(anas, 'Remove from group').click();
  await inDialog(anas, 'Remove').click();
  await expect(bens.getByText('This chat is not available')).toBeVisible();
  await expect.poll(() => savedOnDevice(bens)).not.toMatch(/secret|Launch|Doors/i);

  await press(anas, 'Leave group');
  await inDialog(anas, 'Leave group').click();
  await expect(anas).toHaveURL(/\/chat$/);
  await expect(chatRow(anas, 'Launch')).toBeHidden();
});

test('somebody removed and added again while offline keeps nothing from before', async ({
  company,
  signIn,
}) => {
  const [ana, ben] = await hireThree(company);
  const group = await startGroup(ana, [ben]);
  const page = await signIn(ben, { path: `/chat/${group.id}` });
  await expect(composerOf(page)).toBeVisible();
  const copies = await watchCopies(page);
  const anas = await chatAs(ana);
  await anas.say(group, { imageKey: await upload(ana) });
  await anas.say(group, 'Secret plan');
  await attach(page, 'Photos', await imageFile());
  await press(page, 'Send');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expect(page.getByRole('article').locator('img')).toHaveCount(2);
  await expect.poll(copies).toBe(2);
  await actOn(page, 'Secret plan', 'Reply');
  await composerOf(page).fill('My own words');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  const params = { id: group.id, userId: ben.id };
  await ana.call('DELETE /conversations/:id/members/:userId', { params });
  await ana.call('POST /conversations/:id/members', { params, body: { memberIds: [ben.id] } });
  await anas.say(group, 'Welcome back');
  await page.context().setOffline(false);

  await expect(bubble(page, 'Welcome back')).toBeVisible();
  await expect(page.getByText(/Secret plan|Replying/)).toHaveCount(0);
  await expect.poll(copies).toBe(0);
  await expect.poll(() => savedOnDevice(page)).not.toMatch(/Secret|photo\.jpg/);
  await expect(composerOf(page)).toHaveValue('My own words');
});

test.describe('with a low rate limit', () => {
  test.use({ serverOptions: { env: { RATE_LIMIT_SCALE: '0.2' } } });

  test('refusals are shown, nothing typed is lost, and sign-out wipes the chats', async ({
    server,
    company,
    signIn,
  }) => {
    const [ana, ben] = await hireThree(company);
    const direct = await startDirect(ana, ben);
    const page = await signIn(ana, { path: `/chat/with/${ben.id}` });

    await write(page, 'long '.repeat(900));
    await expect(page.getByRole('alert')).toHaveText(/4,499 characters long. Use at most 4,000/);
    await expect(composerOf(page)).toHaveValue('long '.repeat(900));
    await composerOf(page).clear();
    await attach(page, 'File', { name: 'film.mp4', bytes: Buffer.alloc(25 * 1024 * 1024 + 1) });
    await expect(page.getByText('The file is larger than 25 MB')).toBeVisible();

    // A photo is shrunk first, so it takes a PNG of noise to stay over the limit.
    const raw = { width: 1920, height: 1920, channels: 4 } as const;
    const noise = sharp(randomBytes(1920 * 1920 * 4), { raw }).png({ compressionLevel: 0 });
    const scan = await saveFile({ name: 'scan.png', bytes: await noise.toBuffer() });
    await press(page, 'Attach');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Photos');
    await composerOf(page).fill('Here is the scan');
    await (await chooser).setFiles(scan);
    await expect(page.getByText('The image is larger than 10 MB')).toBeVisible();
    await expect(composerOf(page)).toHaveValue('Here is the scan');
    await expect(button(page, /^Remove/)).toHaveCount(0);

    const elsewhere = await chatAs(ana);
    await Promise.all(range(60).map((number) => elsewhere.say(direct, `Flood ${number}`)));
    await write(page, 'One too many');
    await expect(page.getByText(/^Not sent: Too many requests/)).toBeInViewport();
    await shot(page, 'chat-failed');
    server.clock.set('2027-01-12T08:01:00+07:00');
    await press(page, 'Retry');
    await expect(page.getByText(/^Not sent/)).toBeHidden();
    await expect.poll(() => savedOnDevice(page)).toMatch(/\/chat":.*One too many/);

    await composerOf(page).fill('Half a thought');
    await page.goto('/more');
    await press(page, 'Sign out');
    await inDialog(page, 'Sign out').click();
    await expect(page).toHaveURL(/sign-in/);
    await expect.poll(() => savedOnDevice(page)).not.toMatch(/Flood|too many|thought|Ben Carter/);
  });
});
