import { build } from 'esbuild';

import functionsPackage from '../functions/package.json';

/** Bundles `entryPoint` with the domain code that it imports. The package's dependencies stay external. */
export function bundleFunctions(entryPoint: string, outputFile: string) {
  return build({
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    external: Object.keys(functionsPackage.dependencies),
    metafile: true,
  });
}
