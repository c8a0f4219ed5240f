import { chromium } from '@playwright/test';

import { MOON_PATH, STARS, WAVE_PATHS } from '../src/components/illustrations/shapes';
import { lightColors as colors } from '../src/theme/colors';
import { getChromiumLaunchOptions } from './chromium';
import { runMain } from './processes';

// Every drawing uses a 100 × 100 view box.
const [BACK_WAVE, MIDDLE_WAVE, FRONT_WAVE] = WAVE_PATHS;
const drawMoon = (fill: string) =>
  `<path d="${MOON_PATH}" fill="${fill}" transform="translate(30 16) scale(0.44)"/>`;
const drawWave = (wave: string, fill: string, opacity = 1) =>
  `<path d="${wave}" fill="${fill}" opacity="${opacity}" transform="translate(0 64) scale(0.25 0.36)"/>`;
const clipToCircle = (content: string) =>
  `<clipPath id="circle"><circle cx="50" cy="50" r="50"/></clipPath><g clip-path="url(#circle)">${content}</g>`;

/** Android shows only the middle two thirds of an adaptive icon. */
const fitAdaptiveIcon = (content: string) => `<g transform="translate(15 15) scale(0.7)">${content}</g>`;

const MARK = [
  `<linearGradient id="sky" x2="0.3" y2="1"><stop stop-color="${colors.skyTop}"/><stop offset="1" stop-color="${colors.skyBottom}"/></linearGradient>`,
  '<rect width="100" height="100" fill="url(#sky)"/>',
  ...STARS.map(
    ([x, y, radius, opacity]) =>
      `<circle cx="${10 + x * 0.8}" cy="${y + 6}" r="${radius / 2}" fill="white" opacity="${opacity}"/>`,
  ),
  drawMoon(colors.accent),
  drawWave(BACK_WAVE, colors.wave, 0.4),
  drawWave(MIDDLE_WAVE, colors.wave),
  drawWave(FRONT_WAVE, colors.background),
].join('');
const SILHOUETTE = clipToCircle(drawMoon('white') + drawWave(BACK_WAVE, 'white'));

const ICONS = [
  { name: 'icon', size: 1024, content: MARK },
  { name: 'splash', size: 600, content: fitAdaptiveIcon(clipToCircle(MARK)) },
  { name: 'adaptive-icon', size: 1024, content: fitAdaptiveIcon(MARK) },
  { name: 'monochrome-icon', size: 1024, content: fitAdaptiveIcon(SILHOUETTE) },
  { name: 'notification-icon', size: 96, content: SILHOUETTE },
];

runMain(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, size, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
});
