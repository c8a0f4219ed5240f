import { getAge } from '../../src/domain/age/age';
import { getScheduleRule } from '../../src/domain/age/ageRule';
import type { ScheduleSettings } from '../../src/domain/baby/baby';
import {
  createSleepContent,
  DIAPER_KINDS,
  getEventTime,
  type EventContent,
  type SleepContent,
} from '../../src/domain/events/event';
import { getScheduleDay } from '../../src/domain/schedule/scheduleDay';
import { getWakeWindowMinutes } from '../../src/domain/schedule/sleepModel';
import { addDays, type CalendarDate } from '../../src/domain/time/calendar';
import { addMinutes, floorToMinute } from '../../src/domain/time/duration';
import { getCalendarDate } from '../../src/domain/time/zonedTime';

const SOLIDS_MIN_WEEKS = 26;

/** Returns a number from -`spread` to `spread` that depends only on `seed`, so every run gives the same log. */
function getJitter(seed: number, spread: number): number {
  return Math.round(((Math.sin(seed) * 10_000) % 1) * spread);
}

function getMorningWake(settings: ScheduleSettings, date: CalendarDate): number {
  const { wakeTime } = getScheduleDay(settings, date);
  return addMinutes(wakeTime, getJitter(wakeTime, 20) - 10);
}

function createNight(bedtime: number, morningWake: number, ageWeeks: number): SleepContent[] {
  const wakingCount = Math.max(0, 2 - Math.floor(ageWeeks / 20) + getJitter(bedtime, 0.8));
  const getBoundary = (index: number) => {
    const boundary = floorToMinute(bedtime + ((morningWake - bedtime) * index) / (wakingCount + 1));
    return addMinutes(boundary, getJitter(boundary, 40));
  };
  return Array.from({ length: wakingCount + 1 }, (_, index) => {
    const start = index === 0 ? bedtime : addMinutes(getBoundary(index), 22);
    return {
      ...createSleepContent(start, index === wakingCount ? morningWake : getBoundary(index + 1)),
      kind: 'night',
    };
  });
}

function createSleeps(settings: ScheduleSettings, date: CalendarDate): SleepContent[] {
  const day = getScheduleDay(settings, date);
  const rule = getScheduleRule(settings, date);
  const napMinutes = Math.round((rule.daySleepTargetH * 60) / rule.naps);
  const naps: SleepContent[] = [];
  let wake = getMorningWake(settings, date);
  while (naps.length < rule.naps) {
    const start = addMinutes(wake, getWakeWindowMinutes(rule, naps.length) + getJitter(wake, 12));
    if (start >= day.earliestBedtime) break;
    wake = addMinutes(start, napMinutes + getJitter(start, napMinutes / 3));
    naps.push({
      ...createSleepContent(start, wake),
      note: getJitter(wake + 1, 10) > 7 ? 'In the stroller' : null,
    });
  }
  const bedtime = Math.max(
    day.bedWindowStart,
    addMinutes(wake, rule.wakeWindowMax - 15 + getJitter(wake, 10)),
  );
  return [
    ...naps,
    ...createNight(bedtime, getMorningWake(settings, addDays(date, 1)), getAge(settings, date).weeks),
  ];
}

function createCareEvents(wake: number, index: number, ageWeeks: number): EventContent[] {
  const feeding = {
    type: 'feeding',
    time: addMinutes(wake, 10),
    durationMin: null,
    amountMl: null,
    note: null,
  } as const;
  const diaperKind = DIAPER_KINDS[Math.max(0, getJitter(wake + 2, 2.4))] ?? 'wet';
  const diaper = { type: 'diaper', time: addMinutes(wake, 4), kind: diaperKind, note: null } as const;
  if (index % 3 === 1)
    return [diaper, { ...feeding, kind: 'bottle', amountMl: 120 + 10 * getJitter(wake, 3) }];
  if (ageWeeks >= SOLIDS_MIN_WEEKS) return [diaper, { ...feeding, kind: 'solids' }];
  return [
    diaper,
    {
      ...feeding,
      kind: index % 2 === 0 ? 'breastLeft' : 'breastRight',
      durationMin: 10 + getJitter(wake, 2),
    },
  ];
}

/** Returns a synthetic log of the `dayCount` days up to `now`. A sleep that spans `now` is still running. */
export function createSampleLog(settings: ScheduleSettings, now: number, dayCount: number): EventContent[] {
  const today = getCalendarDate(now, settings.timeZone);
  const dates = Array.from({ length: dayCount + 1 }, (_, index) => addDays(today, index - dayCount));
  return dates
    .filter((date) => date >= settings.birthDate)
    .flatMap((date) => {
      const sleeps = createSleeps(settings, date);
      const { weeks } = getAge(settings, date);
      return [
        ...sleeps,
        ...sleeps.flatMap(({ end }, index) => (end === null ? [] : createCareEvents(end, index, weeks))),
      ];
    })
    .filter((content) => getEventTime(content) <= now)
    .map((content) =>
      content.type === 'sleep' && (content.end ?? 0) > now ? { ...content, end: null } : content,
    );
}
