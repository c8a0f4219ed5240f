import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { updatePreviewSettings } from './browser';

const RENDER_DELAY_MS = 450;
const MAX_HEIGHT = 3000;

const VARIANTS = {
  light: { width: 390, height: 844, colorScheme: 'light', languageTag: 'en-GB', uses24HourClock: true },
  dark: { width: 390, height: 844, colorScheme: 'dark', languageTag: 'en-GB', uses24HourClock: true },
  small: { width: 320, height: 568, colorScheme: 'light', languageTag: 'fr-FR', uses24HourClock: false },
  large: { width: 430, height: 932, colorScheme: 'dark', languageTag: 'es-ES', uses24HourClock: false },
} as const;

type Variant = (typeof VARIANTS)[keyof typeof VARIANTS];

async function applyVariant(
  page: Page,
  { width, height, colorScheme, languageTag, uses24HourClock }: Variant,
) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await updatePreviewSettings(page, {
    locale: { languageTags: [languageTag], uses24HourClock },
    shouldKeepConnection: true,
  });
  await page.waitForTimeout(RENDER_DELAY_MS);
}

async function extendViewportToContent(page: Page, { width, height }: Variant) {
  const overflow = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(MAX_HEIGHT, height + overflow) });
}

async function checkAccessibility(page: Page, name: string) {
  // Keyboard focus order exists only in the browser preview.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-160)}`),
    );
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}

interface VariantHooks {
  beforeCapture?: (variant: Variant) => Promise<void>;
  afterCapture?: () => Promise<void>;
}

/**
 * Saves the current screen as `name.variant.png` for each variant in `SCREENSHOT_VARIANTS` (default: all), and
 * checks its accessibility in both themes. `hooks` run once per variant.
 */
export async function captureScreen(page: Page, name: string, hooks: VariantHooks = {}) {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    if (!selectedNames.includes(variantName)) continue;
    await applyVariant(page, variant);
    if (hooks.beforeCapture) {
      await hooks.beforeCapture(variant);
      await page.waitForTimeout(RENDER_DELAY_MS);
    }
    await page.screenshot({
      path: path.join(process.env.SCREENSHOT_DIRECTORY ?? 'test-results', `${name}.${variantName}.png`),
    });
    if (variantName === variant.colorScheme) await checkAccessibility(page, `${name}.${variantName}`);
    await hooks.afterCapture?.();
  }
  await applyVariant(page, VARIANTS.light);
}

/** Includes the content that would need scrolling. */
export const captureFullScreen = (page: Page, name: string) =>
  captureScreen(page, name, { beforeCapture: (variant) => extendViewportToContent(page, variant) });

/** Unlike a locator, the handle stays valid when a variant translates the button's label. */
export const getButtonHandle = (page: Page, name: string | RegExp) =>
  page
    .getByRole('button', { name, exact: true })
    .first()
    .evaluateHandle((button) => button);

/** Opens and cancels the dialog in each variant, because a dialog keeps the language in which it opened. */
export async function captureDialog(page: Page, buttonName: string | RegExp, name: string) {
  const button = await getButtonHandle(page, buttonName);
  await captureScreen(page, name, {
    beforeCapture: () => button.click(),
    afterCapture: () => page.getByRole('dialog').getByRole('button').last().click(),
  });
}
