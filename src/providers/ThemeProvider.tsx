import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { selectActiveBaby } from '../store/babies/babySelectors';
import { selectPreferences } from '../store/preferences/preferencesSlice';
import { selectIsNight } from '../store/schedule/scheduleSelectors';
import type { RootState } from '../store/types';
import { darkTheme, lightTheme, ThemeContext } from '../theme/theme';

function selectColorScheme(state: RootState) {
  const { theme } = selectPreferences(state);
  if (theme !== 'automatic') return theme;
  const baby = selectActiveBaby(state);
  return baby && selectIsNight(state, baby) ? 'dark' : 'auto';
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const { device } = useServices();
  const systemScheme = useColorScheme();
  const scheme = useAppSelector(selectColorScheme);
  const isDark = (scheme === 'auto' ? systemScheme : scheme) === 'dark';

  // Android's date and time dialogs would otherwise be white at night.
  useEffect(() => device.setColorScheme(scheme), [device, scheme]);

  return <ThemeContext value={isDark ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
