import type { ColumnIndexes } from '../rowReader';
import { BABY_BUDDY_LAYOUTS } from './babyBuddy';
import { BABY_TRACKER_LAYOUTS } from './babyTracker';
import { GLOW_LAYOUTS } from './glow';
import { HUCKLEBERRY_LAYOUT } from './huckleberry';
import type { Layout } from './layout';
import { NAPTIDE_LAYOUT } from './naptide';

const LAYOUTS = [
  NAPTIDE_LAYOUT,
  HUCKLEBERRY_LAYOUT,
  ...BABY_TRACKER_LAYOUTS,
  ...GLOW_LAYOUTS,
  ...BABY_BUDDY_LAYOUTS,
];
const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_LINE = 50;
const MAX_COLUMN_COUNT = 100;

const COLUMN_ALIASES = new Map([
  ['notes', 'note'],
  ['totalduration', 'total'],
]);

export interface Header {
  layout: Layout;
  lineIndex: number;
  delimiter: string;
  columns: ColumnIndexes;
  columnCount: number;
}

/** Drops case, spacing, punctuation and a unit of minutes: `Left Duration (min)` becomes `leftduration`. */
function normalizeColumnName(text: string): string {
  const name = text
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace(/min(ute)?s?$/, '');
  return COLUMN_ALIASES.get(name) ?? name;
}

function matchesLayout(names: readonly string[], layout: Layout): boolean {
  return (
    [...layout.timeColumns, ...layout.requiredColumns].every((name) => names.includes(name)) &&
    !names.some((name) => layout.excludedColumns?.test(name))
  );
}

/** Returns the first line that is the header of a known layout. A title may precede it. */
export function findHeader(lines: readonly string[]): Header | null {
  for (const [lineIndex, line] of lines.slice(0, MAX_HEADER_LINE).entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter, MAX_COLUMN_COUNT).map(normalizeColumnName);
      const layout = LAYOUTS.find((candidate) => matchesLayout(names, candidate));
      if (!layout) continue;
      const columns = new Map(names.map((name) => [name, names.indexOf(name)]));
      return { layout, lineIndex, delimiter, columns, columnCount: names.length };
    }
  }
  return null;
}
