import type { Unsubscribe } from '../services/subscription';
import type { AppStore, RootState } from './types';

/** Calls `listener` with the selected value now and whenever its identity changes. */
export function observeStore<T>(
  store: AppStore,
  selectValue: (state: RootState) => T,
  listener: (value: T) => void,
): Unsubscribe {
  let current = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const next = selectValue(store.getState());
    if (next === current) return;
    current = next;
    listener(next);
  });
  listener(current);
  return unsubscribe;
}
