import type { EventContent } from '../../events/event';
import { getMinutesBetween } from '../../time/duration';
import type { RowReader, RowText } from '../rowReader';
import { RowError } from '../skippedRow';
import { createDiaper, createFeeding, createNursing, createSleep, getDiaperKind } from './contents';
import type { Child, Layout } from './layout';

function getChild(row: RowText): Child {
  const name = `${row.getText('childfirstname')} ${row.getText('childlastname')}`.trim();
  // A spreadsheet may write the id 1 as 1.0.
  return { id: row.getText('childid').replace(/[.,]0+$/, ''), name };
}

/** Milk that is given by cup or spoon counts as a bottle. */
function isBottle(row: RowText): boolean {
  const method = row.getKeyword('method');
  return row.getKeyword('type') !== 'solid food' && ['bottle', 'parent fed', 'self fed'].includes(method);
}

function readFeeding(row: RowReader): EventContent[] {
  const { start: time, end } = row.readInterval('start', 'end');
  const minutes = getMinutesBetween(time, end);
  const fields = { durationMin: minutes || null, note: row.getNote() };
  if (row.getKeyword('type') === 'solid food') return [createFeeding(time, 'solids', fields)];
  if (isBottle(row))
    return [createFeeding(time, 'bottle', { ...fields, amountMl: row.readVolumeMl('amount') })];

  switch (row.getKeyword('method')) {
    case 'left breast':
      return [createFeeding(time, 'breastLeft', fields)];
    case 'right breast':
      return [createFeeding(time, 'breastRight', fields)];
    case 'both breasts':
      return createNursing(
        [
          { kind: 'breastLeft', time, minutes: Math.ceil(minutes / 2) },
          { kind: 'breastRight', time, minutes: Math.floor(minutes / 2) },
        ],
        fields.note,
      );
    default:
      throw new RowError('unknownValue', row.getText('method'));
  }
}

const BABY_BUDDY = { format: 'babyBuddy', getChild } as const;

export const BABY_BUDDY_LAYOUTS: Layout[] = [
  {
    ...BABY_BUDDY,
    timeColumns: ['start', 'end'],
    // `nap` only identifies the file: Naptide's own rule decides between nap and night.
    requiredColumns: ['childid', 'nap'],
    readEvents: (row) => [createSleep(row.readInterval('start', 'end'), row.getNote())],
  },
  {
    ...BABY_BUDDY,
    timeColumns: ['start', 'end'],
    requiredColumns: ['childid', 'method'],
    milkTypeColumn: 'type',
    getBottleAmount: (row) => (isBottle(row) ? row.getText('amount') : ''),
    readEvents: readFeeding,
  },
  {
    ...BABY_BUDDY,
    timeColumns: ['time'],
    requiredColumns: ['childid', 'wet', 'solid'],
    readEvents: (row) => [
      createDiaper(
        row.readTime('time'),
        getDiaperKind(row.readFlag('wet'), row.readFlag('solid')),
        row.getNote(),
      ),
    ],
  },
];
