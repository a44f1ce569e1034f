import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';

import { openApp, press, signInThroughForm, withServer } from '@/testing/app';
import { phone } from '@/testing/phone';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const server = withServer();

const standAt = ({ lat, lng }) => (phone.fix = { lat, lng, accuracyM: 5 });

async function openCheckIn(prepare, siteFields = {}) {
  const site = await server.addOffice(siteFields);
  const worker = await server.hire();
  prepare(site);
  openApp();
  await signInThroughForm(worker.credentials);
  await press('Check in');
  const records = async () => (await server.call(worker.id, 'GET /attendance/records')).items;
  return { site, worker, records };
}

test('on a listed Wi-Fi with no GPS fix, check-in succeeds by Wi-Fi', async () => {
  const { worker, records } = await openCheckIn(
    (site) => (phone.wifi = { ssid: site.wifiNames[0] }),
  );
  await screen.findByText('Confirmed by the Wi-Fi network.');
  await press('Check in');

  await screen.findByRole('button', { name: 'Check out' });
  expect(await records()).toMatchObject([{ method: 'wifi', lat: null }]);

  // The token is in the keychain alone, and the password is nowhere.
  const [token] = phone.keychain.values();
  const stored = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(token).toMatch(/^eyJ/);
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(worker.credentials.password);
});

test('a mock location blocks check-in, even on the listed Wi-Fi, and the attempt is kept', async () => {
  const { worker, records } = await openCheckIn(({ lat, lng, wifiNames: [ssid] }) => {
    phone.fix = { lat, lng, accuracyM: 5, mocked: true };
    phone.wifi = { ssid };
  });
  await screen.findByText('Mock location detected');
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();

  const { date } = await server.call(worker.id, 'GET /attendance/status');
  await waitFor(async () => {
    const { punches } = await server.call(worker.id, 'GET /attendance/day', { query: { date } });
    expect(punches).toMatchObject([{ direction: 'in', refusal: 'mock' }]);
  });
  expect(await records()).toEqual([]);
});

test('a denied permission is explained, with a link to Settings', async () => {
  await openCheckIn(() => {
    phone.permission = { status: 'denied', granted: false };
    phone.wifi = { ssid: null };
  });
  await screen.findByText('Location permission is needed');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test.each([
  ['Location is switched off', { locationOn: false }],
  [
    'Precise location is needed',
    { permission: { status: 'granted', granted: true, android: { accuracy: 'coarse' } } },
  ],
])('where the phone hides its Wi-Fi name, the screen says "%s"', async (advice, state) => {
  await openCheckIn(() => Object.assign(phone, state, { wifi: { ssid: null } }));
  await screen.findByText(advice);
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

test('a refused check-in and one that succeeds each feel different', async () => {
  notificationAsync.mockClear();
  const elsewhere = { addressRanges: ['203.0.113.9'], requireNetwork: true };
  const { site } = await openCheckIn(standAt, elsewhere);
  await screen.findByText('You are at Head office');
  await press('Check in');
  await screen.findByText(/Join its Wi-Fi, and switch off any VPN/);
  expect(notificationAsync.mock.calls).toEqual([['error']]);

  const relaxed = { params: { id: site.id }, body: { requireNetwork: false } };
  await server.call(server.hr.id, 'PATCH /sites/:id', relaxed);
  await press('Retry');
  await screen.findByRole('button', { name: 'Check out' });
  expect(notificationAsync.mock.calls).toEqual([['error'], ['success']]);
});

test('a simulator is told to use a real phone, and HR hears of it', async () => {
  phone.isDevice = false;
  await openCheckIn(standAt);
  await screen.findByText('Simulator detected');
  screen.getByText('Use the app on a real phone.');
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();

  await waitFor(async () => {
    const { items } = await server.call(server.hr.id, 'GET /attendance/exceptions');
    expect(items).toMatchObject([{ flags: ['mock_blocked'] }]);
  });
});
