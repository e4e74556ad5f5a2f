import { resolve } from 'node:path';
import { build } from 'esbuild';

/** Bundled CommonJS packages expect these names, which an ES module lacks. */
const COMMONJS_GLOBALS = `
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);
const { dirname: __dirname, filename: __filename } = import.meta;`;

/**
 * Writes the self-contained `main.mjs` to `outputDirectory`. Returns the paths of the bundled
 * modules, relative to the repository root.
 */
export async function buildServer(outputDirectory: string): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: resolve(__dirname, '..'),
    entryPoints: ['apps/server/src/main.ts'],
    outfile: resolve(outputDirectory, 'main.mjs'),
    banner: { js: COMMONJS_GLOBALS },
    bundle: true,
    // Optional requires that the server never reaches: pg's native binding, and the loader of
    // graphile-worker's TypeScript configuration files.
    external: ['pg-native', 'typescript'],
    format: 'esm',
    metafile: true,
    platform: 'node',
    target: 'node20',
  });
  return Object.keys(metafile.inputs);
}
