import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Network, Random, SettingsStorage } from '../../ports/system';

export const storedSettings: SettingsStorage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  clear: () => AsyncStorage.clear(),
};

export const systemRandom: Random = {
  uuid: randomUUID,
  // Not `getRandomBytes`: in a development build that one may use Math.random.
  bytes: (count) => getRandomValues(new Uint8Array(count)),
};

export const systemNetwork: Network = {
  fetch: (url, init) => fetch(url, init),
  // Connected, not "internet reachable": a rider's own sync server may be on a network with no way out.
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  onChange(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
};
