import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand';
import type { Connectivity } from './services';

export function createDeviceConnectivity(): Connectivity {
  const isOnlineStore = createStore(() => true);

  function updateIsOnline({ isConnected, isInternetReachable }: NetworkState): void {
    isOnlineStore.setState(isConnected !== false && isInternetReachable !== false);
  }

  void getNetworkStateAsync().then(updateIsOnline);
  addNetworkStateListener(updateIsOnline);
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
