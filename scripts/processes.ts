import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Turns off the telemetry, update checks and metadata probe of the Expo, Firebase and Google tools. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
};

/** Runs a command on this terminal, and rejects unless it exits with 0. */
export async function runCommand(
  command: string,
  args: readonly string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    ...options,
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${command} ${args.join(' ')} exited with ${exitCode ?? signal}`);
}

/** Runs a script's main function, and turns a rejection into its message and exit code 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
