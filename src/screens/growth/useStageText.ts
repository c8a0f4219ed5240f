import { useTranslation } from 'react-i18next';

import { AGE_RULES, type AgeRule } from '../../domain/age/ageRule';
import { convertWeeksToMonths } from '../../domain/articles/ageUnits';
import { getDaysBetween, type CalendarDate } from '../../domain/time/calendar';
import { useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/babies/babySelectors';

const MAX_START_SHOWN_IN_WEEKS = 26;
const MAX_COUNTDOWN_DAYS = 14;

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

  function formatCountdown(date: CalendarDate): string {
    const dayCount = getDaysBetween(today, date);
    if (dayCount <= 1) return t(dayCount === 1 ? 'format.tomorrow' : 'format.today');
    return dayCount <= MAX_COUNTDOWN_DAYS
      ? t('growth.inDays', { dayCount })
      : t('growth.inWeeks', { weekCount: Math.round(dayCount / 7) });
  }

  const formatStartDate = (date: CalendarDate) =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'withYear');

  return { formatAgeRange, formatCountdown, formatStartDate };
}
