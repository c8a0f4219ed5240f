import { selectIsLogLoaded } from '../store/events/eventSelectors';
import { selectIsOffline } from '../store/sync/syncSelectors';
import { useBabySelector } from './useBaby';

/** True while the first load of the active baby's log is pending. Offline, there is no load to wait for. */
export function useIsLogLoading(): boolean {
  return useBabySelector((state, baby) => !selectIsLogLoaded(state, baby) && !selectIsOffline(state));
}
