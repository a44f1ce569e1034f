import { screen, waitFor } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';

import { queryClient } from '@/platform/query';
import { signIn } from '@/platform/session';
import { openApp, withServer } from '@/testing/app';

const server = withServer({ sample: true });

test("every screen renders with the sample company's data", async () => {
  await signIn(server.tour.hr.credentials);

  const broken = [];
  const titles = {};
  // This one redirects in its own time, which would carry over into the screen after it.
  const paths = sortBy(server.tour.paths, [(path) => Number(path.startsWith('/chat/with/'))]);
  for (const path of paths) {
    openApp(path);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    const crashed = screen.queryByText(
      /^(Something went wrong|This could not be loaded|This is not available)$/,
    );
    const [title] = screen.queryAllByRole('heading');
    if (crashed || !title) broken.push(path);
    titles[path] = title?.props.children;
    screen.unmount();
  }
  expect(broken).toEqual([]);
  expect(titles).toMatchObject({
    '/': 'Home',
    '/check-in': 'Check in',
    '/sites': 'Sites',
    '/tasks': 'Tasks',
  });
}, 900_000);
