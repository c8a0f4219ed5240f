import { expect, test, type Page } from '@playwright/test';

import {
  getTimeToday,
  openApp,
  openFamily,
  pressButton,
  pressTab,
  seedMember,
  signIn,
} from '../support/browser';

const EMPTY_MESSAGE = 'Nothing logged yet — start with the big button on Today.';

/** The second tap goes to the same element, which has moved with the closing sheet. */
async function pressSaveTwice(page: Page) {
  await page.getByRole('button', { name: 'Save' }).evaluate(async (button: HTMLElement) => {
    button.click();
    await new Promise(requestAnimationFrame);
    button.click();
  });
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('an empty History shows its message', async ({ page }) => {
  await openFamily(page);

  await pressTab(page, 'History');

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a bottle logged offline reaches a second member within 30 s of reconnecting', async ({
  page,
  context,
  browser,
}) => {
  const { baby } = await openFamily(page);
  const member = await seedMember(baby, 'Sam');
  const memberContext = await browser.newContext();
  const memberPage = await memberContext.newPage();
  await openApp(memberPage);
  await signIn(memberPage, member.email);
  await pressTab(memberPage, 'History');

  await context.setOffline(true);
  await pressButton(page, 'Feeding');
  await page.getByLabel('Amount in ml').fill('120');
  await pressButton(page, 'Save');
  await expect(page.getByText('Bottle · 120 ml')).toBeVisible();
  await expect(memberPage.getByText(EMPTY_MESSAGE)).toBeVisible();
  await context.setOffline(false);

  await expect(memberPage.getByText('120 ml · by Alex')).toBeVisible({ timeout: 30_000 });
  await memberContext.close();
});

test('Save tapped twice logs one event in each form', async ({ page }) => {
  await openFamily(page);

  for (const buttonName of ['Feeding', 'Diaper', 'Add sleep']) {
    await pressButton(page, buttonName);
    await pressSaveTwice(page);
  }
  await pressTab(page, 'History');

  await expect(page.getByText(/^1\snap, .+ · 1\sfeeding · 1\sdiaper$/)).toBeVisible();
  await expect(page.getByText('Merge into one')).toBeHidden();
});

test('a sheet that is saved before it has opened does not stay open', async ({ page }) => {
  await openFamily(page);

  await page.getByRole('button', { name: 'Diaper', exact: true }).evaluate((diaperButton: HTMLElement) => {
    const observer = new MutationObserver(() => {
      const saveButton = [...document.querySelectorAll('button')].find(
        ({ textContent }) => textContent === 'Save',
      );
      if (!saveButton) return;
      observer.disconnect();
      saveButton.click();
    });
    observer.observe(document.body, { subtree: true, childList: true });
    diaperButton.click();
  });

  await expect(page.getByText('Just now')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('scrolling History loads the days before the cache', async ({ page }) => {
  const events = Array.from({ length: 70 }, (_, dayIndex) => ({
    type: 'diaper' as const,
    kind: 'wet' as const,
    time: getTimeToday('09:00', -dayIndex),
    note: `Day ${dayIndex + 1}`,
  }));
  await openFamily(page, { events });
  await pressTab(page, 'History');
  await page.getByText('“Day 1”').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('No earlier entries')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await expect(page.getByText('“Day 70”')).toBeVisible();
});
