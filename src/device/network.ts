import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  isOnline(): Promise<boolean>;
  watch(listener: (online: boolean) => void): void;
}

// Connected is enough: a depot's Wi-Fi may reach the server without reaching the internet.
const hasLink = (state: NetworkState) => state.isConnected !== false;

export const network: Network = {
  isOnline: async () => hasLink(await getNetworkStateAsync()),
  watch: (listener) => addNetworkStateListener((state) => listener(hasLink(state))),
};
