import type { DayPlan, PastNap, PlannedSleep } from '../../../domain/schedule/plan';
import { getMinutesBetween } from '../../../domain/time/duration';
import type { TextContext } from '../textContext';
import type { ArcSegment, DayArcProps } from './DayArc';
import { getElapsedContent } from './elapsedContent';
import type { HeroContent } from './HeroCard';
import { summarizeReason } from './reasonText';

const EMPHASIS_BY_STATUS: Record<PastNap['status'], ArcSegment['emphasis']> = {
  logged: 'logged',
  running: 'next',
  notLogged: 'assumed',
};

function getArc(plan: DayPlan, { now, formatTime }: TextContext): DayArcProps {
  const { morningWake, bedtime, nextSleep, state } = plan;
  const plannedNaps = plan.extraNap ? [plan.extraNap] : plan.naps;
  const highlightedNap = state.type === 'napping' ? null : nextSleep;
  return {
    span: { start: morningWake.time, end: bedtime.start },
    now,
    segments: [
      ...plan.pastNaps.map(({ start, end, status }) => ({
        start,
        end,
        emphasis: EMPHASIS_BY_STATUS[status],
      })),
      ...plannedNaps.map((nap): ArcSegment => ({
        start: nap.start,
        end: nap.end,
        emphasis: nap === highlightedNap ? 'next' : 'later',
      })),
    ],
    startLabel: formatTime(morningWake.time),
    endLabel: formatTime(bedtime.start),
    endIcon: 'moon-waning-crescent',
  };
}

function getNextSleepText(
  sleep: PlannedSleep,
  plan: DayPlan,
  context: TextContext,
): Omit<HeroContent, 'footer'> {
  const { t, now, formatTime, formatDuration } = context;
  if (sleep.dueAt <= now) {
    return {
      label: t(sleep.kind === 'extraNap' ? 'today.hero.label.extraNap' : 'today.hero.label.due'),
      headline: t(sleep.kind === 'bedtime' ? 'today.hero.bedtimeNow' : 'today.hero.napTime'),
      pill: { text: t('today.hero.dueAt', { time: formatTime(sleep.dueAt) }), isAccented: true },
    };
  }
  const isTomorrow = plan.state.type === 'unknown' && now < plan.day.start;
  const duration = formatDuration(getMinutesBetween(now, sleep.start));
  return {
    label: t(isTomorrow ? 'today.hero.label.tomorrow' : `today.hero.label.${sleep.kind}`),
    headline: formatTime(sleep.start),
    pill: { text: t('today.hero.countdown', { duration }), isAccented: true },
  };
}

function getNextSleepContent(sleep: PlannedSleep, plan: DayPlan, context: TextContext): HeroContent {
  const { t, formatTime } = context;
  const isEstimate = plan.state.type === 'unknown';
  return {
    ...getNextSleepText(sleep, plan, context),
    footer: isEstimate
      ? t(plan.unloggedGap ? 'today.hero.gapEstimate' : 'today.hero.estimate', {
          time: formatTime(plan.morningWake.time),
        })
      : summarizeReason(sleep, plan, context),
    arc: getArc(plan, context),
  };
}

export function getPlanContent(plan: DayPlan, context: TextContext): HeroContent {
  const { t, formatTime } = context;
  const { state, day } = plan;
  const nextSleep = plan.nextSleep ?? plan.bedtime;

  switch (state.type) {
    case 'nightSleep':
      return {
        ...getElapsedContent(t('today.hero.label.sleeping'), state.since, context),
        footer: t('today.hero.usualWake', { time: formatTime(day.wakeTime) }),
      };
    case 'nightWaking':
      return {
        ...getElapsedContent(t('today.hero.label.nightWaking'), state.since, context),
        footer: t('today.hero.resettle'),
      };
    case 'napping': {
      const content = getElapsedContent(t('today.hero.label.sleeping'), state.since, context);
      return {
        ...content,
        pill: state.shouldConsiderWaking
          ? { text: t('today.hero.considerWaking'), isAccented: true }
          : content.pill,
        footer: t(`today.hero.afterNap.${nextSleep.kind}`, { time: formatTime(nextSleep.start) }),
        arc: getArc(plan, context),
      };
    }
    case 'awake':
    case 'unknown':
      return getNextSleepContent(nextSleep, plan, context);
  }
}
