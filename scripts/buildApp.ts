import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT_DIRECTORY, runExpo } from './exportApp';
import { finishWebExport } from './finishWebExport';

export const PLATFORMS = ['web', 'ios', 'android'] as const;

/** Exports the production entry to `dist/<platform>`. Returns the paths of the bundled modules. */
export async function buildApp(platform: (typeof PLATFORMS)[number]): Promise<string[]> {
  const outputDirectory = join(ROOT_DIRECTORY, 'dist', platform);
  // The Hermes compiler ships no binary for Linux on Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runExpo('apps/mobile', [
    'export',
    '--platform',
    platform,
    '--source-maps',
    'external',
    '--output-dir',
    outputDirectory,
    ...bytecodeArguments,
  ]);

  const modulePaths: string[] = [];
  for (const fileName of await readdir(outputDirectory, { recursive: true })) {
    if (!fileName.endsWith('.map')) continue;
    const sourceMapPath = join(outputDirectory, fileName);
    const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
    modulePaths.push(...sources.map((source) => source.replace(/^\//, '')));
    await rm(sourceMapPath);
  }
  if (platform === 'web') await finishWebExport(outputDirectory);
  return modulePaths;
}
