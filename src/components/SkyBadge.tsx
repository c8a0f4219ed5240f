import type { ComponentProps } from 'react';

import { useTheme } from '../theme/theme';
import { Badge } from './Badge';

/** A badge for `NightSky` backgrounds, against which the dark theme's tints have too little contrast. */
export function SkyBadge(props: ComponentProps<typeof Badge>) {
  const { scheme } = useTheme();
  return <Badge {...props} isFilled={scheme === 'dark'} />;
}
