import { memo } from 'react';

import { applyOpacity, type Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radii } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

export interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export const IconTile = memo(function IconTile({ icon, tone, size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors[tone], 0.13);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.tile, backgroundColor }}
    >
      <Icon name={icon} color={tone} size={size * 0.58} />
    </Column>
  );
});
