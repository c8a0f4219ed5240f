import type {
  NotificationChannel,
  NotificationContent,
  NotificationData,
} from '../../domain/reminders/notification';
import type { Unsubscribe } from '../subscription';

/** iOS discards pending notifications beyond this count. */
export const MAX_SCHEDULED_NOTIFICATIONS = 64;

export interface NotificationPermissions {
  /** `undetermined` while the app can still prompt; `denied` once only the system settings can allow it. */
  status: 'granted' | 'denied' | 'undetermined';
  /** Without it, Android delivers a notification up to an hour late. Always true on iOS. */
  canScheduleExactAlarms: boolean;
}

export interface ScheduledNotification extends NotificationContent {
  id: string;
  fireAt: number;
}

export interface NotificationService {
  getPermissions(): Promise<NotificationPermissions>;
  /** Android shows the prompt only after `configureChannels`. */
  requestPermission(): Promise<void>;
  /** Opens Android's "Alarms & reminders" setting, and resolves when the user returns. */
  requestExactAlarms(): Promise<void>;
  /** Creates or renames Android's channels. */
  configureChannels(getChannelName: (channel: NotificationChannel) => string): Promise<void>;
  /** Makes `notifications` the only pending ones. Calls take effect in order. */
  replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Reports each tap once, starting with the last unreported one, such as the tap that launched the app. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
}
