import path from 'node:path';

import { runCommand, runMain } from './processes';
import { runWithEmulators } from '../dev/server/emulators';

runMain(async () => {
  const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
  if (!outputDirectory) throw new Error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [FILE_FILTER]');
  process.env.SCREENSHOT_DIRECTORY = path.resolve(outputDirectory);
  await runWithEmulators(() =>
    runCommand('playwright', ['test', '--project=screenshots', ...playwrightArguments]),
  );
});
