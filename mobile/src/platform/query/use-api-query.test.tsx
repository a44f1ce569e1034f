import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { call } from '../api/call';
import { queryClient, refreshAll } from './client';
import { useApiQuery } from './use-api-query';
import { withData } from './with-data';

jest.mock('../api/call', () => ({ call: jest.fn() }));

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

afterEach(() => queryClient.clear());

test('a failure reaches a screen whose content has not yet asked about one', async () => {
  call.mockRejectedValue(new Error('Refused'));
  const { result } = renderHook(
    () => {
      const query = useApiQuery('GET /sites');
      return { data: query.data, query };
    },
    { wrapper },
  );

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await waitFor(() => expect(result.current.query.error?.message).toBe('Refused'));
});

test('a refetch that brings nothing new draws nothing', async () => {
  call.mockResolvedValue({ items: [] });
  let renders = 0;
  const { result } = renderHook(
    () => {
      renders++;
      const query = useApiQuery('GET /sites');
      const { data, isSuccess } = withData(query, query.data?.items);
      return { data, isSuccess };
    },
    { wrapper },
  );
  await waitFor(() => expect(result.current).toEqual({ data: [], isSuccess: true }));

  renders = 0;
  await act(async () => {
    await refreshAll();
    await new Promise((resolve) => notifyManager.schedule(resolve));
  });
  expect(renders).toBe(0);
});
