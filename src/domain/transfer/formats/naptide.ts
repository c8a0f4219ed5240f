import { DIAPER_KINDS, EVENT_TYPES, FEEDING_KINDS, SLEEP_KINDS, type EventContent } from '../../events/event';
import { unescapeFormulas } from '../formulaEscape';
import type { RowReader } from '../rowReader';
import { createDiaper, createFeeding } from './contents';
import type { Layout } from './layout';

function readEvent(row: RowReader): EventContent {
  const type = row.readChoice('type', EVENT_TYPES);
  const start = row.readTime('start');
  const note = unescapeFormulas(row.getNote() ?? '') || null;
  switch (type) {
    case 'sleep':
      return {
        type,
        start,
        end: row.getText('end') === '' ? null : row.readTime('end'),
        kind: row.readChoice('kind', SLEEP_KINDS),
        isKindOverridden: row.readFlag('kindoverridden'),
        isMorningWake: row.readFlag('morningwake'),
        isAwakeGapConfirmed: row.readFlag('awakegapconfirmed'),
        note,
      };
    case 'feeding':
      return createFeeding(start, row.readChoice('kind', FEEDING_KINDS), {
        durationMin: row.readMinutes('duration'),
        amountMl: row.readVolumeMl('amountml', 'ml'),
        note,
      });
    case 'diaper':
      return createDiaper(start, row.readChoice('kind', DIAPER_KINDS), note);
  }
}

/** Reads the file that `createExportCsv` writes. */
export const NAPTIDE_LAYOUT: Layout = {
  format: 'naptide',
  timeColumns: ['start', 'end'],
  requiredColumns: ['type', 'kind', 'duration', 'amountml'],
  keyColumn: 'eventid',
  readEvents: (row) => [readEvent(row)],
};
