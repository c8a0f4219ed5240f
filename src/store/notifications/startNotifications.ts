import type { Unsubscribe } from '../../services/subscription';
import type { SessionContext } from '../types';

export function startNotifications(_context: SessionContext): Unsubscribe {
  return () => {};
}
