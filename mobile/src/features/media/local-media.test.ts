import { mediaUrl } from '@allone/domain/media';
import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';

import { discardPicked } from '@/platform/device/files/picked';
import { endSession } from '@/platform/session/lifecycle';
import { useSession } from '@/platform/session/store';
import { filesIn } from '@/testing/disk';

import { linkTo } from './links';
import { forgetCachedMedia, forgetMedia, localMedia } from './local-media';

jest.mock('./links', () => ({ linkTo: jest.fn() }));

function pickInto(folderName) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, 'photo.jpg');
  file.write('picture');
  return { file: { uri: file.uri, name: file.name, type: 'image/jpeg' } };
}

test('a download that was under way at a removal does not stay', async () => {
  let giveLink;
  linkTo
    .mockReturnValueOnce(new Promise((resolve) => (giveLink = resolve)))
    .mockRejectedValueOnce(new Error('No longer a member'));
  const downloading = localMedia(mediaUrl('secret'));
  await waitFor(() => expect(linkTo).toHaveBeenCalled());

  forgetCachedMedia();
  giveLink('link');

  await expect(downloading).rejects.toThrow('No longer a member');
  expect(filesIn(Paths.cache)).toEqual([]);
});

test('nor does the download of a file that was recalled meanwhile', async () => {
  linkTo.mockResolvedValueOnce('link');
  const downloading = localMedia(mediaUrl('recalled'));
  forgetMedia([mediaUrl('recalled')]);

  await expect(downloading).rejects.toThrow();
  expect(filesIn(Paths.cache)).toEqual([]);
});

test("the pickers' copies go once sent, or at sign-out, and nothing else does", async () => {
  const [sent, foreign] = [pickInto('DocumentPicker'), pickInto('Camera')];
  pickInto('ImagePicker');
  pickInto('ImageManipulator');
  discardPicked(sent);
  discardPicked(foreign);
  expect(filesIn(Paths.cache)).toHaveLength(3);

  useSession.setState({ account: { company: { id: 'company' }, user: { id: 'ana' } } });
  await endSession('signed_out');
  expect(filesIn(Paths.cache).map(({ uri }) => uri)).toEqual([foreign.file.uri]);
});
