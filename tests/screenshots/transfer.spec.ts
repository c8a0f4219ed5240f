import { expect, test, type Page } from '@playwright/test';

import { getTimeToday, openFamily, openFromMore, pressButton, TODAY } from '../support/browser';
import { failFirestoreQueries, pauseFirestore } from '../support/firestoreRequests';
import { generateHuckleberryCsv } from '../support/importFiles';
import { captureDialog, captureFullScreen } from '../support/screenshot';

const HISTORY = [
  generateHuckleberryCsv(150, getTimeToday('00:00')),
  `Sleep,${TODAY} 09:00,${TODAY} 10:00,,,,,${'A long note. '.repeat(20)}`,
  `Sleep,${TODAY} 09:45,${TODAY} 10:15`,
  `Pump,${TODAY} 08:00`,
  `Tummy time,${TODAY} 08:30`,
  'Sleep,after lunch,',
].join('\n');
const AMBIGUOUS_FEEDINGS = [
  'child_id,child_first_name,start,end,type,method,amount',
  '1,Mila,3/4/2026 8:00,3/4/2026 8:10,formula,bottle,4.5',
  '2,Noa,3/4/2026 8:00,3/4/2026 8:10,formula,bottle,4',
].join('\n');

async function chooseFiles(page: Page, buttonName: string, textsByName: Record<string, string>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await chooser.setFiles(
    Object.entries(textsByName).map(([name, text]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    })),
  );
}

async function captureStep(page: Page, heading: string, name: string) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible({ timeout: 45_000 });
  await captureFullScreen(page, name);
}

test('import: preview, progress and summary', async ({ page }) => {
  test.slow();
  await openFamily(page);
  await openFromMore(page, /^Import/);
  await captureStep(page, 'Bring your history', 'import-intro');

  const resumeReads = await pauseFirestore(page);
  await chooseFiles(page, 'Choose files', { 'huckleberry.csv': HISTORY, 'growth.csv': 'Date,Weight' });
  await captureStep(page, 'Reading your files', 'import-reading');
  resumeReads();
  await pressButton(page, /^Date or time/);
  await captureStep(page, '151 entries', 'import-preview');

  const resumeWrites = await pauseFirestore(page);
  await pressButton(page, 'Import 151 entries');
  await captureStep(page, 'Importing your history', 'import-progress');
  await captureStep(page, 'The import was interrupted', 'import-interrupted');
  resumeWrites();
  await pressButton(page, 'Try again');
  await captureStep(page, 'Your history is in', 'import-summary');

  await chooseFiles(page, 'Import more files', { 'huckleberry.csv': HISTORY });
  await captureStep(page, 'Nothing new to add', 'import-nothing-new');
});

test('import: refusal, questions and offline', async ({ page }) => {
  await openFamily(page);
  await openFromMore(page, /^Import/);
  await chooseFiles(page, 'Choose files', { 'everything.csv': 'a'.repeat(11_000_000) });
  await captureStep(page, 'Nothing to import', 'import-too-large');

  await chooseFiles(page, 'Choose other files', { 'feedings.csv': AMBIGUOUS_FEEDINGS });
  await page.context().setOffline(true);
  for (const [heading, name] of [
    ['Which child?', 'import-question-child'],
    ['Day or month first?', 'import-question-date'],
    ['Which unit?', 'import-question-unit'],
  ] as const) {
    await page.getByRole('radio').first().click();
    await captureStep(page, heading, name);
    await pressButton(page, 'Continue');
  }
  await captureStep(page, 'The import couldn’t start', 'import-offline');
});

test('import: stopping', async ({ page }) => {
  await openFamily(page);
  await openFromMore(page, /^Import/);
  await chooseFiles(page, 'Choose files', { 'huckleberry.csv': HISTORY });
  await expect(page.getByRole('heading', { name: '151 entries' })).toBeVisible();
  await pauseFirestore(page);
  await pressButton(page, 'Import 151 entries');
  await expect(page.getByRole('heading', { name: 'Importing your history' })).toBeVisible();
  await captureDialog(page, 'Back', 'import-stop-dialog');
});

test('export', async ({ page }) => {
  await openFamily(page, { sampleDays: 3 });
  await openFromMore(page, /^Export/);
  await captureStep(page, 'Your log is yours', 'export-intro');

  const resumeReads = await pauseFirestore(page);
  await pressButton(page, 'Export as CSV');
  await captureStep(page, 'Gathering the whole log', 'export-progress');
  resumeReads();
  await captureStep(page, 'Your file is ready', 'export-ready');
});

test('export: empty and offline', async ({ page }) => {
  await openFamily(page);
  await openFromMore(page, /^Export/);
  await pressButton(page, 'Export as CSV');
  await captureStep(page, 'Nothing to export yet', 'export-empty');

  await pressButton(page, 'Go to Today');
  await page.context().setOffline(true);
  await openFromMore(page, /^Export/);
  await captureStep(page, 'Your log is yours', 'export-offline');
});

test('export: failure', async ({ page }) => {
  await openFamily(page);
  await failFirestoreQueries(page);
  await openFromMore(page, /^Export/);
  await pressButton(page, 'Export as CSV');
  await captureStep(page, 'The export didn’t finish', 'export-error');
});
