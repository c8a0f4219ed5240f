import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from '../../dev/browser/previewSettings';
import { createSampleLog } from '../../dev/seed/sampleLog';
import { seedBaby, seedEvents, seedMembership, seedUser } from '../../dev/seed/seedDatabase';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import type { Baby } from '../../src/domain/baby/baby';
import { createSleepContent, type EventContent } from '../../src/domain/events/event';
import { addDays, parseClockTime } from '../../src/domain/time/calendar';
import { getCalendarDate, getInstant } from '../../src/domain/time/zonedTime';

/** The emulators run on the real clock, so browser tests keep the real date and choose only the time of day. */
export const TODAY = getCalendarDate(Date.now(), 'UTC');

export const getTimeToday = (time: string, dayOffset = 0) =>
  getInstant(addDays(TODAY, dayOffset), parseClockTime(time), 'UTC');

/** A name of the maximum length. */
export const LONG_NAME = 'Maximiliana Alexandrina Wolkenstein-Roux';

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export const createSleepToday = (start: string, end: string | null) =>
  createSleepContent(getTimeToday(start), end === null ? null : getTimeToday(end));

export const createLastNight = (end = '07:00') =>
  createSleepContent(getTimeToday('19:50', -1), getTimeToday(end));

/** Changes the simulated phone's settings, and tells the app as a return to the foreground would. */
export async function updatePreviewSettings(page: Page, changes: PreviewSettings) {
  await page.evaluate(
    ([key, values]) => {
      const settings = { ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...values };
      localStorage.setItem(key, JSON.stringify(settings));
      document.dispatchEvent(new Event('visibilitychange'));
      localStorage.setItem(key, JSON.stringify({ ...settings, shouldKeepConnection: false }));
    },
    [PREVIEW_SETTINGS_KEY, changes] as const,
  );
}

export const setAppTime = (page: Page, now: number) =>
  updatePreviewSettings(page, { clockOffsetMs: now - Date.now() });

export async function openApp(page: Page, now = getTimeToday('12:48'), preview: PreviewSettings = {}) {
  await page.addInitScript(
    ([key, settings]) => localStorage.setItem(key, localStorage.getItem(key) ?? JSON.stringify(settings)),
    [PREVIEW_SETTINGS_KEY, { clockOffsetMs: now - Date.now(), isDevPanelHidden: true, ...preview }] as const,
  );
  await page.goto('/');
}

export async function signIn(page: Page, email: string, password = TEST_PASSWORD) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export interface FamilyOptions {
  now?: number;
  ageWeeks?: number;
  baby?: Partial<Baby>;
  events?: EventContent[];
  /** Days of generated log before `now`. */
  sampleDays?: number;
  preview?: PreviewSettings;
}

export async function seedFamily({
  now = getTimeToday('12:48'),
  ageWeeks = 20,
  events = [],
  sampleDays,
  ...options
}: FamilyOptions = {}) {
  const owner = await seedUser({ email: createEmail(), displayName: 'Alex' });
  const baby = await seedBaby(owner, {
    name: 'Mila',
    birthDate: addDays(TODAY, -ageWeeks * 7),
    createdAt: now,
    ...options.baby,
  });
  await seedEvents(baby, [...events, ...(sampleDays ? createSampleLog(baby, now, sampleDays) : [])]);
  return { owner, baby, now };
}

export async function seedMember(baby: Baby, displayName: string) {
  const member = await seedUser({ email: createEmail(), displayName });
  await seedMembership(baby, member);
  return member;
}

/** Seeds a new owner and baby, signs in and waits for Today. */
export async function openFamily(page: Page, options: FamilyOptions = {}) {
  const family = await seedFamily(options);
  await openApp(page, family.now, options.preview);
  await signIn(page, family.owner.email);
  await expect(page.getByText('Sleep, last 24 h')).toBeVisible();
  return family;
}

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

export const pressTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function openFromMore(page: Page, name: RegExp) {
  await pressTab(page, 'More');
  await pressButton(page, name);
}

/** Opens the date or time field whose label starts with `label`, and picks `value`. */
export async function pickValue(page: Page, label: string, value: string) {
  await pressButton(page, new RegExp(`^${label}`));
  const input = page.locator('input[type=date], input[type=time]');
  await input.fill('');
  await input.fill(value);
  await input.press('Enter');
}
