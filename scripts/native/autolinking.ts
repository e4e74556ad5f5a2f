import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIRECTORY, listNativeSources } from './sourceFiles';

export function runAutolinking(command: string, platform: 'apple' | 'android'): unknown {
  return JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
      { cwd: APP_DIRECTORY, encoding: 'utf8' },
    ),
  );
}

/** Every local module with sources for `platform` must be linked, with each of its module classes. */
export function assertAutolinking(platform: 'apple' | 'android'): void {
  const { modules } = runAutolinking('resolve', platform) as { modules: { packageName: string }[] };
  for (const name of readdirSync(join(APP_DIRECTORY, 'modules'))) {
    const directory = join(APP_DIRECTORY, 'modules', name, platform === 'apple' ? 'ios' : platform);
    if (!existsSync(directory)) continue;
    const linkedModule = modules.find(({ packageName }) => packageName === name);
    assert.ok(linkedModule, `The module ${name} is not linked on platform ${platform}`);
    for (const path of listNativeSources(directory)) {
      const className = /class (\w+) ?: Module\b/.exec(readFileSync(path, 'utf8'))?.[1];
      if (className) assert.match(JSON.stringify(linkedModule), new RegExp(`\\b${className}"`));
    }
  }
}
