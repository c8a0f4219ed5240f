import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import functionsPackage from '../../functions/package.json';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { OFFLINE_ENVIRONMENT } from '../../scripts/processes';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulatorSettings';

const PROJECT_DIRECTORY = path.resolve('.cache/emulators');
const LOG_FILE = path.join(PROJECT_DIRECTORY, 'emulators.log');
const HUB_PORT = 4400;
const READY_MESSAGE = 'All emulators ready';

async function writeJson(relativePath: string, value: unknown) {
  const file = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(value));
}

/** Writes a Firebase project with the production rules and the dev functions entry. */
async function writeEmulatorProject(host: string) {
  const emulators = Object.fromEntries(
    Object.entries(EMULATOR_PORTS).map(([name, port]) => [name, { host, port }]),
  );
  await writeJson('firebase.json', {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...emulators,
      hub: { host, port: HUB_PORT },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  await writeJson('functions/package.json', { ...functionsPackage, name: 'naptide-dev-functions' });
  // A recent timestamp stops the CLI from fetching its message of the day.
  await writeJson('configstore/firebase-tools.json', { motd: { fetched: Date.now() } });
  await copyFile('firestore.rules', path.join(PROJECT_DIRECTORY, 'firestore.rules'));
  await bundleFunctions(
    'dev/functions/index.ts',
    path.join(PROJECT_DIRECTORY, 'functions', functionsPackage.main),
  );
}

function waitUntilReady(child: ChildProcessWithoutNullStreams): Promise<void> {
  return new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => String(chunk).includes(READY_MESSAGE) && resolve());
    child.on('error', (cause) => reject(new Error('The Firebase CLI (firebase) must be on PATH', { cause })));
    child.on('exit', (code) => reject(new Error(`The emulators exited with ${code}; see ${LOG_FILE}`)));
  });
}

/** Starts the emulators, runs `task` with the Admin SDK pointed at them, and stops them again. */
export async function runWithEmulators(task: (signal: AbortSignal) => Promise<void>, host = LOOPBACK_HOST) {
  await writeEmulatorProject(host);
  Object.assign(process.env, OFFLINE_ENVIRONMENT);
  const services = Object.keys(EMULATOR_PORTS).join(',');
  // In its own process group the CLI gets one signal; a second one would make it leave Java running.
  const child = spawn('firebase', ['emulators:start', '--only', services, '--project', PROJECT_ID], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      XDG_CONFIG_HOME: PROJECT_DIRECTORY,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // The emulator starts one Node process per concurrent invocation.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
    },
    detached: true,
  });
  const log = createWriteStream(LOG_FILE);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  const controller = new AbortController();
  controller.signal.addEventListener('abort', () => child.kill('SIGINT'));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => controller.abort());

  await waitUntilReady(child);
  const exit = once(child, 'exit');
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_EMULATOR_HUB: `${host}:${HUB_PORT}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${EMULATOR_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${EMULATOR_PORTS.firestore}`,
  });
  try {
    await task(controller.signal);
  } finally {
    controller.abort();
    await exit;
  }
}
