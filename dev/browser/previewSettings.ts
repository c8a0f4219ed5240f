import type { DeviceLocale } from '../../src/services/device/deviceService';

export const PREVIEW_SETTINGS_KEY = 'naptide-preview';

/** What a phone's system would decide. Tests and screenshots set it through `localStorage`. */
export interface PreviewSettings {
  clockOffsetMs?: number;
  locale?: Partial<DeviceLocale>;
  notificationPermission?: 'granted' | 'denied' | 'undetermined';
  canScheduleExactAlarms?: boolean;
  /** Skips connection resets, for a simulated foreground event that only changes the locale. */
  shouldKeepConnection?: boolean;
  isDevPanelHidden?: boolean;
}

export function readPreviewSettings(): PreviewSettings {
  return JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}');
}
