import type { Account } from '@allone/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { storageKey } from '../session/account-storage';
import { removeFile } from './kept-files';
import type { OutboxItem, OutboxStorage } from './types';

/** A key for each item, so that one write is small and two browser tabs overwrite nothing. */
export function deviceStorage(account: Account): OutboxStorage {
  const prefix = storageKey(account, 'outbox/');
  return {
    async load() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries = await AsyncStorage.multiGet(keys);
      return entries.flatMap(([, saved]) => (saved ? [JSON.parse(saved) as OutboxItem] : []));
    },
    save: (item) => AsyncStorage.setItem(prefix + item.id, JSON.stringify(item)),
    async remove(item) {
      await AsyncStorage.removeItem(prefix + item.id);
      await Promise.all(item.files.map((file) => removeFile(account.user.id, file)));
    },
  };
}
