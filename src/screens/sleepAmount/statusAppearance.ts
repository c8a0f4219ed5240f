import type { IconTileProps } from '../../components/IconTile';
import type { AmountStatus } from '../../domain/amount/sleepAmount';

export const STATUS_APPEARANCE: Record<AmountStatus, Pick<IconTileProps, 'icon' | 'tone'>> = {
  incomplete: { icon: 'progress-clock', tone: 'neutral' },
  under: { icon: 'arrow-down', tone: 'notice' },
  onTarget: { icon: 'check', tone: 'success' },
  over: { icon: 'arrow-up', tone: 'notice' },
};
