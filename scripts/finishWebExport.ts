import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';

/**
 * A new worker waits until every tab has closed, so a page never loses the chunks of its own version
 * in the middle of a ride.
 */
async function generateServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: webDirectory,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico}', 'manifest.json'],
    // The default ignores node_modules, which is part of the path of fonts and of SQLite.
    globIgnores: ['oauth.*'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(v1\/|health$)/, /^[^?]*\./],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(webDirectory, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(`generateSW reported: ${warnings.join('; ')}`);
}

/** Adds the service worker, and the `.gz` files that the server sends in place of the originals. */
export async function finishWebExport(webDirectory: string): Promise<void> {
  await generateServiceWorker(webDirectory);
  for (const fileName of await readdir(webDirectory, { recursive: true })) {
    if (!/\.(js|css|wasm|ttf)$/.test(fileName)) continue;
    const filePath = join(webDirectory, fileName);
    await writeFile(`${filePath}.gz`, gzipSync(await readFile(filePath), { level: 9 }));
  }
}
