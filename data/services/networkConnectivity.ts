import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '@/domain/services/Connectivity';

export function networkConnectivity(): Connectivity {
  const online = createStore(() => true);
  const take = ({ isConnected }: NetworkState): void =>
    online.setState(isConnected !== false, true);
  addNetworkStateListener(take);
  void getNetworkStateAsync().then(take);
  return online;
}
