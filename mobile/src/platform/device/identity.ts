import type { Device } from '@allone/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { isDevice, modelName, osName } from 'expo-device';
import { Platform } from 'react-native';

import { t } from '@/text';

const KEY = 'device-id';

export const isSimulator = () => !isDevice;

export async function describeDevice(): Promise<Device> {
  const id = (await AsyncStorage.getItem(KEY)) ?? randomUUID();
  await AsyncStorage.setItem(KEY, id);

  const platform = Platform.select<Device['platform']>({
    android: 'android',
    ios: 'ios',
    default: 'web',
  });
  const model = platform === 'web' ? t('accounts.browser') : modelName;
  const name = [model, osName].filter(Boolean).join(', ') || platform;
  return { id, name: name.slice(0, 100), platform };
}
