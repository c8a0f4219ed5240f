import type { PushDevice } from '../../../src/domain/push/device';
import type { NotificationContent } from '../../../src/domain/reminders/notification';

/** Resolves to `unregistered` for a token that will never work again, and rejects on any other failure. */
export type PushSender = (token: string, message: NotificationContent) => Promise<'sent' | 'unregistered'>;

export type PushSenders = Record<PushDevice['platform'], PushSender>;
