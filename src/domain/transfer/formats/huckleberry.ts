import { compact } from 'es-toolkit/array';

import type { EventContent } from '../../events/event';
import { parseDecimal } from '../quantityText';
import type { RowReader, RowText } from '../rowReader';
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

/** 01:05, or with a side, 00:07R */
const DURATION = /^(\d+):(\d\d)(?::\d\d)?\s?([lr])?$/;

/** 120ml or 4 fl oz, anywhere in a cell */
const AMOUNT_WITH_UNIT = /\d\s?(?:fl\.? ?)?(?:ml|oz)\b/;

function parseDuration(keyword: string) {
  const match = DURATION.exec(keyword);
  return match && { minutes: Number(match[1]) * 60 + Number(match[2]), side: match[3] };
}

function readSide(row: RowReader, column: string, time: number): NursingSide[] {
  const keyword = row.getKeyword(column);
  if (keyword === '' || keyword.startsWith('null')) return [];
  const duration = parseDuration(keyword);
  if (!duration?.side) throw new RowError('invalidNumber', row.getText(column));
  return [{ kind: duration.side === 'l' ? 'breastLeft' : 'breastRight', time, minutes: duration.minutes }];
}

/** A bottle's amount belongs under End Condition. A bare number under Duration is a spreadsheet's time value. */
function findAmountColumns(row: RowText): string[] {
  const startCondition = row.getKeyword('startcondition');
  return compact([
    row.getText('endcondition') !== '' && 'endcondition',
    (AMOUNT_WITH_UNIT.test(startCondition) || parseDecimal(startCondition) !== null) && 'startcondition',
    AMOUNT_WITH_UNIT.test(row.getKeyword('duration')) && 'duration',
  ]);
}

function getBottleAmount(row: RowText): string {
  const [column] = row.getKeyword('startlocation') === 'bottle' ? findAmountColumns(row) : [];
  return column ? row.getText(column) : '';
}

function readBottleMl(row: RowReader): number | null {
  const columns = findAmountColumns(row);
  // Two amounts may be two kinds of milk, or the amounts offered and drunk.
  if (columns.length > 1)
    throw new RowError('invalidNumber', columns.map((column) => row.getText(column)).join(' / '));
  return columns[0] ? row.readVolumeMl(columns[0]) : null;
}

function readFeed(row: RowReader, note: string | null): EventContent[] {
  const time = row.readTime('start');
  if (row.readChoice('startlocation', ['bottle', 'breast']) === 'bottle')
    return [createFeeding(time, 'bottle', { amountMl: readBottleMl(row), note })];

  // The file does not say which side came first, so both keep the row's start.
  const sides = [...readSide(row, 'startcondition', time), ...readSide(row, 'endcondition', time)];
  const timedSides = sides.filter(({ minutes }) => minutes > 0);
  return createNursing(timedSides.length > 0 ? timedSides : sides, note);
}

function readEvents(row: RowReader): EventContent[] {
  const note = row.getNote()?.replaceAll('\\n', '\n').trim() || null;
  switch (row.getKeyword('type')) {
    case 'sleep': {
      const expectedMinutes = parseDuration(row.getKeyword('duration'))?.minutes;
      return [createSleep(row.readInterval('start', 'end', expectedMinutes), note)];
    }
    case 'feed':
      return readFeed(row, note);
    case 'solids': {
      const foodsAndNote = [row.getNote('startcondition'), note].filter(Boolean).join('\n');
      return [createFeeding(row.readTime('start'), 'solids', { note: foodsAndNote || null })];
    }
    case 'diaper':
      return [createDiaper(row.readTime('start'), parseDiaperKind(row.getText('endcondition')), note)];
    default:
      throw new RowError('unsupportedType', row.getText('type'));
  }
}

export const HUCKLEBERRY_LAYOUT: Layout = {
  format: 'huckleberry',
  timeColumns: ['start', 'end'],
  requiredColumns: ['type', 'startcondition', 'startlocation', 'endcondition'],
  milkTypeColumn: 'startcondition',
  getBottleAmount,
  readEvents,
};
