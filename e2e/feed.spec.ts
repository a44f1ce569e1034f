import { imageFile, upload } from '../server/src/testing/files';
import { expect, shot, test } from './support';
import { expectAccessibleDialog } from './support/axe';
import { button, press } from './support/controls';
import { chooseFiles } from './support/files';

test('a post with images survives a failed upload, and is then seen and deleted', async ({
  company,
  signIn,
}) => {
  const page = await signIn(company.hr, { path: '/feed' });
  await expect(page.getByText('Welcome your colleagues')).toBeVisible();
  await page.getByRole('button', { name: 'Write the first post' }).click();
  const post = button(page, 'Post');
  await post.click();
  await expect(page.getByText('Write something, or add an image')).toBeVisible();

  const addImages = page.getByRole('button', { name: 'Add images' });
  await page.getByRole('textbox', { name: 'Text' }).fill('Our <b>new</b> canteen');
  await chooseFiles(addImages, [{ name: 'notes.jpg', bytes: Buffer.from('text') }]);
  await expect(page.getByText('notes.jpg could not be read as an image')).toBeVisible();
  const colours = ['teal', 'coral', 'gold', 'plum', 'grey'];
  await chooseFiles(
    addImages,
    await Promise.all(colours.map((colour) => imageFile({ colour, width: 2400, height: 1200 }))),
  );
  await expect(page.getByText('4 of 4 images')).toBeVisible();

  let uploads = 0;
  await page.route('**/api/media?*', (route) =>
    ++uploads === 3 ? route.abort() : route.continue(),
  );
  await post.click();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await shot(page, 'compose');
  await post.click();

  await expect(page.getByRole('article')).toContainText('Our <b>new</b> canteen');
  const stored = await company.db().selectFrom('media').select('width').execute();
  expect(stored).toEqual(Array(4).fill({ width: 1920 }));

  await page.getByRole('button', { name: 'Image 2 of 4' }).click();
  const gallery = page.getByRole('dialog');
  await expect(gallery.getByRole('img', { name: 'Image 2 of 4' })).toBeVisible();
  await expectAccessibleDialog(page);
  await shot(page, 'gallery');
  await page.keyboard.press('ArrowRight');
  await expect(gallery.getByRole('img', { name: 'Image 3 of 4' })).toBeVisible();
  await press(gallery, 'Close');

  await press(page, 'Delete post');
  await press(page, 'Delete');
  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('a reaction, and a comment written offline, reach the author’s inbox', async ({
  company,
  signIn,
}) => {
  const author = await company.hire({ fullName: 'Lina Okafor' });
  const imageUrls = await Promise.all([1, 2, 3].map(() => upload(author)));
  await author.call('POST /posts', { body: { text: 'Tasting on Friday', imageUrls } });
  const page = await signIn(await company.hire({ fullName: 'Tom Becker' }));
  const requests = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname.split('/').at(-1)));
  await page.getByRole('tab', { name: 'Feed' }).click();

  await page.getByRole('checkbox', { name: 'Like' }).click();
  await page.getByRole('checkbox', { name: 'Love' }).click();
  await expect(page.getByRole('checkbox', { name: 'Love, 1' })).toBeChecked();
  await expect(button(page, 'Delete post')).toHaveCount(0);
  await page.getByRole('button', { name: 'Comments' }).click();
  await expect(page.getByText('No comments yet')).toBeVisible();
  await expect(page.getByRole('article').locator('img')).toHaveCount(3);
  expect(requests.filter((name) => ['links', 'content'].includes(name)).join()).toBe(
    'links,content,content,content',
  );

  const inbox = await signIn(author, { path: '/notifications' });
  await expect(inbox.getByText('Nothing new')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('textbox').fill('I will be there');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('I will be there')).toBeVisible();
  await shot(page, 'post');
  await page.context().setOffline(false);

  const notification = button(inbox, /^Unread, Tom Becker commented/);
  await expect(notification).toContainText('Tasting on Friday');
  await shot(inbox, 'notifications');
  await notification.click();
  await expect(inbox.getByText('I will be there')).toBeVisible();
  await expect(inbox.getByRole('checkbox', { name: 'Love, 1' })).not.toBeChecked();
  await expect.poll(() => author.call('GET /notifications/unread')).toEqual({ count: 0 });

  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Comments, 1' })).toBeVisible();
});
