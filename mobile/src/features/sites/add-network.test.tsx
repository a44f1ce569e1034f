import { screen, waitFor } from '@testing-library/react-native';

import { openApp, press, signInThroughForm, withServer } from '@/testing/app';
import { phone } from '@/testing/phone';

const server = withServer();

test('a network whose name is hidden is added, with its access point, once Location allows', async () => {
  const { id } = await server.addOffice({ wifiNames: [] });
  Object.assign(phone, { locationOn: false, wifi: { ssid: null } });
  openApp(`/sites/${id}`);
  await signInThroughForm(server.hr.credentials);
  await press(/^Add this network/);
  await screen.findByText('Location is switched off');

  Object.assign(phone, { locationOn: true, wifi: { ssid: 'dock-2g', bssid: '3c:84:6a:b:1f:e2' } });
  await press('Retry');
  await screen.findByRole('button', { name: 'Remove dock-2g' });
  await screen.findByRole('button', { name: 'Remove 3c:84:6a:0b:1f:e2' });
  await waitFor(() => expect(screen.queryByText('Add this network')).not.toBeOnTheScreen());
});
