/** A crescent in a 100 × 100 box. */
export const MOON_PATH = 'M47 4A46 46 0 1 0 88 76A44 44 0 0 1 47 4Z';

/** Three waves in a 400 × 100 box, from back to front. */
export const WAVE_PATHS = [
  'M0 18C50 0 100 -4 160 12S290 52 400 26V100H0Z',
  'M0 56C70 74 130 62 190 46S320 18 400 42V100H0Z',
  'M0 80C60 60 120 60 190 78S320 104 400 82V101H0Z',
] as const;

/** Star positions as percentages of the sky, with a radius in points and an opacity. */
export const STARS = [
  [4, 30, 1, 0.5],
  [7, 9, 1.2, 0.7],
  [11, 20, 0.8, 0.4],
  [16, 6, 0.9, 0.5],
  [21, 14, 1.3, 0.6],
  [3, 48, 0.8, 0.4],
  [29, 5, 0.8, 0.4],
  [38, 3, 1, 0.35],
  [62, 4, 0.9, 0.4],
  [70, 7, 1.3, 0.7],
  [76, 15, 0.8, 0.4],
  [82, 6, 1, 0.5],
  [87, 22, 1.4, 0.7],
  [92, 11, 0.9, 0.45],
  [96, 33, 1.1, 0.6],
  [97, 52, 0.8, 0.35],
] as const;
