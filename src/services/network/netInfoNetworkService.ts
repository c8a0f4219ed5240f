import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from './networkService';

export const netInfoNetworkService: NetworkService = {
  subscribeToConnectivity(listener) {
    // The reachability probe contacts a third-party host; failed writes are retried without it.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
