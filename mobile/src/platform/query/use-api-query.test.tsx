import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { queryClient } from './client';
import { useApiQuery } from './use-api-query';

jest.mock('../api/call', () => ({ call: () => Promise.reject(new Error('Refused')) }));

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

afterEach(() => queryClient.clear());

test('a failure reaches a screen whose content has not yet asked about one', async () => {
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
