import type { Baby } from '../../domain/baby/baby';
import { getLiveEvents } from '../../domain/transfer/eventLog';
import { createExportCsv, getExportFileName } from '../../domain/transfer/exportCsv';
import { summarizeEvents, type LogSummary } from '../../domain/transfer/logSummary';
import { ALL_TIME } from '../../domain/transfer/planImport';
import type { CsvFile } from '../../services/files/fileService';
import type { AppThunk } from '../types';
import { fetchLog, type TransferOptions } from './fetchLog';

export interface LogExport {
  file: CsvFile;
  summary: LogSummary;
}

/** Reads the baby's whole log into a CSV file. Resolves to null when the log is empty. */
export function prepareExport(baby: Baby, options?: TransferOptions): AppThunk<Promise<LogExport | null>> {
  return async (dispatch, _getState, { clock }) => {
    const events = await getLiveEvents(await dispatch(fetchLog(baby.id, ALL_TIME, options)));
    const summary = summarizeEvents(events);
    if (!summary) return null;
    const now = clock.getNow();
    const text = await createExportCsv(events, baby, now);
    return { summary, file: { name: getExportFileName(baby, now), text } };
  };
}
