import { TODAY, type SleepSpec } from './fixtures';
import { addDays } from '../../src/domain/time/calendar';

/** Returns `naps` on each of the `dayCount` days before `TODAY`, with a 19:30–07:00 night around each day. */
export function repeatDailySleeps(naps: [start: string, end: string][], dayCount: number): SleepSpec[] {
  return Array.from({ length: dayCount + 1 }, (_, index): SleepSpec[] => {
    const date = addDays(TODAY, index - dayCount - 1);
    const napSpecs = naps.map(([start, end]): SleepSpec => [`${date}T${start}`, `${date}T${end}`]);
    return [...(index > 0 ? napSpecs : []), [`${date}T19:30`, `${addDays(date, 1)}T07:00`]];
  }).flat();
}
