import { z } from 'zod/v3';

/** The ids of Android's notification channels. On iOS, `silent` omits the sound. */
export const NOTIFICATION_CHANNELS = ['reminders', 'caregivers', 'silent'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export const notificationDataSchema = z.object({ babyId: z.string() });

/** The part of a notification that the app reads back. */
export type NotificationData = z.infer<typeof notificationDataSchema>;

/** A local reminder or a push message, in its recipient's language. */
export interface NotificationContent {
  title: string;
  body: string;
  channel: NotificationChannel;
  data: NotificationData;
}
