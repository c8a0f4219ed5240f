import { getScheduleRule, isNewbornRule } from '../age/ageRule';
import type { ScheduleSettings } from '../baby/baby';
import { getLatestNapEnd } from '../schedule/projection';
import { getScheduleDayAfterWake, getScheduleDayAt, type ScheduleDay } from '../schedule/scheduleDay';
import { addMinutes, getMinutesBetween } from '../time/duration';
import type { SleepContent, SleepKind } from './event';
import type { ClassifiedSleep } from './sleep';

const NIGHT_RESUME_MINUTES = 30;
const MAX_EVENING_NAP_MINUTES = 60;
const MAX_BEDTIME_LEAD_MINUTES = 60;
const MAX_OPEN_MINUTES: Record<SleepKind, number> = { nap: 5 * 60, night: 15 * 60 };

interface SleepContext {
  settings: ScheduleSettings;
  day: ScheduleDay;
  /** End of the latest earlier night sleep. */
  lastNightEnd: number;
  hasMorningWake: boolean;
  nextStart: number;
  now: number;
}

function isEveningNap({ start, end }: SleepContent, { day, nextStart }: SleepContext): boolean {
  return (
    end !== null &&
    end < day.bedWindowEnd &&
    getMinutesBetween(start, end) <= MAX_EVENING_NAP_MINUTES &&
    getMinutesBetween(end, nextStart) >= NIGHT_RESUME_MINUTES
  );
}

function isTooLateForNap(start: number, { settings, day }: SleepContext): boolean {
  if (getMinutesBetween(start, day.bedWindowStart) > MAX_BEDTIME_LEAD_MINUTES) return false;
  const rule = getScheduleRule(settings, day.date);
  return !isNewbornRule(rule) && start >= Math.min(getLatestNapEnd({ day, rule }), day.bedWindowStart);
}

/** True while the sleep runs or can still resume, and once it has resumed inside the bed window. */
function isContinuing({ end }: SleepContent, { day, nextStart, now }: SleepContext): boolean {
  const isLatest = nextStart === Infinity;
  if (end === null) return isLatest;
  const isShortWake = getMinutesBetween(end, isLatest ? now : nextStart) < NIGHT_RESUME_MINUTES;
  return isShortWake && (isLatest || end >= day.bedWindowStart);
}

function getSleepKind(sleep: SleepContent, context: SleepContext): SleepKind {
  const { day, lastNightEnd, hasMorningWake, now } = context;
  if (sleep.isKindOverridden) return sleep.kind;
  if (getMinutesBetween(lastNightEnd, sleep.start) <= NIGHT_RESUME_MINUTES) return 'night';
  if (sleep.start < day.wakeTime && !hasMorningWake) return 'night';
  if (isContinuing(sleep, context) && isTooLateForNap(sleep.start, context)) return 'night';
  if (sleep.start >= day.earliestBedtime) return isEveningNap(sleep, context) ? 'nap' : 'night';
  // The cap keeps a forgotten afternoon timer from turning into a night.
  const end = sleep.end ?? Math.min(now, addMinutes(sleep.start, MAX_OPEN_MINUTES.nap));
  return end > day.bedWindowEnd ? 'night' : 'nap';
}

const lastResultBySleep = new WeakMap<SleepContent, ClassifiedSleep>();

/** Returns the previous object for `sleep` while `kind` and `isForgotten` are unchanged. */
function applyClassification<T extends SleepContent>(sleep: T, kind: SleepKind, isForgotten: boolean) {
  const lastResult = lastResultBySleep.get(sleep) as (T & ClassifiedSleep) | undefined;
  if (lastResult?.kind === kind && lastResult.isForgotten === isForgotten) return lastResult;
  const result = { ...sleep, kind, isForgotten };
  lastResultBySleep.set(sleep, result);
  return result;
}

/** Applies the nap-or-night rule and marks forgotten timers. `sleeps` must be sorted by start. */
export function classifySleeps<T extends SleepContent>(
  sleeps: readonly T[],
  settings: ScheduleSettings,
  now: number,
): (T & ClassifiedSleep)[] {
  let day: ScheduleDay | undefined;
  let lastNightEnd = -Infinity;
  let confirmedMorningDate: string | undefined;

  return sleeps.map((sleep, index) => {
    if (!day || sleep.start >= day.end) day = getScheduleDayAt(settings, sleep.start);
    const nextStart = sleeps[index + 1]?.start ?? Infinity;
    const hasMorningWake = lastNightEnd >= day.start || confirmedMorningDate === day.date;
    const kind = getSleepKind(sleep, { settings, day, lastNightEnd, hasMorningWake, nextStart, now });
    const isForgotten =
      sleep.end === null &&
      (nextStart !== Infinity || getMinutesBetween(sleep.start, now) > MAX_OPEN_MINUTES[kind]);

    if (kind === 'night' && sleep.end !== null) {
      lastNightEnd = sleep.end;
      if (sleep.isMorningWake) {
        day = getScheduleDayAfterWake(settings, sleep.end);
        confirmedMorningDate = day.date;
      }
    }
    return applyClassification(sleep, kind, isForgotten);
  });
}

/** Returns the `now` from which the result of `classifySleeps` no longer changes. */
export function getFinalClassificationTime(sleeps: readonly SleepContent[]): number {
  const hasOpenSleep = sleeps.some(({ end }) => end === null);
  return hasOpenSleep ? Infinity : addMinutes(sleeps.at(-1)?.end ?? 0, NIGHT_RESUME_MINUTES);
}

/** Returns the kind that `sleep` gets when it is added to `otherSleeps`, which must be sorted by start. */
export function classifySleep(
  sleep: SleepContent,
  otherSleeps: readonly SleepContent[],
  settings: ScheduleSettings,
  now: number,
): SleepKind {
  const contextStart = addMinutes(sleep.start, -2 * 24 * 60);
  const earlier = otherSleeps.filter((other) => other.start >= contextStart && other.start <= sleep.start);
  const next = otherSleeps.find((other) => other.start > sleep.start);
  const sequence = next ? [...earlier, sleep, next] : [...earlier, sleep];
  return classifySleeps(sequence, settings, now)[earlier.length]?.kind ?? sleep.kind;
}
