import type { NotificationData } from '../../domain/reminders/notification';
import type { Unsubscribe } from '../subscription';
import type { PushHandler } from './pushService';

/** Delivers messages to the newest handler, so that an open session takes over from the headless handler. */
export function createMessageDispatcher() {
  let handlers: PushHandler[] = [];

  function addHandler(handler: PushHandler): Unsubscribe {
    handlers.push(handler);
    return () => {
      handlers = handlers.filter((other) => other !== handler);
    };
  }

  async function dispatchMessage(message: NotificationData): Promise<void> {
    const handler = handlers.at(-1);
    await handler?.(message);
    // A session that opened in the meantime started from a cache that predates the message.
    if (handlers.at(-1) !== handler) await dispatchMessage(message);
  }

  return { addHandler, dispatchMessage };
}
