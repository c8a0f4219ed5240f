import { createDiaper, createFeeding, createSleep, parseDiaperKind } from './contents';
import type { Layout } from './layout';

const GLOW = {
  format: 'glow',
  /** 05/21/2020 8:44:00 PM */
  monthFirstSpelling: /^\d\d\/\d\d\/\d{4} [1-9]\d?:\d\d:\d\d [AP]M$/,
} as const;

export const GLOW_LAYOUTS: Layout[] = [
  {
    ...GLOW,
    timeColumns: ['begintime', 'endtime'],
    requiredColumns: [],
    excludedColumns: /left|right|breast|amount/,
    readEvents: (row) => [createSleep(row.readInterval('begintime', 'endtime'), row.getNote())],
  },
  {
    ...GLOW,
    timeColumns: ['timeoffeeding'],
    requiredColumns: ['milktype'],
    milkTypeColumn: 'milktype',
    readEvents: (row) => [
      createFeeding(row.readTime('timeoffeeding'), 'bottle', {
        amountMl: row.readVolumeMl('amountml', 'ml') ?? row.readVolumeMl('amountoz', 'oz'),
        note: row.getNote(),
      }),
    ],
  },
  {
    ...GLOW,
    timeColumns: ['timeoffeeding'],
    requiredColumns: ['ingredients'],
    readEvents: (row) => [
      createFeeding(row.readTime('timeoffeeding'), 'solids', { note: row.getNote('ingredients') }),
    ],
  },
  {
    ...GLOW,
    timeColumns: ['diapertime'],
    requiredColumns: ['inthediaper'],
    readEvents: (row) => [
      createDiaper(row.readTime('diapertime'), parseDiaperKind(row.getText('inthediaper')), row.getNote()),
    ],
  },
];
