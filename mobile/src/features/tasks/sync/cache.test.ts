import { queryClient } from '@/platform/query';

import { dropFromLists, findInLists } from './cache';

afterEach(() => queryClient.clear());

test('a task that is gone leaves the cached lists, which become no fresher for it', () => {
  const key = ['/tasks', 'pages', { view: 'mine' }];
  const items = ['gone', 'kept'].map((id) => ({ id, updatedAt: '2027-01-12T01:00:00Z' }));
  queryClient.setQueryData(key, { pages: [{ items }], pageParams: [null] }, { updatedAt: 5 });

  dropFromLists('gone');

  expect(['gone', 'kept'].map(findInLists)).toEqual([undefined, items[1]]);
  expect(queryClient.getQueryState(key).dataUpdatedAt).toBe(5);
});
