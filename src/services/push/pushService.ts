import type { NotificationData } from '../../domain/reminders/notification';
import type { Unsubscribe } from '../subscription';

/** In the background, the system keeps the app running until the promise settles. */
export type PushHandler = (message: NotificationData) => Promise<void>;

export interface PushService {
  /** Stores this device's token for the signed-in user. It never prompts, and stays pending while offline. */
  register(): Promise<'registered' | 'denied'>;
  /** Of the subscribed handlers, only the newest receives messages. */
  onMessage(handler: PushHandler): Unsubscribe;
  /** Invalidates this device's token and, while its user is still signed in, removes it from the server. */
  unregister(): Promise<void>;
}
