import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { IconTileProps } from '../../components/IconTile';
import { AGE_RULES, type AgeRule } from '../../domain/age/ageRule';
import { convertWeeksToMonths } from '../../domain/articles/ageUnits';
import { getDaysBetween, type CalendarDate } from '../../domain/time/calendar';
import { useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/babies/babySelectors';

const MAX_START_SHOWN_IN_WEEKS = 26;
const MAX_WINDOW_SHOWN_IN_MINUTES = 90;
const MAX_COUNTDOWN_DAYS = 14;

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
    .join('–');
}

export function useStageText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useBabySelector(selectToday);

  function formatAgeRange({ minWeeks, maxWeeks }: AgeRule): string {
    if (minWeeks <= MAX_START_SHOWN_IN_WEEKS)
      return t('growth.range.weeks', { min: minWeeks, max: maxWeeks });
    const min = convertWeeksToMonths(minWeeks);
    const max = convertWeeksToMonths(maxWeeks + 1);
    if (minWeeks === AGE_RULES.at(-1)?.minWeeks) return t('growth.range.fromYears', { min: min / 12 });
    return min < 24
      ? t('growth.range.months', { min, max })
      : t('growth.range.years', { min: min / 12, max: max / 12 });
  }

  function formatFacts(rule: AgeRule): StageFacts {
    return {
      naps: String(rule.naps),
      wakeWindow: formatWakeWindow(rule, t),
      totalSleep: t('format.hours', { hours: `${rule.totalSleepMinH}–${rule.totalSleepMaxH}` }),
    };
  }

  function formatCountdown(date: CalendarDate): string {
    const dayCount = getDaysBetween(today, date);
    if (dayCount <= 1) return t(dayCount === 1 ? 'format.tomorrow' : 'format.today');
    return dayCount <= MAX_COUNTDOWN_DAYS
      ? t('growth.inDays', { dayCount })
      : t('growth.inWeeks', { weekCount: Math.round(dayCount / 7) });
  }

  const formatStartDate = (date: CalendarDate) =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'withYear');

  return { formatAgeRange, formatFacts, formatCountdown, formatStartDate };
}
