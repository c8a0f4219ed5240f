import { runCommand, runMain } from '../../scripts/processes';
import { runWithEmulators } from './emulators';

runMain(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Usage: withEmulators.ts COMMAND [ARGUMENT...]');
  await runWithEmulators((signal) => runCommand(command, args, { signal }));
});
