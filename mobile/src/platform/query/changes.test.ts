import { InfiniteQueryObserver } from '@tanstack/react-query';

import { refetchChanged } from './changes';
import { queryClient } from './client';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

test.each([
  [1, 121],
  [50, 650],
])('a minute of changes to an open list of %i pages costs %i calls', async (pages, expected) => {
  let calls = 0;
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ['/tasks', 'pages'],
    queryFn: async () => ++calls,
    initialPageParam: 0,
    getNextPageParam: (page) => page,
  });
  const close = observer.subscribe(() => undefined);
  await observer.refetch();
  while (calls < pages) await observer.fetchNextPage();

  calls = 0;
  for (let change = 0; change < 600; change++) {
    refetchChanged(['/tasks']);
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(10_000);
  expect(calls).toBe(expected);
  close();
});
