import { createHash } from 'node:crypto';

import { buildSync } from 'esbuild';

/** Hashes the project code and data that `entryPath` uses. Comments and formatting do not affect the result. */
export function hashSource(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minifyWhitespace: true,
    minifySyntax: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
    write: false,
  });
  return createHash('sha256').update(outputFiles[0].text).digest('hex');
}
