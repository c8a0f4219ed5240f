import { Asset } from 'expo-asset';

import type { DeviceService } from '../../src/services/device/deviceService';
import { expoDeviceService } from '../../src/services/device/expoDeviceService';
import { readPreviewSettings } from './previewSettings';

export const browserDeviceService: DeviceService = {
  ...expoDeviceService,
  getLocale: () => ({ ...expoDeviceService.getLocale(), ...readPreviewSettings().locale }),
  subscribeToBackButton: () => () => {},
  // Every visibility event counts, so that a test can announce changed preview settings.
  subscribeToAppState(listener) {
    const reportVisibility = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', reportVisibility);
    return () => document.removeEventListener('visibilitychange', reportVisibility);
  },
  playHaptic: () => {},
  moveScreenReaderFocus: () => {},
  announceWithPriority: () => {},
  setColorScheme: () => {},
  shareText: (text) => navigator.clipboard.writeText(text),
  openSystemSettings: async () => console.info('A phone opens the system settings here.'),
  readTextAsset: async (assetId) => (await fetch(Asset.fromModule(assetId).uri)).text(),
};
