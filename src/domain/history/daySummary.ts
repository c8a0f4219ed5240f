import { sumBy } from 'es-toolkit/math';

import { getSleepTotals, type SleepTotals } from '../amount/sleepTotals';
import { isBreastKind } from '../events/feeding';
import { convertFromMl, type VolumeUnit } from '../events/volume';
import { getSleepBlocks } from '../schedule/sleepBlocks';
import type { HistoryDay } from './historyItems';

interface DaySummary extends SleepTotals {
  napCount: number;
  feedingCount: number;
  /** The sum of the amounts as they are displayed, in the requested unit. */
  bottleAmount: number;
  breastMinutes: number;
  diaperCount: number;
  wetCount: number;
  dirtyCount: number;
}

/** Sleep is split at midnight, as in Insights. A diaper of kind `both` counts as wet and as dirty. */
export function summarizeDay(day: HistoryDay, now: number, unit: VolumeUnit): DaySummary {
  const feedings = day.entries.filter((entry) => entry.type === 'feeding');
  const diapers = day.entries.filter((entry) => entry.type === 'diaper');
  const naps = getSleepBlocks(day.sleeps).filter(
    ({ kind, start }) => kind === 'nap' && start >= day.start && start < day.end,
  );
  return {
    ...getSleepTotals(day.sleeps, day, now),
    napCount: naps.length,
    feedingCount: feedings.length,
    bottleAmount: sumBy(feedings, ({ kind, amountMl }) =>
      kind === 'bottle' ? convertFromMl(amountMl ?? 0, unit) : 0,
    ),
    breastMinutes: sumBy(feedings, ({ kind, durationMin }) => (isBreastKind(kind) ? (durationMin ?? 0) : 0)),
    diaperCount: diapers.length,
    wetCount: diapers.filter(({ kind }) => kind !== 'dirty').length,
    dirtyCount: diapers.filter(({ kind }) => kind !== 'wet').length,
  };
}
