import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/** What renews or ends the session: the body of a refresh or a logout. */
export interface Credential {
  refreshToken?: string;
}

const TOKEN_KEY = 'refresh-token';
const MARKER_KEY = 'holds-credential';

export const usesCookie: boolean = false;

export async function readCredential(): Promise<Credential | null> {
  // The iOS keychain outlives a reinstall, and the marker does not.
  if (!(await AsyncStorage.getItem(MARKER_KEY))) {
    await SecureStore.deleteItemAsync(TOKEN_KEY);
    return null;
  }
  const refreshToken = await SecureStore.getItemAsync(TOKEN_KEY);
  return refreshToken ? { refreshToken } : null;
}

export async function saveCredential({ refreshToken = '' }: Credential) {
  await AsyncStorage.setItem(MARKER_KEY, 'yes');
  await SecureStore.setItemAsync(TOKEN_KEY, refreshToken, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function clearCredential() {
  await SecureStore.deleteItemAsync(TOKEN_KEY);
  await AsyncStorage.removeItem(MARKER_KEY);
}
