import { useEffect, useState } from 'react';

import type { Offer } from '../../domain/premium/plans';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/runtime/runtimeSlice';

/** Loads the store's prices, and tries again when the connection returns. */
export function useOffers() {
  const { billing } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failedAttemptIndex, setFailedAttemptIndex] = useState<number | null>(null);

  useEffect(() => {
    if (isOnline && !offers) billing.getOffers().then(setOffers, () => setFailedAttemptIndex(attemptIndex));
  }, [billing, isOnline, offers, attemptIndex]);

  return {
    offers,
    isOnline,
    hasFailed: failedAttemptIndex === attemptIndex,
    reloadOffers: () => setAttemptIndex(attemptIndex + 1),
  };
}
