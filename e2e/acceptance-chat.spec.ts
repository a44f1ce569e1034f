import { startDirect } from '../server/src/testing/chat';
import { imageFile } from '../server/src/testing/files';
import { expect, shot, test } from './support';
import { attach, bubble, chatRow, queuedFileCount, savedOnDevice, write } from './support/chat';

test.use({ serviceWorkers: 'allow' });

test('9. Offline chat', async ({ company, signIn }) => {
  const ana = await company.hire({ fullName: 'Ana Silva' });
  const ben = await company.hire({ fullName: 'Ben Carter' });
  const { id } = await startDirect(ana, ben);
  const anas = await signIn(ana, { path: `/chat/${id}` });
  const bens = await signIn(ben, { path: '/chat' });
  const marked = (state: string) => anas.getByText(state, { exact: true });
  await expect(anas.getByText('No messages yet')).toBeVisible();
  await anas.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => savedOnDevice(anas)).toContain('Ben Carter');

  await anas.context().setOffline(true);
  await attach(anas, 'Photos', await imageFile({ width: 800, height: 500 }));
  await expect(anas.getByRole('button', { name: /^Remove/ })).toBeVisible();
  await write(anas, 'The gate is locked');
  await write(anas, 'I will wait outside');
  await expect(marked('Sending')).toHaveCount(3);
  await expect.poll(async () => (await savedOnDevice(anas)).match(/\/outbox\//g)).toHaveLength(3);

  await anas.reload();
  await expect(anas.getByText(/^Offline/)).toBeVisible();
  await expect(marked('Sending')).toHaveCount(3);
  await expect(anas.getByRole('img', { name: 'photo.jpg' })).toBeVisible();
  await shot(anas, 'chat-offline');

  await anas.context().setOffline(false);
  await expect(marked('Sent')).toHaveCount(3);
  await expect(marked('Sending')).toHaveCount(0);
  await expect.poll(() => queuedFileCount(anas)).toBe(0);

  await expect(bens.getByRole('tab', { name: 'Chat, 3 new items' })).toBeVisible();
  await chatRow(bens, 'Ana Silva').click();
  await expect(bens.getByRole('button', { name: 'Photo from Ana Silva' })).toBeVisible();
  await expect(bubble(bens, 'I will wait outside')).toBeVisible();
  await expect(marked('Read')).toHaveCount(3);
  const { items } = await ben.call('GET /conversations/:id/messages', { params: { id } });
  expect(items.map(({ text }) => text)).toEqual([
    'I will wait outside',
    'The gate is locked',
    null,
  ]);
});
