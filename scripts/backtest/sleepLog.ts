import Papa from 'papaparse';

import type { Interval } from '../../src/domain/time/duration';

/** Parses a CSV with the columns `start` and `end`, as ISO times without a zone, into intervals in UTC. */
export function parseSleepLog(text: string, fileName: string): Interval[] {
  const { data } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: 'greedy' });
  const sleeps = data.map((row, index) => {
    const sleep = { start: Date.parse(`${row.start}Z`), end: Date.parse(`${row.end}Z`) };
    if (sleep.start <= sleep.end) return sleep;
    throw new Error(
      `${fileName}, row ${index + 1}: start and end must be ordered ISO times, received ${row.start} and ${row.end}`,
    );
  });
  return sleeps.sort((first, second) => first.start - second.start);
}
