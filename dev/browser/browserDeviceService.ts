import { Asset } from 'expo-asset';

import type { DeviceService } from '../../src/services/device/deviceService';
import { expoDeviceService } from '../../src/services/device/expoDeviceService';
import { readPreviewSettings } from './previewSettings';

export const browserDeviceService: DeviceService = {
  ...expoDeviceService,
  getLocale: () => ({ ...expoDeviceService.getLocale(), ...readPreviewSettings().locale }),
  subscribeToBackButton: () => () => {},
  playHaptic: () => {},
  shareText: (text) => navigator.clipboard.writeText(text),
  openSystemSettings: async () => console.info('A phone opens the system settings here.'),
  readTextAsset: async (assetId) => (await fetch(Asset.fromModule(assetId).uri)).text(),
};
