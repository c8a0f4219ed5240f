import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { useAppSelector } from '../hooks/useStore';
import { selectActiveBaby } from '../store/babies/babySelectors';
import { selectPreferences } from '../store/preferences/preferencesSlice';
import { selectIsNight } from '../store/schedule/scheduleSelectors';
import type { RootState } from '../store/types';
import { darkTheme, lightTheme, ThemeContext } from '../theme/theme';

function selectIsDark(state: RootState, isSystemDark: boolean): boolean {
  const { theme } = selectPreferences(state);
  if (theme !== 'automatic') return theme === 'dark';
  const baby = selectActiveBaby(state);
  return isSystemDark || (baby !== undefined && selectIsNight(state, baby));
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const isSystemDark = useColorScheme() === 'dark';
  const isDark = useAppSelector((state) => selectIsDark(state, isSystemDark));
  return <ThemeContext value={isDark ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
