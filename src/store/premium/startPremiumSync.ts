import type { Unsubscribe } from '../../services/subscription';
import type { SessionContext } from '../types';

export function startPremiumSync(_context: SessionContext): Unsubscribe {
  return () => {};
}
