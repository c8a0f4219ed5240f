import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, Appearance, AppState, BackHandler, Linking, Share } from 'react-native';

import type { DeviceService } from './deviceService';

export const expoDeviceService: DeviceService = {
  getLocale() {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTags: locales.map((locale) => locale.languageTag),
      timeZone: calendar.timeZone ?? 'UTC',
      uses24HourClock: calendar.uses24hourClock ?? true,
      usesOunces: locales[0].measurementSystem === 'us',
    };
  },
  createId: randomUUID,
  playHaptic: () => void impactAsync(ImpactFeedbackStyle.Medium),
  moveScreenReaderFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  announceWithPriority: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: 'high' }),
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  async shareText(text) {
    await Share.share({ message: text });
  },
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  async readTextAsset(assetId) {
    // A release build needs no network here: Android copies its embedded resource into the cache directory.
    const { localUri } = await Asset.fromModule(assetId).downloadAsync();
    if (localUri === null) throw new Error(`asset ${assetId} has no localUri after downloadAsync`);
    return new File(localUri).text();
  },
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  subscribeToAppState(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // On iOS the app keeps running while `inactive`, under a system dialog or Control Centre.
      if (state === 'inactive') return;
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
