import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { openApp, press, signInThroughForm, withServer } from '@/testing/app';
import { phone } from '@/testing/phone';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-device', () => ({
  get isDevice() {
    return require('@/testing/phone').phone.isDevice;
  },
}));

const server = withServer();

async function openCheckInAt(siteFields) {
  const { id, lat, lng } = await server.addOffice(siteFields);
  phone.fix = { lat, lng, accuracyM: 5 };
  openApp();
  await signInThroughForm((await server.hire()).credentials);
  await press('Check in');
  return id;
}

test('a refused check-in and one that succeeds each feel different', async () => {
  const id = await openCheckInAt({ addressRanges: ['203.0.113.9'], requireNetwork: true });
  await screen.findByText('You are at Head office');
  await press('Check in');
  await screen.findByText(/Join its Wi-Fi, and switch off any VPN/);
  expect(notificationAsync.mock.calls).toEqual([['error']]);

  const relaxed = { params: { id }, body: { requireNetwork: false } };
  await server.call(server.hr.id, 'PATCH /sites/:id', relaxed);
  await press('Retry');
  await screen.findByRole('button', { name: 'Check out' });
  expect(notificationAsync.mock.calls).toEqual([['error'], ['success']]);
});

test('a simulator is told to use a real phone, and HR hears of it', async () => {
  phone.isDevice = false;
  await openCheckInAt();
  await screen.findByText('Simulator detected');
  screen.getByText('Use the app on a real phone.');
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();

  await waitFor(async () => {
    const { items } = await server.call(server.hr.id, 'GET /attendance/exceptions');
    expect(items).toMatchObject([{ flags: ['mock_blocked'] }]);
  });
});
