import { deburr, kebabCase } from 'es-toolkit/string';
import Papa from 'papaparse';

import type { Baby } from '../baby/baby';
import { getEventTime, type BabyEvent, type SleepKind } from '../events/event';
import { getSleepsSinceZoneChange } from '../events/zoneChange';
import { toClockTime } from '../time/calendar';
import { getMinutesBetween, MINUTE_MS } from '../time/duration';
import { getCalendarDate, getOffsetMs } from '../time/zonedTime';
import { visitInChunks } from './chunks';
import { getEventKey } from './eventKeys';
import { getClassifiedSleeps } from './eventLog';
import { escapeFormulas } from './formulaEscape';

/** Excel reads a CSV file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMNS = [
  'Type',
  'Kind',
  'Start',
  'End',
  'Duration (min)',
  'Amount (ml)',
  'Note',
  'Kind overridden',
  'Morning wake',
  'Awake gap confirmed',
  'Event ID',
] as const;

type ExportRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** Returns the local time with its UTC offset, which is unambiguous in a repeated hour. */
function formatInstant(instant: number, timeZone: string): string {
  const offsetMs = getOffsetMs(instant, timeZone);
  const localTime = new Date(instant + offsetMs).toISOString().replace(/(\.000)?Z$/, '');
  return `${localTime}${offsetMs < 0 ? '-' : '+'}${toClockTime(Math.abs(offsetMs) / MINUTE_MS)}`;
}

function getTypeCells(event: BabyEvent, timeZone: string): ExportRow {
  switch (event.type) {
    case 'sleep':
      return {
        End: event.end === null ? null : formatInstant(event.end, timeZone),
        'Duration (min)': event.end === null ? null : getMinutesBetween(event.start, event.end),
        'Kind overridden': Number(event.isKindOverridden),
        'Morning wake': Number(event.isMorningWake),
        'Awake gap confirmed': Number(event.isAwakeGapConfirmed),
      };
    case 'feeding':
      return { 'Duration (min)': event.durationMin, 'Amount (ml)': event.amountMl };
    case 'diaper':
      return {};
  }
}

/** Writes one row for each of `events`, which must be live and sorted. */
export async function createExportCsv(
  events: readonly BabyEvent[],
  baby: Baby,
  now: number,
): Promise<string> {
  // The stored kind of a sleep can be stale, because the rule depends on the sleeps around it.
  const derivedKinds = new Map<string, SleepKind>();
  const sleeps = getSleepsSinceZoneChange(await getClassifiedSleeps(events, baby, now), baby);
  await visitInChunks(sleeps, ({ kind, sourceEvents }) => {
    for (const { id, isKindOverridden } of sourceEvents) if (!isKindOverridden) derivedKinds.set(id, kind);
  });

  const lines = [COLUMNS.join(',')];
  await visitInChunks(events, (event) => {
    const row: ExportRow = {
      Type: event.type,
      Kind: derivedKinds.get(event.id) ?? event.kind,
      Start: formatInstant(getEventTime(event), baby.timeZone),
      Note: event.note && escapeFormulas(event.note),
      'Event ID': getEventKey(event.id),
      ...getTypeCells(event, baby.timeZone),
    };
    lines.push(Papa.unparse([COLUMNS.map((column) => row[column])], { escapeFormulae: true }));
  });
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}

/** Returns a name such as `naptide-mila-2027-01-09.csv`, without characters that a file system refuses. */
export function getExportFileName(baby: Baby, now: number): string {
  return `${kebabCase(`naptide ${deburr(baby.name)}`)}-${getCalendarDate(now, baby.timeZone)}.csv`;
}
