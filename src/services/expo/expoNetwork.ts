import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { NetworkService, NetworkType } from '../services';

/** Every connection other than mobile data, Ethernet for example, counts as Wi-Fi. */
function toNetworkType({ type }: NetworkState): NetworkType {
  if (type === NetworkStateType.NONE) return 'none';
  return type === NetworkStateType.CELLULAR ? 'cellular' : 'wifi';
}

export const expoNetwork: NetworkService = {
  getType: async () => toNetworkType(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(toNetworkType(state)));
    return () => subscription.remove();
  },
};
