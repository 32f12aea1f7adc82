import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Network } from '@/core/ports/delivery';

export const network: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  onChange(listener) {
    let last = '';
    const subscription = addNetworkStateListener(({ isConnected, type }) => {
      // Android also reports every change of signal strength.
      const current = `${isConnected} ${type}`;
      if (current !== last) listener(isConnected !== false);
      last = current;
    });
    return () => subscription.remove();
  },
};
