import { join } from 'node:path';
import { buildApp, PLATFORMS } from './buildApp';
import { buildServer } from './buildServer';
import { assertNoStandIns } from './bundleCheck';
import { ROOT_DIRECTORY } from './exportApp';

async function buildBundle(bundleName: 'server' | (typeof PLATFORMS)[number]): Promise<void> {
  const modulePaths = await (bundleName === 'server'
    ? buildServer(join(ROOT_DIRECTORY, 'dist/server'))
    : buildApp(bundleName));
  assertNoStandIns(bundleName, modulePaths);
  console.log(`dist/${bundleName}: ${modulePaths.length} modules`);
}

// Concurrently, because each export ends with a long stage on a single core.
void Promise.all((['server', ...PLATFORMS] as const).map(buildBundle));
