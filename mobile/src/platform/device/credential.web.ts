import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Credential } from './credential';

// The token is in a cookie that scripts cannot see, so all that is kept is that there is one.
const MARKER_KEY = 'holds-credential';

export const usesCookie = true;

export async function readCredential(): Promise<Credential | null> {
  return (await AsyncStorage.getItem(MARKER_KEY)) ? {} : null;
}

export function saveCredential() {
  return AsyncStorage.setItem(MARKER_KEY, 'yes');
}

export function clearCredential() {
  return AsyncStorage.removeItem(MARKER_KEY);
}
