import type { Unsubscribe } from '../subscription';

export interface NetworkService {
  /** Reports the current connectivity and every later change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
