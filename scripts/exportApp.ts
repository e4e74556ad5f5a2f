import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = resolve(__dirname, '..');

/** Runs the Expo CLI offline in the workspace `projectDirectory`. */
export async function runExpo(
  projectDirectory: string,
  cliArguments: readonly string[],
): Promise<void> {
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: resolve(ROOT_DIRECTORY, projectDirectory),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    maxBuffer: Infinity,
  });
}

export const DEV_WEB_DIRECTORY = resolve(ROOT_DIRECTORY, 'dev/dist');
export const WEB_DIRECTORY = resolve(ROOT_DIRECTORY, 'dist/web');

/** An optimized web export of the dev entry, for browser tests and benchmarks. */
export function exportDevWeb(): Promise<void> {
  return runExpo('dev', ['export', '--platform', 'web', '--output-dir', DEV_WEB_DIRECTORY]);
}
