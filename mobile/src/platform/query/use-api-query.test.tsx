import { notifyManager, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { call } from '../api/call';
import { queryClient, refreshAll } from './client';
import { withData } from './results';
import { useApiQuery } from './use-api-query';

jest.mock('../api/call', () => ({ call: jest.fn() }));

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

afterEach(() => queryClient.clear());

const useSites = () => useApiQuery('GET /sites');
function useOtherData() {
  const query = useQuery({ queryKey: ['other'], queryFn: call });
  return withData(query, query.data?.id);
}

test.each([useSites, useOtherData])(
  '%p tells of a failure that nothing has asked about',
  async (useRequest) => {
    call.mockRejectedValue(new Error('Refused'));
    const { result } = renderHook(
      () => {
        const query = useRequest();
        return { data: query.data, query };
      },
      { wrapper },
    );

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await waitFor(() => expect(result.current.query.error?.message).toBe('Refused'));
  },
);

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
