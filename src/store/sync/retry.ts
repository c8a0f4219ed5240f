import { SECOND_MS } from '../../domain/time/duration';
import type { Observer, Unsubscribe } from '../../services/subscription';

const MAX_RETRY_DELAY_MS = 8 * SECOND_MS;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, (SECOND_MS / 2) * 2 ** failureCount);
}

/** Subscribes, and subscribes again after each error with a growing delay. */
export function subscribeWithRetry<T>(
  subscribe: (observer: Observer<T>) => Unsubscribe,
  listener: (value: T) => void,
): Unsubscribe {
  let isActive = true;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const observer: Observer<T> = {
    onValue(value) {
      failureCount = 0;
      listener(value);
    },
    onError() {
      if (!isActive) return;
      clearTimeout(timer);
      timer = setTimeout(() => {
        unsubscribe();
        unsubscribe = subscribe(observer);
      }, getRetryDelayMs(failureCount++));
    },
  };
  let unsubscribe = subscribe(observer);

  return () => {
    isActive = false;
    clearTimeout(timer);
    unsubscribe();
  };
}
