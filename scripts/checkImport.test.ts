import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createHuckleberryCsv } from '../tests/support/importFiles';

const directory = mkdtempSync(path.join(tmpdir(), 'import-check-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runCheck(text) {
  const inputFile = path.join(directory, 'input.csv');
  writeFileSync(inputFile, text);
  return spawnSync('npm', ['run', '--silent', 'import:check', '--', inputFile], { encoding: 'utf8' });
}

it('prints the format, the events before merging and the skipped rows', () => {
  const { stdout } = runCheck(
    createHuckleberryCsv(
      'Sleep,2024-07-16 19:30,2024-07-17 06:45',
      'Sleep,2024-07-16 19:00,2024-07-16 23:00',
      'Pump,2024-07-16 12:00',
      'Feed,2024-07-16 08:00,,,Formula,Bottle,4oz,Warm',
    ),
  );

  expect(JSON.parse(stdout)).toEqual({
    format: 'huckleberry',
    events: [
      {
        type: 'sleep',
        start: '2024-07-16T19:30:00.000Z',
        end: '2024-07-17T06:45:00.000Z',
        kind: 'night',
        note: null,
      },
      {
        type: 'sleep',
        start: '2024-07-16T19:00:00.000Z',
        end: '2024-07-16T23:00:00.000Z',
        kind: 'night',
        note: null,
      },
      {
        type: 'feeding',
        time: '2024-07-16T08:00:00.000Z',
        kind: 'bottle',
        durationMin: null,
        amountMl: 118,
        note: 'Warm',
      },
    ],
    skippedRows: [{ line: 4, reason: 'Not tracked in Naptide: Pump' }],
  });
});

it('exits with 1 and names an ambiguity', () => {
  expect(runCheck('Baby,Time,Status\nMila,3/4/24 8:00,Wet')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('"3/4/24 8:00" on line 2 can be day first or month first'),
  });
});

it('exits with 1 and names the size limit', () => {
  expect(runCheck('a'.repeat(11_000_000))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('over the limit of 10 MB'),
  });
});
