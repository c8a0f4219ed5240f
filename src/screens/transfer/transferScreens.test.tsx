import { act, screen } from '@testing-library/react-native';

import { createBaby, createSleep } from '../../../tests/support/fixtures';
import {
  createHuckleberryCsv,
  createImportFile,
  generateHuckleberryCsv,
  readFixture,
} from '../../../tests/support/importFiles';
import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';
import { AppError } from '../../domain/errors';

const HUCKLEBERRY_FILE = createImportFile(readFixture('huckleberry'));

async function openScreen(name, scenario) {
  const services = await renderApp(scenario);
  await pressControl('tab', 'More');
  await pressButton(new RegExp(`^${name}`));
  return services;
}

async function openImportWith(...files) {
  const services = await openScreen('Import');
  services.files.pickedFiles = files;
  await pressButton('Choose files');
  return services;
}

describe('Import', () => {
  it('stays on the intro when the picker is cancelled', async () => {
    await openImportWith();

    expect(screen.getByRole('heading', { name: 'Bring your history' })).toBeOnTheScreen();
  });

  it('previews the count and the date span before it writes', async () => {
    const { server } = await openImportWith(HUCKLEBERRY_FILE);

    expect(await screen.findByRole('heading', { name: '8 entries' })).toBeOnTheScreen();
    expect(screen.getByText(/^3 Sept? 2026 – 16 Sept? 2026$/)).toBeOnTheScreen();
    expect(server.revisions).toEqual([]);
  });

  it('names the line of a skipped row', async () => {
    await openImportWith(HUCKLEBERRY_FILE);

    await pressButton(/Not tracked in Naptide/);

    expect(screen.getByText('log.csv, line 7 · Pump')).toBeOnTheScreen();
  });

  it('says when notes will be cut', async () => {
    await openImportWith(
      createImportFile(createHuckleberryCsv(`Diaper,2027-01-08 12:40,,,,,Pee,${'a'.repeat(201)}`)),
    );

    expect(await screen.findByText('1 long note will be cut to 200 characters')).toBeOnTheScreen();
  });

  it('warns about entries from before the birth', async () => {
    await openImportWith(createImportFile(createHuckleberryCsv('Diaper,2024-01-08 12:40,,,,,Pee,')));

    expect(await screen.findByText('Check that these files belong to Mila.')).toBeOnTheScreen();
  });

  it('names a file over the size limit, and offers the others', async () => {
    await openImportWith({ ...HUCKLEBERRY_FILE, name: 'large.csv', sizeBytes: 11_000_000 }, HUCKLEBERRY_FILE);

    expect(await screen.findByText('large.csv was skipped')).toBeOnTheScreen();
    expect(screen.getByText(/over the limit of 10 MB/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 8 entries' })).toBeEnabled();
  });

  it('asks for the date order and applies the answer', async () => {
    await openImportWith(createImportFile('Baby,Time,Status\nMila,10/11/26 8:00,Wet'));

    await pressControl('radio', /Day first/);
    await pressButton('Continue');

    await screen.findByRole('heading', { name: '1 entry' });
    expect(screen.getByText('10 Nov 2026')).toBeOnTheScreen();
  });

  it('shows an imported sleep on Today', async () => {
    await openImportWith(createImportFile(createHuckleberryCsv('Sleep,2027-01-09 11:00,2027-01-09 12:00')));

    await pressButton('Import 1 entry');
    await pressButton('See today’s schedule');

    expect(await screen.findByText(/Awake for 48\sm/)).toBeOnTheScreen();
  });

  it('finds nothing new in the same file', async () => {
    await openImportWith(HUCKLEBERRY_FILE);
    await pressButton('Import 8 entries');

    await pressButton('Import more files');

    expect(await screen.findByRole('heading', { name: 'Nothing new to add' })).toBeOnTheScreen();
  });

  it('keeps the chosen files while offline, for a retry', async () => {
    const { files, network } = await openScreen('Import');
    await act(() => network.setIsOnline(false));
    files.pickedFiles = [HUCKLEBERRY_FILE];
    await pressButton('Choose files');
    await screen.findByRole('heading', { name: 'The import couldn’t start' });
    files.pickedFiles = [];

    await act(() => network.setIsOnline(true));
    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: '8 entries' })).toBeOnTheScreen();
  });

  it('adds only the rest after an interruption', async () => {
    const { eventImport, server } = await openImportWith(createImportFile(generateHuckleberryCsv(150)));
    const { writeRevisions } = eventImport;
    jest
      .spyOn(eventImport, 'writeRevisions')
      .mockImplementationOnce(writeRevisions)
      .mockRejectedValueOnce(new AppError('offline', 'unavailable'));
    await pressButton('Import 150 entries');
    await screen.findByRole('heading', { name: 'The import was interrupted' });
    expect(screen.getByText('50 of 150 saved')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: '150 entries' })).toBeOnTheScreen();
    expect(server.revisions).toHaveLength(150);
  });

  it('asks before leaving a running import', async () => {
    const { eventImport } = await openImportWith(HUCKLEBERRY_FILE);
    jest.spyOn(eventImport, 'writeRevisions').mockReturnValue(new Promise(() => {}));
    await pressButton('Import 8 entries');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Stop the import?' })).toBeOnTheScreen();
  });
});

describe('Export', () => {
  const events = [createSleep('2026-09-16T13:00', '2026-09-16T14:00')];

  it('shares events of any age without Premium', async () => {
    const { files } = await openScreen('Export', {
      events,
      babies: [createBaby({ premiumExpiresAt: null })],
    });

    await pressButton('Export as CSV');

    await screen.findByRole('heading', { name: 'Your file is ready' });
    expect(files.sharedFiles).toEqual([
      { name: 'naptide-mila-2027-01-09.csv', text: expect.stringContaining('sleep,nap,2026-09-16T13:00:00') },
    ]);
  });

  it('says when there is nothing to export', async () => {
    await openScreen('Export');

    await pressButton('Export as CSV');

    expect(await screen.findByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
  });

  it('explains why it needs a connection', async () => {
    const { network } = await openScreen('Export', { events });

    await act(() => network.setIsOnline(false));

    expect(screen.getByText(/Exporting needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeDisabled();
  });

  it('offers a retry when reading the log fails', async () => {
    const services = await openScreen('Export', { events });
    jest.spyOn(services.events, 'fetchPage').mockRejectedValueOnce(new Error('internal'));
    await pressButton('Export as CSV');

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Your file is ready' })).toBeOnTheScreen();
  });

  it('says when the file cannot be shared', async () => {
    const { files } = await openScreen('Export', { events });
    jest.spyOn(files, 'shareCsvFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export as CSV');

    expect(await screen.findByText(/The file couldn’t be shared/)).toBeOnTheScreen();
  });
});
