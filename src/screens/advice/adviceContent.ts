import type { Advice } from '../../domain/schedule/advice';
import { addMinutes, getMinutesBetween, type Interval } from '../../domain/time/duration';
import { formatWakeWindow } from '../growth/stageFacts';
import { getElapsedContent } from '../today/hero/elapsedContent';
import type { HeroContent } from '../today/hero/HeroCard';
import type { TextContext } from '../today/textContext';
import { getAdviceTopic } from './adviceTopic';

/** The arc continues past the range by this share of the time up to the range's end. */
const ARC_MARGIN_RATIO = 0.17;

type Headline = Omit<HeroContent, 'footer'>;

function getRangeHeadline(advice: Advice, range: Interval, wake: number, context: TextContext): Headline {
  const { t, now, formatTime, formatTimeRange, formatDuration } = context;
  const { phase, ageGroup, day } = advice;
  const isNap = ageGroup !== 'older' && range.start < day.earliestBedtime;
  const lastInstant = Math.max(range.end, now);
  const countdown = t('advice.pill.before', {
    duration: formatDuration(getMinutesBetween(now, range.start)),
  });
  return {
    label: t(phase === 'past' ? 'advice.label.past' : `advice.label.${isNap ? 'nextNap' : 'nextSleep'}`),
    headline: formatTimeRange(range),
    pill: {
      text: phase === 'during' || phase === 'past' ? t(`advice.pill.${phase}`) : countdown,
      isAccented: true,
    },
    arc: {
      span: {
        start: wake,
        end: addMinutes(lastInstant, getMinutesBetween(wake, lastInstant) * ARC_MARGIN_RATIO),
      },
      now,
      segments: [{ ...range, emphasis: phase === 'past' ? 'later' : 'next' }],
      startLabel: formatTime(wake),
      endLabel: t(isNap ? 'common.sleepKind.nap' : 'common.eventType.sleep'),
      endIcon: 'sleep',
    },
  };
}

function getUnknownHeadline({ phase, rule }: Advice, { t }: TextContext): Headline {
  if (phase === 'night') {
    return {
      label: t('advice.label.night'),
      headline: t('advice.nightHeadline'),
      pill: { text: t('advice.pill.night'), isAccented: false },
    };
  }
  return {
    label: t('advice.label.usualWindow'),
    headline: formatWakeWindow(rule, t),
    pill: { text: t('advice.pill.unknown'), isAccented: false },
  };
}

function getHeadline(advice: Advice, context: TextContext): Headline {
  const { t } = context;
  const { state, phase, range, ageGroup } = advice;
  if (state.type === 'unknown') return getUnknownHeadline(advice, context);
  if (range === null) {
    const headline = getElapsedContent(t('today.hero.label.sleeping'), state.since, context);
    const isLongNap = state.type === 'napping' && state.shouldConsiderWaking;
    return isLongNap
      ? { ...headline, pill: { text: t('today.hero.considerWaking'), isAccented: true } }
      : headline;
  }
  if (phase !== 'night') return getRangeHeadline(advice, range, state.since, context);
  if (state.type === 'nightWaking')
    return getElapsedContent(t('today.hero.label.nightWaking'), state.since, context);
  const headline = getElapsedContent(t('advice.label.awake'), state.since, context);
  return ageGroup === 'older'
    ? { ...headline, pill: { text: t('today.hero.bedtimeNow'), isAccented: true } }
    : headline;
}

export function getAdviceContent(advice: Advice, context: TextContext): HeroContent {
  return {
    ...getHeadline(advice, context),
    footer: context.t(`advice.topic.${getAdviceTopic(advice)}.summary`),
  };
}
