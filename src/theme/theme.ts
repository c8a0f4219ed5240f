import { createContext, use } from 'react';

import { darkColors, darkTints, lightColors, lightTints, type ColorName, type Tone } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** The background that goes with each tone's foreground in `colors`. */
  tints: Record<Tone, string>;
  shadows: { card?: string; floating?: string };
}

export const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  tints: lightTints,
  shadows: { card: '0 2px 8px rgba(46, 38, 105, 0.06)', floating: '0 6px 16px rgba(33, 28, 71, 0.22)' },
};

export const darkTheme: Theme = { scheme: 'dark', colors: darkColors, tints: darkTints, shadows: {} };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
