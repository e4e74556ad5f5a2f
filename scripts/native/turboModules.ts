import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import ts from 'typescript';
import { runAutolinking } from './autolinking';

interface ReactNativeConfig {
  readonly dependencies: Record<string, { readonly root: string }>;
}

function listMethodNames(specPath: string): string[] {
  const source = readFileSync(specPath, 'utf8');
  return ts
    .createSourceFile(specPath, source, ts.ScriptTarget.Latest, true)
    .statements.filter(ts.isInterfaceDeclaration)
    .filter(({ name }) => name.text === 'Spec')
    .flatMap(({ members }) => members.filter(ts.isMethodSignature))
    .map(({ name }) => name.getText());
}

function listMissingMethods(packageDirectory: string): string[] {
  const paths = readdirSync(packageDirectory, { encoding: 'utf8', recursive: true });
  const listPaths = (pattern: RegExp): string[] =>
    paths.filter((path) => pattern.test(path)).map((path) => join(packageDirectory, path));
  const sources = listPaths(/^android\b.*\.(java|kt)$/).map((path) => readFileSync(path, 'utf8'));
  return listPaths(/^src\b.*\bNative\w+\.ts$/)
    .filter((path) => sources.some((source) => source.includes(`${basename(path, '.ts')}Spec`)))
    .flatMap(listMethodNames)
    .filter((name) => !sources.some((source) => source.includes(` ${name}(`)));
}

/** Gradle compiles every linked library, also one that only the iOS bundle imports. */
export function assertAndroidTurboModules(): void {
  const { dependencies } = runAutolinking('react-native-config', 'android') as ReactNativeConfig;
  for (const [packageName, { root }] of Object.entries(dependencies)) {
    const methodNames = listMissingMethods(root);
    assert.ok(
      methodNames.length === 0,
      `${packageName} does not implement on Android: ${methodNames.join(', ')}`,
    );
  }
}
