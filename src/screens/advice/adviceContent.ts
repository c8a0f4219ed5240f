import type { Advice } from '../../domain/schedule/advice';
import { addMinutes, getMinutesBetween, type Interval } from '../../domain/time/duration';
import { getElapsedContent } from '../today/hero/elapsedContent';
import type { HeroContent } from '../today/hero/HeroCard';
import type { TextContext } from '../today/textContext';

const ARC_MARGIN_MINUTES = 15;

function getRangeContent(
  phase: 'before' | 'during' | 'past',
  range: Interval,
  wake: number,
  context: TextContext,
): HeroContent {
  const { t, now, formatTime, formatTimeRange, formatDuration } = context;
  return {
    label: t('advice.label.nextNap'),
    headline: formatTimeRange(range),
    pill: {
      text: t(`advice.pill.${phase}`, { duration: formatDuration(getMinutesBetween(now, range.start)) }),
      isAccented: true,
    },
    footer: t(`advice.footer.${phase}`),
    arc: {
      span: { start: wake, end: addMinutes(Math.max(range.end, now), ARC_MARGIN_MINUTES) },
      now,
      segments: [{ ...range, emphasis: 'next' }],
      startLabel: formatTime(wake),
      endLabel: t('common.sleepKind.nap'),
      endIcon: 'sleep',
    },
  };
}

export function getAdviceContent({ state, phase, range, rule }: Advice, context: TextContext): HeroContent {
  const { t } = context;
  const footer = t(`advice.footer.${phase}`);
  if (state.type === 'unknown' || phase === 'unknown') {
    return {
      label: t('advice.label.usualWindow'),
      headline: t('format.minutes', { minutes: `${rule.wakeWindowMin}–${rule.wakeWindowMax}` }),
      pill: { text: t('advice.pill.unknown'), isAccented: false },
      footer,
    };
  }
  if (phase === 'asleep' || range === null)
    return { ...getElapsedContent(t('today.hero.label.sleeping'), state.since, context), footer };
  if (phase === 'night')
    return { ...getElapsedContent(t('today.hero.label.nightWaking'), state.since, context), footer };
  return getRangeContent(phase, range, state.since, context);
}
