import { getMinutesBetween } from '../../../domain/time/duration';
import type { TextContext } from '../textContext';
import type { HeroContent } from './HeroCard';

/** Returns the hero text for a state that has lasted from `since` until now. */
export function getElapsedContent(
  label: string,
  since: number,
  { t, now, formatDuration, formatTime }: TextContext,
): Omit<HeroContent, 'footer'> {
  return {
    label,
    headline: formatDuration(getMinutesBetween(since, now)),
    pill: { text: t('today.hero.since', { time: formatTime(since) }), isAccented: false },
  };
}
