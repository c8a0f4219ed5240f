import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from './bundleFunctions';
import { runCommand, runMain } from './processes';

const OUTPUT_DIRECTORY = '.cache/export';
const MAX_BUNDLE_MEGABYTES = 6.5;
const UNSHIPPED_PATH = /^\/?(dev|tests|scripts|bench)\//;

function assertOnlyShippedSources(bundleName: string, sources: string[], expectedSource: string) {
  if (!sources.includes(expectedSource)) throw new Error(`${bundleName} does not list ${expectedSource}`);
  const unshipped = sources.filter((source) => UNSHIPPED_PATH.test(source));
  if (unshipped.length > 0) throw new Error(`${bundleName} contains ${unshipped.join(', ')}`);
}

async function checkAppBundle(platform: string) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} has no source map`);
  const { sources } = JSON.parse(await readFile(path.join(directory, mapName), 'utf8'));
  assertOnlyShippedSources(`The ${platform} bundle`, sources, '/src/App.tsx');

  const megabytes = (await stat(path.join(directory, path.basename(mapName, '.map')))).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB, nothing from dev/`);
  if (megabytes > MAX_BUNDLE_MEGABYTES)
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
}

runMain(async () => {
  const { metafile } = await bundleFunctions('functions/src/index.ts', '.cache/functions/index.js');
  assertOnlyShippedSources('The functions bundle', Object.keys(metafile.inputs), 'functions/src/index.ts');

  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runCommand('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags]);
  await checkAppBundle('ios');
  await checkAppBundle('android');
});
