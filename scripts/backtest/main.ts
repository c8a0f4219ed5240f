import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { mean, median } from 'es-toolkit/math';
import Papa from 'papaparse';

import { FULL_SCHEDULE_MIN_WEEKS } from '../../src/domain/age/ageRule';
import { getMinutesBetween } from '../../src/domain/time/duration';
import { runMain } from '../processes';
import { replayLog, type Prediction } from './protocol';
import { parseSleepLog } from './sleepLog';

const MODES = ['ageBased', 'personalized'] as const;
const CLOSE_ERROR_MINUTES = 30;

function printRow(group: string, mode: string, ...figures: (string | number)[]) {
  console.log(
    group.padEnd(28) + mode.padEnd(14) + figures.map((figure) => String(figure).padStart(15)).join(''),
  );
}

function printErrors(group: string, predictions: Prediction[]) {
  if (predictions.length === 0) return;
  for (const mode of MODES) {
    const errors = predictions.map(({ predictedStart, loggedStart }) =>
      Math.abs(getMinutesBetween(predictedStart[mode], loggedStart)),
    );
    const closeShare = errors.filter((error) => error <= CLOSE_ERROR_MINUTES).length / errors.length;
    printRow(
      group,
      mode,
      errors.length,
      `${median(errors)} min`,
      `${mean(errors).toFixed(1)} min`,
      `${(100 * closeShare).toFixed(1)}%`,
    );
  }
}

const formatMinute = (instant: number) => new Date(instant).toISOString().slice(0, 16);

runMain(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { predictions: { type: 'string' } },
  });
  const [logDirectory] = positionals;
  if (!logDirectory)
    throw new Error('Usage: npm run --silent backtest -- LOG_DIRECTORY [--predictions PREDICTIONS_FILE]');
  const fileNames = (await readdir(logDirectory)).filter((name) => name.endsWith('.csv')).sort();
  if (fileNames.length === 0) throw new Error(`${logDirectory} contains no .csv file`);

  const predictions: (Prediction & { babyId: string })[] = [];
  for (const fileName of fileNames) {
    const log = parseSleepLog(await readFile(path.join(logDirectory, fileName), 'utf8'), fileName);
    predictions.push(
      ...replayLog(log).map((prediction) => ({ ...prediction, babyId: path.parse(fileName).name })),
    );
  }

  const scored = predictions.filter(({ isScored }) => isScored);
  const older = scored.filter(({ ageWeeks }) => ageWeeks >= FULL_SCHEDULE_MIN_WEEKS);
  printRow('Group', 'Mode', 'Samples', 'Median error', 'Mean error', 'Within 30 min');
  printErrors('From 13 weeks', older);
  printErrors(
    'Under 13 weeks',
    scored.filter(({ ageWeeks }) => ageWeeks < FULL_SCHEDULE_MIN_WEEKS),
  );
  console.log();
  for (const [babyId, group] of Map.groupBy(older, ({ babyId }) => babyId))
    printErrors(`${babyId}, from 13 weeks`, group);

  if (values.predictions) {
    const data = predictions.map(({ babyId, wake, predictedStart }) => [
      babyId,
      formatMinute(wake),
      formatMinute(predictedStart.personalized),
    ]);
    await writeFile(
      values.predictions,
      `${Papa.unparse({ fields: ['baby_id', 'wake_time', 'predicted_start'], data }, { newline: '\n' })}\n`,
    );
  }
});
