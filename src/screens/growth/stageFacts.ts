import type { TFunction } from 'i18next';

import type { IconTileProps } from '../../components/IconTile';
import type { AgeRule } from '../../domain/age/ageRule';

const MAX_WINDOW_SHOWN_IN_MINUTES = 90;

export const STAGE_FACTS = [
  { key: 'naps', icon: 'sleep', tone: 'nap' },
  { key: 'wakeWindow', icon: 'timer-sand', tone: 'diaper' },
  { key: 'totalSleep', icon: 'weather-night', tone: 'night' },
] as const satisfies readonly ({ key: string } & IconTileProps)[];

type StageFacts = Record<(typeof STAGE_FACTS)[number]['key'], string>;

/** Omits the unit of the minutes after hours, so that two ranges fit side by side. */
export function formatWakeWindow({ wakeWindowMin, wakeWindowMax }: AgeRule, t: TFunction): string {
  if (wakeWindowMax <= MAX_WINDOW_SHOWN_IN_MINUTES)
    return t('format.minutes', { minutes: `${wakeWindowMin}–${wakeWindowMax}` });
  return [wakeWindowMin, wakeWindowMax]
    .map((totalMinutes) => {
      const hours = t('format.hours', { hours: Math.floor(totalMinutes / 60) });
      const minutes = totalMinutes % 60;
      return minutes === 0 ? hours : `${hours}\u00A0${String(minutes).padStart(2, '0')}`;
    })
    .join('\u00A0– ');
}

export function formatStageFacts(rule: AgeRule, t: TFunction): StageFacts {
  return {
    naps: String(rule.naps),
    wakeWindow: formatWakeWindow(rule, t),
    totalSleep: t('format.hours', { hours: `${rule.totalSleepMinH}–${rule.totalSleepMaxH}` }),
  };
}
