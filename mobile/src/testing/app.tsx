import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { join } from 'node:path';

import { chooseServer } from '@/platform/device/server-address';
import { signOut } from '@/platform/session';
import { startPlatform } from '@/platform/start';

import { resetPhone } from './phone';
import { forkServer } from './server';

// Long, because it only has to catch a hang on a busy machine.
configure({ asyncUtilTimeout: 60_000 });

/** Gives each test of the file a real server, and leaves the phone signed out afterwards. */
export function withServer(options = {}) {
  const server = {};
  beforeAll(() => void Object.assign(server, forkServer()));
  afterAll(() => server.exit());
  beforeEach(async () => {
    // Replies and events come from a real server whenever they like, outside any act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    Object.assign(server, await server.start(options));
    await startPlatform();
    await chooseServer(server.url);
  });
  afterEach(async () => {
    await act(signOut);
    resetPhone();
    await server.close();
  });
  return server;
}

/** Renders the whole app with its real routes. (`renderRouter` would fake the sockets' timers.) */
export function openApp(location = '/') {
  render(<ExpoRoot context={getMockContext(join(__dirname, '../app'))} location={location} />);
}

export async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function signInThroughForm({ companyCode, login, password }) {
  fireEvent.changeText(await screen.findByLabelText('Company code'), companyCode);
  fireEvent.changeText(screen.getByLabelText('ID or e-mail'), login);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
}
