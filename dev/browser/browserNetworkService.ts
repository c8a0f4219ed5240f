import type { NetworkService } from '../../src/services/network/networkService';

export const browserNetworkService: NetworkService = {
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    const reportConnectivity = () => listener(navigator.onLine);
    window.addEventListener('online', reportConnectivity, { signal: controller.signal });
    window.addEventListener('offline', reportConnectivity, { signal: controller.signal });
    reportConnectivity();
    return () => controller.abort();
  },
};
