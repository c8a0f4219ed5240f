import { getAge } from '../../src/domain/age/age';
import { DEFAULT_DAY_SETTINGS, type ScheduleMode, type ScheduleSettings } from '../../src/domain/baby/baby';
import { classifySleeps } from '../../src/domain/events/classifySleeps';
import { createSleepContent } from '../../src/domain/events/event';
import { predictNextStart } from '../../src/domain/personalization/modeComparison';
import { suggestDaySettings } from '../../src/domain/personalization/usualTimes';
import type { PlanInput } from '../../src/domain/schedule/planContext';
import { DAY_MS, getMinutesBetween, type Interval } from '../../src/domain/time/duration';
import { getCalendarDate, getMinuteOfDay } from '../../src/domain/time/zonedTime';
import { CACHE_DAYS } from '../../src/store/events/eventCacheSlice';

const INITIAL_SETTINGS: ScheduleSettings = {
  ...DEFAULT_DAY_SETTINGS,
  birthDate: '2020-01-01',
  dueDate: null,
  timeZone: 'UTC',
  scheduleMode: 'ageBased',
  napCountOverride: null,
};

const UNSCORED_DAYS = 7;
const MIN_GAP_MINUTES = 30;

interface Sample {
  wake: number;
  ageWeeks: number;
  loggedStart: number;
}

export interface Prediction extends Sample {
  isScored: boolean;
  predictedStart: Record<ScheduleMode, number>;
}

function getMaxGapMinutes(ageWeeks: number): number {
  if (ageWeeks < 13) return 240;
  return ageWeeks < 26 ? 300 : 480;
}

/** A sample is a wake from 06:00 to 17:59 whose next sleep follows after a plausible gap. */
function getSamples(log: readonly Interval[]): Sample[] {
  return log.flatMap(({ end: wake }, index) => {
    const loggedStart = log[index + 1]?.start ?? Infinity;
    const ageWeeks = getAge(INITIAL_SETTINGS, getCalendarDate(wake, 'UTC')).weeks;
    const hour = getMinuteOfDay(wake, 'UTC') / 60;
    const gapMinutes = getMinutesBetween(wake, loggedStart);
    const isSample =
      hour >= 6 && hour < 18 && gapMinutes >= MIN_GAP_MINUTES && gapMinutes <= getMaxGapMinutes(ageWeeks);
    return isSample ? { wake, ageWeeks, loggedStart } : [];
  });
}

/** Gives the planner what the app's cache would hold at `now`, and nothing later. */
function createPlanInput(log: readonly Interval[], settings: ScheduleSettings, now: number): PlanInput {
  const knownSleeps = log.filter(({ start, end }) => end <= now && start >= now - CACHE_DAYS * DAY_MS);
  const contents = knownSleeps.map(({ start, end }) => createSleepContent(start, end));
  return { settings, sleeps: classifySleeps(contents, settings, now), now };
}

/** Predicts every sample of one baby, as a parent who accepts each offer to update wake time and bed window. */
export function replayLog(log: readonly Interval[]): Prediction[] {
  const samples = getSamples(log);
  const scoredFrom = Date.parse(getCalendarDate(samples[0]?.wake ?? 0, 'UTC')) + UNSCORED_DAYS * DAY_MS;
  let settings = INITIAL_SETTINGS;

  return samples.map((sample) => {
    let input = createPlanInput(log, settings, sample.wake);
    const suggestion = suggestDaySettings(input);
    if (suggestion) {
      settings = { ...settings, ...suggestion };
      input = createPlanInput(log, settings, sample.wake);
    }
    const predictedStart = {
      ageBased: predictNextStart(input, 'ageBased'),
      personalized: predictNextStart(input, 'personalized'),
    };
    return { ...sample, isScored: sample.wake >= scoredFrom, predictedStart };
  });
}
