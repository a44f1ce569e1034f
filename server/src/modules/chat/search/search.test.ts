import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { chatAs, startDirect, startGroup } from '#testing/chat';
import { setUp } from '#testing/vitest';
import { selectBehind } from './index-messages';

test('search ignores case and accents, reads unspaced scripts and follows edits', async () => {
  const { company, hr, clock } = await setUp();
  const ben = await company.hire();
  const [direct, group] = [await startDirect(hr, ben), await startGroup(hr, [ben])];
  const socket = await chatAs(hr);
  const first = await socket.say(direct, 'Họp với Đức lúc 9 giờ');
  await socket.say(group, '明天下午开会');
  clock.set('2027-01-12T09:00:00+07:00');
  await socket.say(group, 'DUC is late');
  const search = (q, more?) => ben.call('GET /messages', { query: { q, ...more } });
  const find = async (q, more?) => (await search(q, more)).items.map(({ text }) => text);

  expect(await find('đức')).toEqual(['DUC is late', 'Họp với Đức lúc 9 giờ']);
  expect(await find('duc', { conversationId: group.id })).toEqual(['DUC is late']);
  expect(await find('下午')).toEqual(['明天下午开会']);
  expect(await find('%')).toEqual([]);
  const { nextCursor: cursor } = await search('duc', { limit: 1 });
  expect(await find('duc', { cursor })).toEqual(['Họp với Đức lúc 9 giờ']);

  await hr.call('PATCH /messages/:id', { params: { id: first.id }, body: { text: 'Họp với Mai' } });
  expect([await find('hop duc'), await find('mai hop')]).toEqual([[], ['Họp với Mai']]);
});

test('the sweep has the index catch up with what a stop left out', async () => {
  const { server, company, hr } = await setUp({ onDisk: true });
  const chat = await startDirect(hr, await company.hire());
  const socket = await chatAs(hr);
  await server
    .app()
    .features.find((feature) => feature.events?.['message:send'])
    .stop();
  await Promise.all(range(100).map((number) => socket.say(chat, `Parcel ${number}`)));
  await server.restart();
  const behind = () => selectBehind(company.db()).execute();
  expect(await behind()).toHaveLength(1);

  await server.sweep();
  await expect.poll(behind).toEqual([]);
  const { items } = await hr.call('GET /messages', { query: { q: 'parcel', limit: 200 } });
  expect(items).toHaveLength(100);
});
