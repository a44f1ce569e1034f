import { mediaUrl } from '@allone/domain/media';
import { waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { range } from 'es-toolkit';

import { localMedia } from '@/features/media';
import { accountStorage } from '@/platform/session';
import { openSession } from '@/platform/session/lifecycle';
import { filesIn } from '@/testing/disk';

import { forgetDroppedCopies } from './copies';
import { syncWhileSignedIn } from './session';
import { chatStore } from './store';

jest.mock('@/features/media/links', () => ({ linkTo: async () => 'link' }));

const messages = range(32).map((seq) => ({ seq, attachment: { url: mediaUrl(`photo${seq}`) } }));
const withCopies = () =>
  filesIn(Paths.cache)
    .map(({ name }) => Number(name.match(/\d+/)))
    .sort((a, b) => a - b);
const hold = (held) => chatStore.setState({ timelines: { launch: { messages: held } } });

test('a photo’s copy goes with its message: at a restart, a recall or a jump', async () => {
  const session = { account: { company: { id: 'company' }, user: { id: 'ana' } } };
  syncWhileSignedIn({});
  await openSession(session);
  chatStore.setState({ conversations: { launch: { id: 'launch' } } });
  hold(messages);
  await Promise.all(messages.map(({ attachment }) => localMedia(attachment.url)));
  await waitFor(async () => expect(await accountStorage.getItem('chat')).toContain('photo31'), {
    timeout: 60_000,
  });
  expect(withCopies()).toEqual(range(32));

  const saved = await accountStorage.getItem('chat');
  chatStore.setState(chatStore.getInitialState());
  await accountStorage.setItem('chat', saved);
  await openSession(session);
  expect(withCopies()).toEqual(range(2, 32));

  chatStore.subscribe(forgetDroppedCopies);
  hold([...messages.slice(2, 31), { seq: 31, attachment: null }]);
  expect(withCopies()).toEqual(range(2, 31));
  hold(messages.slice(20, 31));
  expect(withCopies()).toEqual(range(20, 31));
});
