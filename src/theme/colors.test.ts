import { darkColors, darkTints, lightColors, lightTints } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(pair) {
  const luminances = pair.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each([
  ['light', lightColors, lightTints],
  ['dark', darkColors, darkTints],
])('gives all %s text a contrast of at least 4.5', (_scheme, colors, tints) => {
  const pairs = Object.keys(tints).flatMap((tone) => [
    ...[tints[tone], colors.background, colors.surface, colors.muted, colors.onPrimary].map((other) => [
      colors[tone],
      other,
    ]),
    [colors.textSecondary, tints[tone]],
  ]);

  expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
});
