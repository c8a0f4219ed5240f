export type Tone = 'nap' | 'night' | 'feeding' | 'diaper' | 'notice' | 'success' | 'error' | 'neutral';

/** The night sky is dark in both themes, so the colors drawn on it do not change. */
const skyColors = {
  accent: '#FFD18A',
  onAccent: '#2B1D05',
  onSky: '#FFFFFF',
  onSkySecondary: '#E3DEFA',
  skyHighlight: 'rgba(255, 255, 255, 0.14)',
  skyShade: 'rgba(17, 13, 48, 0.28)',
  skyDeep: '#262059',
  plannedOnSky: '#9184D6',
  wave: '#B3A6E8',
  backdrop: 'rgba(12, 11, 24, 0.55)',
};

export const lightColors = {
  ...skyColors,
  background: '#F8F8FC',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  muted: '#F0EFF6',
  border: '#E5E3EF',
  borderStrong: '#C9C5DD',
  text: '#1E1B33',
  textSecondary: '#615E78',
  primary: '#5B4BB7',
  onPrimary: '#FFFFFF',
  skyTop: '#2E2669',
  skyBottom: '#5B4BB7',
  sleepButton: '#211C47',
  toast: '#211C47',
  nap: '#5B4BB7',
  night: '#3F4A94',
  feeding: '#B4472A',
  diaper: '#1F7373',
  notice: '#8F5A07',
  success: '#1B6E42',
  error: '#B42323',
  neutral: '#615E78',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  ...skyColors,
  background: '#11121F',
  surface: '#1C1D30',
  raised: '#3B3D5E',
  muted: '#282A42',
  border: '#2E3049',
  borderStrong: '#4A4D70',
  text: '#ECEAF7',
  textSecondary: '#A5A3BD',
  primary: '#B3A6F5',
  onPrimary: '#17132E',
  skyTop: '#191840',
  skyBottom: '#2F2A69',
  sleepButton: '#453A94',
  toast: '#3B3D5E',
  nap: '#B3A6F5',
  night: '#A3AEF0',
  feeding: '#F2A088',
  diaper: '#7CCBC8',
  notice: '#F0C070',
  success: '#7FD6A4',
  error: '#F59A9A',
  neutral: '#A5A3BD',
};

export const lightTints: Record<Tone, string> = {
  nap: '#F1EEFC',
  night: '#EBEEFA',
  feeding: '#FEF0EB',
  diaper: '#E8F6F5',
  notice: '#FDF3DF',
  success: '#E2F5EA',
  error: '#FDECEC',
  neutral: '#F0EFF6',
};

export const darkTints: Record<Tone, string> = {
  nap: '#262245',
  night: '#1E2342',
  feeding: '#2F1F20',
  diaper: '#162A2F',
  notice: '#2E2616',
  success: '#162E25',
  error: '#331C20',
  neutral: '#282A42',
};

/** `hexColor` must have six digits; `opacity` runs from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
