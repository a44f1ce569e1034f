import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { queryClient } from '@/platform/query';
import { signIn, signOut } from '@/platform/session';
import { openApp, press, withServer } from '@/testing/app';
import { filesIn } from '@/testing/disk';
import { List } from '@/ui/list';

const server = withServer();

// The library's stand-in would invent the bytes, also with no server.
jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, to) => {
  to.write(new Uint8Array((await axios.get(url, { responseType: 'arraybuffer' })).data));
  return to;
});

async function addBook(title, colours) {
  const pageUrls = await Promise.all(colours.map((colour) => server.uploadImage(colour)));
  const { id } = await server.call(server.hr.id, 'POST /books', { body: { title, pageUrls } });
  return { id, pageKeys: pageUrls };
}

const keptCount = () => filesIn(Paths.document).length;

/** The file from which the reader draws a page. */
async function fileOf(label) {
  await screen.findByLabelText(label);
  const images = screen.UNSAFE_getAllByType(Image);
  return new File(images.find(({ props }) => props.accessibilityLabel === label).props.source.uri);
}

test('an opened book is read offline until it leaves the shelf or its reader signs out', async () => {
  const handbook = await addBook('Handbook', ['red', 'green', 'blue', 'black', 'white', 'grey']);
  const leaflet = await addBook('Leaflet', ['pink']);
  await signIn((await server.hire()).credentials);

  openApp(`/library/${handbook.id}`);
  await waitFor(() => expect(keptCount()).toBe(6));
  await press('Next');
  screen.unmount();
  openApp(`/library/${leaflet.id}`);
  await waitFor(() => expect(keptCount()).toBe(7));
  await server.call(server.hr.id, 'DELETE /books/:id', { params: { id: leaflet.id } });
  await waitFor(() => expect(keptCount()).toBe(6));
  screen.unmount();

  // The server is away, the system has emptied the cache, and no reply is remembered.
  await server.close();
  for (const file of filesIn(Paths.cache)) file.delete();
  queryClient.clear();

  openApp('/library');
  // With no layout, a list draws no rows.
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(List).props.items).toMatchObject([{ title: 'Handbook' }]),
  );
  screen.unmount();
  openApp(`/library/${handbook.id}`);
  for (let page = 2; page < 6; page++) {
    await screen.findByText(`Page ${page} of 6`);
    await press('Next');
  }
  const last = await fileOf('Page 6 of 6');
  expect(last.uri).toContain(handbook.pageKeys[5]);
  expect(last.size).toBeGreaterThan(0);

  await act(signOut);
  expect(keptCount()).toBe(0);
});
