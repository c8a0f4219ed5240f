import type { Unsubscribe } from '../../services/subscription';
import type { SessionContext } from '../types';

export function startStageTracking(_context: SessionContext): Unsubscribe {
  return () => {};
}
