import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../exportApp';

export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');

/** The Swift and Kotlin files under `directory`, without what Gradle generates. */
export function listNativeSources(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.(swift|kt)$/.test(path) && !/(^|[\\/])build[\\/]/.test(path))
    .map((path) => join(directory, path));
}
