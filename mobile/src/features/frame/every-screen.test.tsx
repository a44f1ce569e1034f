import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/platform/query';
import { signIn } from '@/platform/session';
import { openApp, withServer } from '@/testing/app';

const server = withServer({ sample: true });

test("every screen renders with the sample company's data", async () => {
  await signIn(server.tour.hr.credentials);

  const broken = [];
  const titles = new Set();
  for (const path of server.tour.paths) {
    openApp(path);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    const crashed = screen.queryByText(/^(Something went wrong|This could not be loaded)$/);
    const [title] = screen.queryAllByRole('heading');
    if (crashed || !title) broken.push(path);
    titles.add(title?.props.children);
    screen.unmount();
  }
  expect(broken).toEqual([]);
  expect([...titles]).toEqual(expect.arrayContaining(['Home', 'Check in', 'Sites', 'Tasks']));
}, 900_000);
