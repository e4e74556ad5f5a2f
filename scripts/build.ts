import { join } from 'node:path';
import { buildApp, PLATFORMS } from './buildApp';
import { buildServer } from './buildServer';
import { assertNoStandIns } from './bundleCheck';
import { ROOT_DIRECTORY } from './exportApp';

async function buildAll(): Promise<void> {
  for (const bundleName of ['server', ...PLATFORMS] as const) {
    const modulePaths = await (bundleName === 'server'
      ? buildServer(join(ROOT_DIRECTORY, 'dist/server'))
      : buildApp(bundleName));
    assertNoStandIns(bundleName, modulePaths);
    console.log(`dist/${bundleName}: ${modulePaths.length} modules`);
  }
}

void buildAll();
