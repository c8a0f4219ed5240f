import { useMemo } from 'react';

import { buildInsights, type Insights } from '../../domain/insights/insights';
import { MINUTE_MS } from '../../domain/time/duration';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useAppSelector } from '../../hooks/useStore';
import { selectDiapers, selectFeedings, selectSleeps } from '../../store/events/eventSelectors';
import { selectVolumeUnit } from '../../store/preferences/preferenceSelectors';
import { selectNow } from '../../store/runtime/runtimeSlice';

/** Finished days need no finer clock, and midnight falls on a quarter hour in every time zone. */
const CLOCK_STEP_MS = 15 * MINUTE_MS;

/** Computes during render and not in a selector, so that logging costs nothing while this tab is hidden. */
export function useInsights(dayCount: number): Insights | null {
  const settings = useBaby();
  const sleeps = useBabySelector(selectSleeps);
  const feedings = useBabySelector(selectFeedings);
  const diapers = useBabySelector(selectDiapers);
  const volumeUnit = useAppSelector(selectVolumeUnit);
  const now = useAppSelector((state) => Math.floor(selectNow(state) / CLOCK_STEP_MS) * CLOCK_STEP_MS);
  return useMemo(
    () => buildInsights({ settings, sleeps, feedings, diapers, volumeUnit, now }, dayCount),
    [settings, sleeps, feedings, diapers, volumeUnit, now, dayCount],
  );
}
