import type { HostInstance } from 'react-native';

import type { Unsubscribe } from '../subscription';

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  timeZone: string;
  uses24HourClock: boolean;
  usesOunces: boolean;
}

export interface DeviceService {
  getLocale(): DeviceLocale;
  createId(): string;
  playHaptic(): void;
  moveScreenReaderFocus(element: HostInstance): void;
  /** Has a screen reader speak all of `message`, even if its focus moves meanwhile. */
  announceWithPriority(message: string): void;
  /** Sets the appearance of system dialogs and the value of `useColorScheme`. */
  setColorScheme(scheme: 'light' | 'dark' | 'auto'): void;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Reads a text file that ships with the app. `assetId` is the default export of the imported file. */
  readTextAsset(assetId: number): Promise<string>;
  /** Calls `listener` for Android's back button, in place of the default navigation. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
  /** Reports each move to the background, and each return from it. */
  subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe;
}
