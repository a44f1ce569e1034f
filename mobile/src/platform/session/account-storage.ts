import type { Account } from '@allone/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { currentAccount } from './store';

export function storageKey({ company, user }: Account, name: string): string {
  return `account/${company.id}/${user.id}/${name}`;
}

/** Text that belongs to the signed-in person. While nobody is, it is empty and drops writes. */
export const accountStorage = {
  async getItem(name: string): Promise<string | null> {
    const account = currentAccount();
    return account && AsyncStorage.getItem(storageKey(account, name));
  },
  async setItem(name: string, value: string): Promise<void> {
    const account = currentAccount();
    if (account) await AsyncStorage.setItem(storageKey(account, name), value);
  },
  async removeItem(name: string): Promise<void> {
    const account = currentAccount();
    if (account) await AsyncStorage.removeItem(storageKey(account, name));
  },
};

export async function wipeAccountStorage(account: Account) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(storageKey(account, ''))));
}
