import { NetInfo } from './net-info';

/** Reports whether the device has a network, now and at each change. */
export function watchNetwork(listener: (hasNetwork: boolean) => void) {
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
