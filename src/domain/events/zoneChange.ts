import type { ScheduleSettings } from '../baby/baby';
import { memoizeByReference } from '../memoizeByReference';
import { getScheduleDayAt } from '../schedule/scheduleDay';
import type { SleepContent } from './event';
import type { CombinedSleep } from './sleep';

/** A family switches the zone some time after arriving, so the new one applies from the start of that schedule day. */
function getCurrentZoneStart(settings: ScheduleSettings): number {
  const { timeZoneChangedAt } = settings;
  return timeZoneChangedAt === undefined ? -Infinity : getScheduleDayAt(settings, timeZoneChangedAt).start;
}

/** Returns the sleeps whose clock times in `settings.timeZone` show the baby's routine. */
export function getSleepsSinceZoneChange<T extends SleepContent>(
  sleeps: readonly T[],
  settings: ScheduleSettings,
): T[] {
  const zoneStart = getCurrentZoneStart(settings);
  return sleeps.filter(({ end }) => end === null || end >= zoneStart);
}

const overrideWithStoredKind = memoizeByReference((sleep: CombinedSleep) => ({
  ...sleep,
  isKindOverridden: true,
}));

/** Exempts sleeps in an earlier zone from the nap-or-night rule, which would judge them by the wrong clock. */
export function keepKindsBeforeZoneChange(
  sleeps: readonly CombinedSleep[],
  settings: ScheduleSettings,
): CombinedSleep[] {
  const zoneStart = getCurrentZoneStart(settings);
  return sleeps.map((sleep) =>
    sleep.end !== null && sleep.end < zoneStart ? overrideWithStoredKind(sleep) : sleep,
  );
}
