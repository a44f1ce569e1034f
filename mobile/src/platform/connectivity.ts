import { create } from 'zustand';

import { watchNetwork } from './device/network';

interface Connectivity {
  /** The device has some network. */
  hasNetwork: boolean;
  /** The latest evidence, from the device, a call or the socket, says that the server answers. */
  reachable: boolean;
}

const useConnectivity = create<Connectivity>(() => ({ hasNetwork: true, reachable: true }));

watchNetwork((hasNetwork) => {
  if (hasNetwork === useConnectivity.getState().hasNetwork) return;
  useConnectivity.setState({ hasNetwork, reachable: hasNetwork });
});

export function reportReachable(reachable: boolean) {
  useConnectivity.setState({ reachable });
}

export function useIsOffline(): boolean {
  return useConnectivity((state) => !state.reachable);
}

export function hasNetwork(): boolean {
  return useConnectivity.getState().hasNetwork;
}

export function onNetworkChange(listener: (hasNetwork: boolean) => void): () => void {
  return useConnectivity.subscribe((state, before) => {
    if (state.hasNetwork !== before.hasNetwork) listener(state.hasNetwork);
  });
}
