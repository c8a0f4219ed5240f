import { applyOpacity } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';

/** The nap and night colours are too close to stack, so in both themes night is the darker of the two here. */
export function useChartColors() {
  const { colors, tints, scheme } = useTheme();
  const isDark = scheme === 'dark';
  return {
    night: isDark ? applyOpacity(colors.night, 0.58) : colors.night,
    nap: isDark ? colors.nap : colors.plannedOnSky,
    target: isDark ? applyOpacity(colors.success, 0.2) : tints.success,
    gap: colors.borderStrong,
  };
}
