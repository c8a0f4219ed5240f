import { addDays } from '../../src/domain/time/calendar';
import { replayLog } from './protocol';
import { parseSleepLog } from './sleepLog';

function createLog(dayCount) {
  const rows = Array.from({ length: dayCount }, (_, index) => addDays('2020-10-01', index)).flatMap(
    (date, index) => [
      `${date}T09:${30 + index},${date}T11:00`,
      `${date}T14:00,${date}T15:15`,
      `${date}T19:00,${addDays(date, 1)}T07:00`,
    ],
  );
  return parseSleepLog(['start,end', ...rows].join('\n'), 'log.csv');
}

it('gives the same predictions whether or not later sleeps are in the log', () => {
  const earlier = replayLog(createLog(9));

  expect(replayLog(createLog(20)).slice(0, earlier.length)).toEqual(earlier);
});

it('leaves the first seven days unscored', () => {
  const firstScored = replayLog(createLog(9)).find(({ isScored }) => isScored);

  expect(new Date(firstScored.wake).toISOString()).toBe('2020-10-08T07:00:00.000Z');
});

it('names the row of an unreadable time', () => {
  expect(() => parseSleepLog('start,end\nnoon,2020-01-01T13:00', 'log.csv')).toThrow('log.csv, row 1');
});
