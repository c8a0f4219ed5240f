import type { EventContent } from '../domain/events/event';
import type { IconTileProps } from './IconTile';

/** The icon and tone of each kind of event, on every screen. */
export const EVENT_APPEARANCE: Record<EventContent['kind'], Pick<IconTileProps, 'icon' | 'tone'>> = {
  nap: { icon: 'sleep', tone: 'nap' },
  night: { icon: 'weather-night', tone: 'night' },
  breastLeft: { icon: 'mother-nurse', tone: 'feeding' },
  breastRight: { icon: 'mother-nurse', tone: 'feeding' },
  bottle: { icon: 'baby-bottle-outline', tone: 'feeding' },
  solids: { icon: 'bowl-mix-outline', tone: 'feeding' },
  wet: { icon: 'diaper-outline', tone: 'diaper' },
  dirty: { icon: 'diaper-outline', tone: 'diaper' },
  both: { icon: 'diaper-outline', tone: 'diaper' },
};

export const EVENT_TYPE_APPEARANCE = {
  sleep: EVENT_APPEARANCE.nap,
  feeding: EVENT_APPEARANCE.bottle,
  diaper: EVENT_APPEARANCE.wet,
};
