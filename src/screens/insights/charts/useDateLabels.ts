import type { DayInsights } from '../../../domain/insights/dayInsights';
import { WEEK_DAY_COUNT } from '../../../domain/insights/insights';
import { useFormatters } from '../../../hooks/useFormatters';

/** Half a week in, so that no label overhangs the start of the axis. */
const FIRST_MONTH_LABEL_INDEX = 4;

/** Returns an axis label per day: every weekday of a week, and one date in seven of a month, with null between. */
export function useDateLabels(days: readonly DayInsights[]): (string | null)[] {
  const { formatDate } = useFormatters();
  return days.map(({ date }, index) => {
    if (days.length <= WEEK_DAY_COUNT) return formatDate(date, 'weekday');
    return index % WEEK_DAY_COUNT === FIRST_MONTH_LABEL_INDEX ? formatDate(date, 'shortDayMonth') : null;
  });
}
