import type { EventContent } from '../../events/event';
import type { VolumeUnit } from '../../events/volume';
import { addMinutes } from '../../time/duration';
import type { RowReader } from '../rowReader';
import { RowError } from '../skippedRow';
import {
  createDiaper,
  createFeeding,
  createNursing,
  createSleep,
  parseDiaperKind,
  type NursingSide,
} from './contents';
import type { Layout } from './layout';

const LEFT = { kind: 'breastLeft', name: 'left', column: 'leftduration' } as const;
const RIGHT = { kind: 'breastRight', name: 'right', column: 'rightduration' } as const;

function readSleep(row: RowReader): EventContent[] {
  const start = row.readTime('time');
  const minutes = row.readMinutes('duration');
  if (!minutes) throw new RowError('missingEnd');
  return [createSleep({ start, end: addMinutes(start, minutes) }, row.getNote())];
}

function readNursing(row: RowReader): EventContent[] {
  const time = row.readTime('time');
  const startSide = row.getKeyword('startside');
  const [first, second] = startSide === RIGHT.name ? [RIGHT, LEFT] : [LEFT, RIGHT];
  const firstMinutes = row.readMinutes(first.column) ?? 0;
  const sides: NursingSide[] = [
    { kind: first.kind, time, minutes: firstMinutes },
    { kind: second.kind, time: addMinutes(time, firstMinutes), minutes: row.readMinutes(second.column) ?? 0 },
  ].filter(({ minutes }) => minutes !== 0);

  if (sides.length === 0 && startSide === first.name)
    sides.push({ kind: first.kind, time, minutes: row.readMinutes('total') ?? 0 });
  return createNursing(sides, row.getNote());
}

function readDiaper(row: RowReader): EventContent[] {
  return [createDiaper(row.readTime('time'), parseDiaperKind(row.getText('status')), row.getNote())];
}

function createLayout(requiredColumns: string[], readEvents: Layout['readEvents']): Layout {
  return {
    format: 'babyTracker',
    timeColumns: ['time'],
    requiredColumns: ['baby', ...requiredColumns],
    excludedColumns: /activity|medic|supplement|food|^unit$|^(left|right|total)amount/,
    getChild: (row) => ({ id: row.getKeyword('baby'), name: row.getText('baby') }),
    readEvents,
  };
}

function createBottleLayout(column: string, unit?: VolumeUnit): Layout {
  return createLayout([column], (row) => [
    createFeeding(row.readTime('time'), 'bottle', {
      amountMl: row.readVolumeMl(column, unit),
      note: row.getNote(),
    }),
  ]);
}

export const BABY_TRACKER_LAYOUTS: Layout[] = [
  createLayout(['leftduration', 'rightduration'], readNursing),
  createBottleLayout('amountml', 'ml'),
  createBottleLayout('amountoz', 'oz'),
  // Older versions write the unit in each cell.
  { ...createBottleLayout('amount'), getBottleAmount: (row) => row.getText('amount') },
  createLayout(['duration'], readSleep),
  createLayout(['status'], readDiaper),
];
