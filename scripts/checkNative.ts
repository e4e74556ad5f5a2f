import assert from 'node:assert/strict';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './exportApp';
import { assertAndroidProject } from './native/androidProject';
import { assertAutolinking } from './native/autolinking';
import { assertIosProject } from './native/iosProject';
import { APP_DIRECTORY, listNativeSources } from './native/sourceFiles';
import { listSyntaxErrors } from './native/syntax';
import { assertAndroidTurboModules } from './native/turboModules';

const SOURCE_DIRECTORIES = ['modules', 'targets'];
const PREBUILD_INPUTS = [
  ...SOURCE_DIRECTORIES,
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
];
/** Not the default, so that a hard-coded identifier fails the check. */
const APPLICATION_ID = 'com.example.cycling';

function checkSyntax(): void {
  const paths = SOURCE_DIRECTORIES.flatMap((name) => listNativeSources(join(APP_DIRECTORY, name)));
  const errors = paths.flatMap((path) => listSyntaxErrors(path, readFileSync(path, 'utf8')));
  assert.ok(paths.length > 0, `No Swift or Kotlin file is under ${APP_DIRECTORY}`);
  assert.ok(errors.length === 0, `Syntax errors at:\n${errors.join('\n')}`);
  console.log(`Syntax: ${paths.length} Swift and Kotlin files`);
}

/** Prebuilds a copy, which leaves a developer's own ios and android directories alone. */
async function checkGeneratedProjects(): Promise<void> {
  // Inside the app, so that packages resolve from the copy as they do from the original.
  const parentDirectory = join(APP_DIRECTORY, '.expo');
  mkdirSync(parentDirectory, { recursive: true });
  const projectDirectory = mkdtempSync(join(parentDirectory, 'prebuild-'));
  try {
    for (const name of PREBUILD_INPUTS)
      cpSync(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
    process.env.APPLICATION_ID = APPLICATION_ID;
    await runExpo(projectDirectory, ['prebuild', '--no-install']);
    assertIosProject(projectDirectory, APPLICATION_ID);
    await assertAndroidProject(projectDirectory);
    console.log('Prebuild: iOS and Android');
  } finally {
    rmSync(projectDirectory, { recursive: true, force: true });
  }
}

checkSyntax();
assertAutolinking('apple');
assertAutolinking('android');
assertAndroidTurboModules();
console.log('Autolinking: all local modules, and the TurboModules of Android');
void checkGeneratedProjects();
