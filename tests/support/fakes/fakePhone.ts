import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { HostInstance } from 'react-native';

import type { DeviceLocale } from '../../../src/services/device/deviceService';

export function createEmitter<T>(initialValue: T) {
  const listeners = new Set<(value: T) => void>();
  let current = initialValue;
  return {
    getValue: () => current,
    setValue(value: T) {
      current = value;
      [...listeners].forEach((listener) => listener(value));
    },
    subscribeToChanges(listener: (value: T) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createMemoryStorage() {
  const rows = new Map<string, string>();
  return {
    rows,
    getItem: async (key: string) => rows.get(key) ?? null,
    setItem: async (key: string, value: string) => void rows.set(key, value),
    removeItem: async (key: string) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
  };
}

/** The services that a phone provides, with controls and records for tests. */
export function createFakePhone(initialNow: number, localeFields: Partial<DeviceLocale> = {}) {
  const time = createEmitter(initialNow);
  const connectivity = createEmitter(true);
  const foreground = createEmitter(true);
  const backButton = createEmitter<void>(undefined);
  const device = {
    locale: {
      languageTags: ['en-GB'],
      timeZone: 'UTC',
      uses24HourClock: true,
      usesOunces: false,
      ...localeFields,
    },
    hapticCount: 0,
    settingsOpenCount: 0,
    sharedTexts: [] as string[],
    openedUrls: [] as string[],
    announcements: [] as string[],
    focusedElements: [] as HostInstance[],
    colorScheme: 'auto',
    getLocale: (): DeviceLocale => device.locale,
    createId: (): string => randomUUID(),
    playHaptic: (): void => void device.hapticCount++,
    moveScreenReaderFocus: (element: HostInstance): void => void device.focusedElements.push(element),
    announceWithPriority: (message: string): void => void device.announcements.push(message),
    setColorScheme: (scheme: string): void => void (device.colorScheme = scheme),
    shareText: async (text: string): Promise<void> => void device.sharedTexts.push(text),
    openUrl: async (url: string): Promise<void> => void device.openedUrls.push(url),
    openSystemSettings: async (): Promise<void> => void device.settingsOpenCount++,
    // Under Jest an imported asset is its file path.
    readTextAsset: async (assetId: number): Promise<string> => readFileSync(assetId, 'utf8'),
    subscribeToBackButton: backButton.subscribeToChanges,
    pressBackButton: backButton.setValue,
    subscribeToAppState: foreground.subscribeToChanges,
    setIsForeground: foreground.setValue,
  };

  return {
    device,
    clock: { getNow: time.getValue, setNow: time.setValue },
    storage: createMemoryStorage(),
    network: {
      setIsOnline: connectivity.setValue,
      subscribeToConnectivity(listener: (isOnline: boolean) => void) {
        listener(connectivity.getValue());
        return connectivity.subscribeToChanges(listener);
      },
    },
  };
}
