import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking, Share } from 'react-native';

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
  async shareText(text) {
    await Share.share({ message: text });
  },
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  subscribeToAppState(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
