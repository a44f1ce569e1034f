import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildSettings } from './build-settings';
import { clearCredential } from './credential';

const KEY = 'server-address';

let address = buildSettings.serverUrl ?? '';

export const canChooseServer: boolean = true;

/** Such as `https://work.example.com`. Empty until one is built in or chosen. */
export function serverAddress(): string {
  return address;
}

export async function restoreServerAddress() {
  address = (await AsyncStorage.getItem(KEY)) ?? address;
}

export async function chooseServer(typed: string) {
  const bare = typed.trim().replace(/\/+$/, '');
  const chosen = /^https?:\/\//i.test(bare) ? bare : `https://${bare}`;
  if (chosen === address) return;
  // One server's token must never be sent to another.
  await clearCredential();
  await AsyncStorage.setItem(KEY, chosen);
  address = chosen;
}
