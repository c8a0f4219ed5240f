import type { IconTileProps } from '../../components/IconTile';
import type { Advice } from '../../domain/schedule/advice';

/** Each topic has a one-line `summary` and a `detail` under `advice.topic`. */
export const TOPIC_APPEARANCE = {
  unknown: { icon: 'gesture-tap', tone: 'nap' },
  before: { icon: 'eye-outline', tone: 'diaper' },
  during: { icon: 'sleep', tone: 'nap' },
  past: { icon: 'hand-heart-outline', tone: 'notice' },
  newbornEvening: { icon: 'weather-sunset-down', tone: 'night' },
  preterm: { icon: 'hand-heart-outline', tone: 'diaper' },
  asleepFirstWeeks: { icon: 'baby-bottle-outline', tone: 'feeding' },
  asleepNewborn: { icon: 'sleep', tone: 'nap' },
  napping: { icon: 'sleep', tone: 'nap' },
  nightSleep: { icon: 'weather-night', tone: 'night' },
  nightNewborn: { icon: 'weather-night', tone: 'night' },
  night: { icon: 'weather-night', tone: 'night' },
} as const satisfies Record<string, IconTileProps>;

export type AdviceAudience = 'newborn' | 'older';

type AdviceTopic = keyof typeof TOPIC_APPEARANCE;

export function getAdviceTopic({ phase, ageGroup, state, range, day }: Advice): AdviceTopic {
  if (ageGroup === 'older') {
    if (phase !== 'asleep') return phase;
    return state.type === 'napping' ? 'napping' : 'nightSleep';
  }
  if (phase === 'night') return 'nightNewborn';
  if (phase === 'during' || phase === 'past') return phase;
  if (ageGroup === 'preterm') return 'preterm';
  if (phase === 'asleep') return ageGroup === 'firstWeeks' ? 'asleepFirstWeeks' : 'asleepNewborn';
  // An evening countdown must not read as a reason to keep a newborn awake.
  return range && range.end > day.bedWindowStart ? 'newbornEvening' : phase;
}
