import path from 'node:path';

import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';

import { runWithEmulators } from '../dev/server/emulators';
import { runCommand, runMain } from './processes';

runMain(async () => {
  const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
  if (!outputDirectory) throw new Error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [FILE_FILTER]');
  process.env.SCREENSHOT_DIRECTORY = path.resolve(outputDirectory);
  const runScenarios = () =>
    runCommand('playwright', ['test', '--project=screenshots', ...playwrightArguments]);
  // Every seeded event would otherwise invoke the Firestore triggers.
  await runWithEmulators(() => withFunctionTriggersDisabled(runScenarios));
});
