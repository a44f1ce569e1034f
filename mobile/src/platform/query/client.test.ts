import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { ApiError } from '../api/api-error';
import { markStale, queryClient } from './client';

afterEach(() => queryClient.clear());

test.each([
  ['/me', undefined, '/me', true],
  ['/me/devices', undefined, '/me', true],
  ['/media', undefined, '/me', false],
  ['/sites', undefined, '/sites/1', false],
  ['/sites', undefined, '/', true],
  ['/home', ['/tasks'], '/tasks/1', true],
  ['/home', ['/tasks'], '/sites', false],
])(
  '%s, also made from %j, after a change to %s is stale: %s',
  async (path, alsoStaleOn, changed, stale) => {
    await queryClient.fetchQuery({ queryKey: [path], queryFn: () => 1, meta: { alsoStaleOn } });
    await markStale([changed]);

    expect(queryClient.getQueryState([path]).isInvalidated).toBe(stale);
  },
);

test('a reply that was on its way during a change is fetched again', async () => {
  let stored = 'before';
  const observer = new QueryObserver(queryClient, {
    queryKey: ['/sites'],
    queryFn: async () => stored,
  });
  const stop = observer.subscribe(() => undefined);

  stored = 'after';
  await markStale(['/sites']);

  expect(observer.getCurrentResult().data).toBe('after');
  stop();
});

test('a long list that was closed asks for three pages when it opens again', async () => {
  let requests = 0;
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ['/people', 'pages'],
    queryFn: async () => ++requests,
    initialPageParam: 0,
    getNextPageParam: (page) => page,
  });
  const close = observer.subscribe(() => undefined);
  while (requests < 20) await observer.fetchNextPage();
  close();

  requests = 0;
  await observer.refetch();
  expect(requests).toBe(3);
});

test.each([
  ['not_found', undefined],
  ['internal', 'copy'],
])('after a refusal as %s, what is cached and saved is %s', async (code, kept) => {
  const queryKey = ['/documents/1'];
  queryClient.setQueryData(queryKey, 'copy');
  const queryFn = () => Promise.reject(new ApiError('refused', { code, message: 'No' }));
  await queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });

  expect(queryClient.getQueryData(queryKey)).toBe(kept);
});
