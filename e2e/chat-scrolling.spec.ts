import { range } from 'es-toolkit';
import { chatAs, startGroup } from '../server/src/testing/chat';
import { upload } from '../server/src/testing/files';
import { expect, shot, test } from './support';
import { bubble, chatRow, hireThree, watchCopies, write } from './support/chat';
import { button, press } from './support/controls';

/** Ben has written so many messages to Ana's group, and she has read some of them. */
async function fillGroup(company, { written, read, textOf }) {
  const [ana, ben, cleo] = await hireThree(company);
  const group = await startGroup(ben, [ana, cleo]);
  const bens = await chatAs(ben);
  const benSays = (text) => bens.say(group, text);
  const [first] = await Promise.all(range(1, written + 1).map((number) => benSays(textOf(number))));
  await (await chatAs(ana)).send('message:read', { conversationId: group.id, seq: read });
  return { ana, ben, benSays, first };
}

test('long history keeps its place, and a search result opens at the message', async ({
  company,
  signIn,
}) => {
  const textOf = (number) => (number === 30 ? 'Họp với Đức' : `Parcel ${number}.`);
  const { ana, benSays } = await fillGroup(company, { written: 200, read: 180, textOf });

  const page = await signIn(ana, { path: '/chat' });
  await chatRow(page, 'Launch').click();
  await expect(page.getByText('Unread messages')).toBeInViewport();
  await press(page, /new messages$/);
  await expect(bubble(page, 'Parcel 200.')).toBeInViewport();
  await benSays('Followed');
  await expect(bubble(page, 'Followed')).toBeInViewport();

  // The next page is held back, to see that its arrival moves nothing.
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/messages?cursor=*', (route) => released.then(() => route.continue()));
  await page.mouse.move(180, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(bubble(page, 'Parcel 161.')).toBeInViewport({ timeout: 300 });
  }).toPass();
  const topOf = async () => Math.round((await bubble(page, 'Parcel 163.').boundingBox()).y / 10);
  const before = await topOf();
  release();
  await expect(bubble(page, 'Parcel 160.')).toBeAttached();
  await benSays('Not followed');
  await expect(button(page, '1 new message')).toBeVisible();
  await expect.poll(topOf).toBe(before);
  expect(await page.getByRole('article').count()).toBeLessThan(40);

  await press(page, 'Details');
  await expect(page.getByText('3 members')).toBeVisible();
  await press(page, 'Back');
  await expect.poll(topOf).toBe(before);

  await press(page, 'Back');
  await press(page, 'Search');
  await page.getByRole('searchbox').fill('duc hop');
  await expect(button(page, /Họp với Đức/)).toBeVisible();
  await shot(page, 'chat-search');
  await press(page, /Họp với Đức/);
  await expect(bubble(page, 'Họp với Đức')).toBeInViewport();
  await shot(page, 'chat-found');
  await write(page, 'Back to now');
  await expect(bubble(page, 'Back to now')).toBeInViewport();
  await expect(bubble(page, 'Not followed')).toBeInViewport();
});

test('on a slow phone, sending shows the message, and the chat then follows the next', async ({
  server,
  company,
  signIn,
}) => {
  const textOf = (number) => `Parcel ${number} ${'is on its way '.repeat(number % 7)}`;
  const { ana, benSays } = await fillGroup(company, { written: 60, read: 58, textOf });
  server.clock.advance(10 * 60_000);

  const page = await signIn(ana, { path: '/chat' });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await chatRow(page, 'Launch').click();
  await expect(bubble(page, 'Parcel').first()).toBeAttached();
  await write(page, 'Thank you');
  await expect(bubble(page, 'Thank you')).toBeInViewport();
  await expect(page.getByText('Sent', { exact: true })).toBeInViewport();
  await benSays('Followed');
  await expect(bubble(page, 'Followed')).toBeInViewport();
});

test('a jump far up the history leaves no copy of the photo that was on screen', async ({
  company,
  signIn,
}) => {
  const textOf = (number) => `Parcel ${number}.`;
  const { ana, ben, benSays, first } = await fillGroup(company, { written: 60, read: 60, textOf });
  const page = await signIn(ana, { path: '/chat' });
  await chatRow(page, 'Launch').click();
  await expect(bubble(page, 'Parcel').first()).toBeAttached();
  const copies = await watchCopies(page);
  await benSays({ imageKey: await upload(ben), replyToId: first.id });
  await expect.poll(copies).toBe(1);

  await page
    .getByRole('article')
    .getByRole('button', { name: /Parcel/ })
    .click();
  await expect(bubble(page, 'Parcel 2.')).toBeInViewport();
  // A download that the jump set off is over by the time that this has arrived.
  await benSays('Later');
  await expect(button(page, '1 new message')).toBeVisible();
  expect(await copies()).toBe(0);
});
