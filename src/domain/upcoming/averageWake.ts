import { mean } from 'es-toolkit/math';

import { listDatesUntil } from '../amount/calendarDays';
import { sliceSleeps } from '../amount/sliceSleeps';
import type { ScheduleSettings } from '../baby/baby';
import type { ClassifiedSleep } from '../events/sleep';
import { getSleepsSinceZoneChange } from '../events/zoneChange';
import { isBedtimeBlock, isMorningBlock } from '../schedule/planContext';
import { getScheduleDay, type ScheduleDay } from '../schedule/scheduleDay';
import { getSleepBlocks } from '../schedule/sleepBlocks';
import { parseClockTime, wrapMinuteOfDay, type CalendarDate } from '../time/calendar';
import { DAY_MINUTES, DAY_MS } from '../time/duration';
import { getMinuteOfDay } from '../time/zonedTime';

const AVERAGED_DAY_COUNT = 7;

export interface AverageWake {
  /** Within 12 hours of `wakeTime`, so it can be below 0 or above 1439. */
  minuteOfDay: number;
  /** The number of logged mornings. With none, `minuteOfDay` is the `wakeTime` setting. */
  dayCount: number;
}

/** Returns null when the night is unlogged, still running, or logged only up to a night waking. */
function findMorningWake(sleeps: readonly ClassifiedSleep[], day: ScheduleDay): number | null {
  const blocks = getSleepBlocks(sliceSleeps(sleeps, { start: day.start - DAY_MS / 2, end: day.end }));
  const lastNightBlock = blocks.findLast((block) => block.kind === 'night' && !isBedtimeBlock(block, day));
  return lastNightBlock && isMorningBlock(lastNightBlock, day) ? lastNightBlock.end : null;
}

/** Averages the clock times of the morning wakes on the 7 dates up to `lastDate`. */
export function getAverageWake(
  settings: ScheduleSettings,
  sleeps: readonly ClassifiedSleep[],
  lastDate: CalendarDate,
): AverageWake {
  const usualMinute = parseClockTime(settings.wakeTime);
  const earliestMinute = usualMinute - DAY_MINUTES / 2;
  const currentZoneSleeps = getSleepsSinceZoneChange(sleeps, settings);
  const minutes = listDatesUntil(lastDate, AVERAGED_DAY_COUNT)
    .flatMap((date) => findMorningWake(currentZoneSleeps, getScheduleDay(settings, date)) ?? [])
    .map(
      (wake) => earliestMinute + wrapMinuteOfDay(getMinuteOfDay(wake, settings.timeZone) - earliestMinute),
    );
  return {
    minuteOfDay: minutes.length > 0 ? Math.round(mean(minutes)) : usualMinute,
    dayCount: minutes.length,
  };
}
