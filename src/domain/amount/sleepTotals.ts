import type { ClassifiedSleep } from '../events/sleep';
import { getOverlapMinutes, type Interval } from '../time/duration';

export interface SleepTotals {
  nightMinutes: number;
  napMinutes: number;
  totalMinutes: number;
}

/** Sums the union of `sleeps` inside `interval`. A running sleep counts until `now`, a forgotten one not at all. */
export function getSleepTotals(
  sleeps: readonly ClassifiedSleep[],
  interval: Interval,
  now: number,
): SleepTotals {
  const minutesByKind = { nap: 0, night: 0 };
  let countedUntil = interval.start;
  for (const sleep of sleeps) {
    const end = sleep.end ?? now;
    if (sleep.start >= interval.end) break;
    if (sleep.isForgotten || end <= countedUntil) continue;
    minutesByKind[sleep.kind] += getOverlapMinutes(
      { start: Math.max(sleep.start, countedUntil), end },
      interval,
    );
    countedUntil = end;
  }
  const { nap, night } = minutesByKind;
  return { nightMinutes: night, napMinutes: nap, totalMinutes: nap + night };
}
