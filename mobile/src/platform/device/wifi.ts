import { knownAccessPoint, knownWifiName } from '@allone/domain/sites';
import { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { NetInfo } from './net-info';

export interface Wifi {
  /** `hidden`: on Wi-Fi, but the phone gives its name only with precise Location switched on. */
  status: 'connected' | 'hidden' | 'none' | 'unsupported';
  name: string | null;
  bssid: string | null;
}

/** Asks afresh, since NetInfo keeps what it saw before the permission was granted. */
export async function readWifi(): Promise<Wifi> {
  const [network, details] = await Promise.all([getNetworkStateAsync(), NetInfo.refresh()]);
  return toWifi(details, network.type === NetworkStateType.WIFI);
}

export function watchWifi(listener: (wifi: Wifi) => void): () => void {
  return NetInfo.addEventListener((state) => listener(toWifi(state, false)));
}

function toWifi(state: NetInfoState, isOnWifi: boolean): Wifi {
  if (state.type !== NetInfoStateType.wifi) {
    return { status: isOnWifi ? 'hidden' : 'none', name: null, bssid: null };
  }
  const name = knownWifiName(state.details.ssid);
  return {
    status: name ? 'connected' : 'hidden',
    name,
    bssid: knownAccessPoint(state.details.bssid),
  };
}
