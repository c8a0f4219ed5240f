export type Unsubscribe = () => void;

/** Receives server-confirmed values. After `onError` the subscription has ended. */
export interface Observer<T> {
  onValue(value: T): void;
  onError(error: unknown): void;
}

export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
