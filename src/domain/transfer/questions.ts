import { uniqBy } from 'es-toolkit/array';

import { DATE_ORDERS } from './dateTimeText';
import type { Child } from './formats/layout';
import type { ImportTable } from './importFile';
import type { CellExample } from './inspectRecords';
import type { ReadOptions } from './rowReader';

export type ImportQuestion =
  | { id: string; type: 'child'; children: Child[] }
  | { id: string; type: 'dateOrder' | 'unit'; fileName: string; example: CellExample };

/** Maps a question's id to a child's id, a `DateOrder` or a `VolumeUnit`. */
export type ImportAnswers = Readonly<Record<string, string>>;

export interface TableOptions extends Pick<ReadOptions, 'dateOrder' | 'unit'> {
  /** Undefined when the files hold at most one child. */
  childId: string | undefined;
}

/** One tracker's files share their children, but the date order and the unit can differ between them. */
function getQuestionIds(table: ImportTable, tableIndex: number) {
  return {
    child: `child:${table.layout.format}`,
    dateOrder: `dateOrder:${tableIndex}`,
    unit: `unit:${tableIndex}`,
  };
}

/** Returns the next thing that only the user can decide, or null when `tables` can be parsed. */
export function findQuestion(tables: readonly ImportTable[], answers: ImportAnswers): ImportQuestion | null {
  for (const [index, table] of tables.entries()) {
    const { fileName, layout, ambiguousDate, ambiguousAmount } = table;
    const ids = getQuestionIds(table, index);
    const childId = answers[ids.child];
    const children = uniqBy(
      tables.flatMap((other) => (other.layout.format === layout.format ? other.children : [])),
      (child) => child.id,
    );

    if (!childId && children.length > 1) return { id: ids.child, type: 'child', children };
    if (childId && table.children.length > 0 && table.children.every(({ id }) => id !== childId)) continue;
    if (ambiguousDate && !answers[ids.dateOrder])
      return { id: ids.dateOrder, type: 'dateOrder', fileName, example: ambiguousDate };
    if (ambiguousAmount && !answers[ids.unit])
      return { id: ids.unit, type: 'unit', fileName, example: ambiguousAmount };
  }
  return null;
}

export function getTableOptions(
  table: ImportTable,
  tableIndex: number,
  answers: ImportAnswers,
): TableOptions {
  const ids = getQuestionIds(table, tableIndex);
  return {
    childId: answers[ids.child],
    dateOrder: DATE_ORDERS.find((order) => order === answers[ids.dateOrder]) ?? table.dateOrder,
    unit: answers[ids.unit] === 'oz' ? 'oz' : 'ml',
  };
}
