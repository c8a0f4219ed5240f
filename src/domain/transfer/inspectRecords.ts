import { MAX_AMOUNT_ML } from '../events/eventSchema';
import { convertToMl } from '../events/volume';
import { visitInChunks } from './chunks';
import type { CsvRecord } from './csvRecords';
import { DATE_ORDERS, detectDateOrder, parseDateTime, type DateOrder } from './dateTimeText';
import type { Header } from './formats/findHeader';
import type { Child } from './formats/layout';
import { parseDecimal } from './quantityText';
import { RowText } from './rowReader';

/** The share of a file's decisive dates that must agree, so that one mistyped date causes no question. */
const MIN_ORDER_AGREEMENT = 0.9;

export interface CellExample {
  line: number;
  text: string;
}

/** What a file's values show about the things that its header leaves open. */
export interface Inspection {
  children: Child[];
  dateOrder: DateOrder;
  /** A date that reads differently in the two orders, if the file does not determine `dateOrder`. */
  ambiguousDate: CellExample | null;
  /** An amount without a unit, unless the file's amounts are too large to be ounces. */
  ambiguousAmount: CellExample | null;
}

export async function inspectRecords(
  { layout, columns }: Header,
  records: readonly CsvRecord[],
): Promise<Inspection> {
  const childrenById = new Map<string, Child>();
  const orderCounts = { dayFirst: 0, monthFirst: 0 };
  const ambiguousDates: CellExample[] = [];
  const smallAmounts: CellExample[] = [];
  let largeAmountCount = 0;

  function inspectChild(row: RowText) {
    const child = layout.getChild?.(row);
    if (!child?.id || childrenById.has(child.id)) return;
    // A row without a time, such as a total, names no child.
    const timeText = row.getText(layout.timeColumns[0]);
    if (DATE_ORDERS.some((order) => parseDateTime(timeText, order))) childrenById.set(child.id, child);
  }

  function inspectDate(text: string, line: number) {
    const order = detectDateOrder(text);
    if (order === 'ambiguous') ambiguousDates.push({ line, text });
    else if (order) orderCounts[order]++;
  }

  function inspectAmount(text: string, line: number) {
    const amount = parseDecimal(text);
    if (!amount) return;
    if (convertToMl(amount, 'oz') > MAX_AMOUNT_ML) largeAmountCount++;
    else smallAmounts.push({ line, text });
  }

  await visitInChunks(records, ({ cells, line }) => {
    const row = new RowText(cells, columns);
    inspectChild(row);
    for (const column of layout.timeColumns) inspectDate(row.getText(column), line);
    inspectAmount(layout.getBottleAmount?.(row) ?? '', line);
  });

  const dateOrder = orderCounts.dayFirst > orderCounts.monthFirst ? 'dayFirst' : 'monthFirst';
  const decisiveCount = orderCounts.dayFirst + orderCounts.monthFirst;
  const ambiguousDate = ambiguousDates.find(({ text }) => parseDateTime(text, dateOrder)) ?? null;
  const isOrderKnown =
    decisiveCount > 0
      ? orderCounts[dateOrder] / decisiveCount >= MIN_ORDER_AGREEMENT
      : layout.monthFirstSpelling?.test(ambiguousDate?.text ?? '');
  return {
    children: [...childrenById.values()],
    dateOrder,
    ambiguousDate: isOrderKnown ? null : ambiguousDate,
    ambiguousAmount: largeAmountCount > smallAmounts.length ? null : (smallAmounts[0] ?? null),
  };
}
