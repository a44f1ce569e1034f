import { expect, test } from 'vitest';
import { t } from '../mobile/src/text';
import { notificationSubjects } from '../server/src/modules/notifications/index';
import { setUp } from '../server/src/testing/vitest';

test('the app has words for every kind of notification that the server sends', async () => {
  const { server } = await setUp();
  const kinds = notificationSubjects.providers(server).flatMap((source) => source.kinds);
  expect(kinds).toContain('feed.recognised');
  const wordsFor = (kind) => t(kind.replace('.', '.notifications.'), { defaultValue: 'none' });
  expect(kinds.filter((kind) => wordsFor(kind) === 'none')).toEqual([]);
});
