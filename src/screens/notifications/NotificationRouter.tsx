import { useEffect } from 'react';

import { useIsSheetOpen } from '../../components/overlays/SheetProvider';
import { useServices } from '../../hooks/useServices';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { navigationRef, openTab } from '../../navigation/routes';
import { setActiveBaby } from '../../store/babies/babiesSlice';
import { selectBabies } from '../../store/babies/babySelectors';
import type { AppStore } from '../../store/types';

function openBabyToday(store: AppStore, babyId: string) {
  // Until the navigator is ready there is nothing to close: it opens on Today.
  if (navigationRef.isReady()) {
    openTab('Today');
    // A form with unsaved input has kept its screen open, and must not save that input to another baby.
    if (navigationRef.getRootState()?.index !== 0) return;
  }
  if (selectBabies(store.getState()).some((baby) => baby.id === babyId))
    store.dispatch(setActiveBaby(babyId));
}

/** Opens a baby's Today when the user taps a notification about that baby. */
export function NotificationRouter() {
  const { notifications } = useServices();
  const store = useAppStore();
  const hasBaby = useAppSelector((state) => selectBabies(state).length > 0);
  // Switching babies discards an open sheet's input, so the tap stays unreported until the sheet closes.
  const canRoute = !useIsSheetOpen() && hasBaby;

  useEffect(() => {
    if (canRoute) return notifications.subscribeToTaps(({ babyId }) => openBabyToday(store, babyId));
  }, [canRoute, notifications, store]);

  return null;
}
