import type { DayEstimate, UpcomingDay } from '../../domain/upcoming/upcomingDay';
import { formatWakeWindow } from '../growth/stageFacts';
import type { TextContext } from '../today/textContext';

/** Returns, for example, "14:35–16:45, between naps 3 and 4". */
export function describeLongestStretch({ longestStretch, naps }: DayEstimate, context: TextContext): string {
  const { t, formatTimeRange } = context;
  const { previousNapCount } = longestStretch;
  const range = formatTimeRange(longestStretch);
  if (previousNapCount === naps.length) return t('upcoming.outing.beforeWindDown', { range });
  if (previousNapCount === 0) return t('upcoming.outing.afterWake', { range });
  return t('upcoming.outing.betweenNaps', { range, previous: previousNapCount, next: previousNapCount + 1 });
}

function getPlanLines(estimate: DayEstimate, { t, formatTime, formatTimeRange }: TextContext) {
  return [
    [t('today.timeline.wakeUp'), formatTime(estimate.morningWake)],
    ...estimate.naps.map((nap) => [
      t('today.timeline.nap', { number: nap.napIndex + 1 }),
      formatTimeRange(nap),
    ]),
    [t('today.timeline.bedtime'), formatTime(estimate.bedtime.start)],
    [t('upcoming.outing.title'), formatTimeRange(estimate.longestStretch)],
  ];
}

export function getShareText(
  name: string,
  { date, rule }: UpcomingDay,
  estimate: DayEstimate | null,
  context: TextContext,
): string {
  const { t, formatDate } = context;
  const lines = estimate
    ? getPlanLines(estimate, context)
    : [
        [t('growth.fact.naps'), rule.naps],
        [t('growth.fact.wakeWindow'), formatWakeWindow(rule, t)],
      ];
  return [
    t('upcoming.share.heading', { name, date: formatDate(date, 'long') }),
    '',
    ...lines.map(([label, value]) => t('upcoming.share.line', { label, value })),
    '',
    t('upcoming.share.footer'),
  ].join('\n');
}
