import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HEART_RATE_MEASUREMENT } from '../../packages/formats/src/gatt/characteristics';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { APP_DIRECTORY, listNativeSources } from './sourceFiles';

const MODULES_DIRECTORY = join(APP_DIRECTORY, 'modules');
const TYPESCRIPT_TYPES = {
  String: 'string',
  Bool: 'boolean',
  Boolean: 'boolean',
  Double: 'number',
  'Double?': 'number | null',
  Data: 'Uint8Array',
  ByteArray: 'Uint8Array',
};

function readAppSource(path) {
  return readFileSync(join(APP_DIRECTORY, 'src', path), 'utf8');
}

function readModuleSource(directoryName, extension) {
  return listNativeSources(join(MODULES_DIRECTORY, directoryName))
    .filter((path) => path.endsWith(extension))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

function findDeclaration(path, name) {
  const { statements } = ts.createSourceFile(
    path,
    readAppSource(path),
    ts.ScriptTarget.Latest,
    true,
  );
  return statements.find((statement) => statement.name?.text === name);
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function formatField({ name, type }) {
  return `${name.text}: ${type.getText()}`;
}

function convertNativeFields(text) {
  return [...text.matchAll(/(\w+): ([\w?]+)/g)].map(
    ([, name, type]) => `${name}: ${TYPESCRIPT_TYPES[type] ?? type}`,
  );
}

const moduleSources = readdirSync(MODULES_DIRECTORY).flatMap((directoryName) =>
  ['.swift', '.kt'].map((extension) => readModuleSource(directoryName, extension)),
);
const declaredModules = findDeclaration('adapters/nativeModules.ts', 'NativeModules').members.map(
  ({ name, type }) => ({ moduleName: name.text, methods: type.members }),
);

test.each(declaredModules)(
  '$moduleName has the declared functions and events',
  ({ moduleName, methods }) => {
    const expectedFunctions = methods
      .filter(({ name }) => name.text !== 'addListener')
      .map(({ name, parameters }) => `${name.text}(${parameters.map(formatField)})`);
    const expectedEvents = methods
      .filter(({ name }) => name.text === 'addListener')
      .map(({ parameters }) => parameters[0].type.literal.text);
    const sources = moduleSources.filter((source) => source.includes(`Name("${moduleName}")`));
    expect(sources).not.toEqual([]);
    for (const source of sources) {
      const functions = [...source.matchAll(/Function(?:<\w+>)?\("(\w+)"\) {(.*)/g)].map(
        ([, name, parameters]) => `${name}(${convertNativeFields(parameters)})`,
      );
      const events = listCaptures(source, /Events\((.*)\)/g).flatMap((names) =>
        JSON.parse(`[${names}]`),
      );
      expect(new Set(functions)).toEqual(new Set(expectedFunctions));
      expect(new Set(events)).toEqual(new Set(expectedEvents));
      expect(new Set(listCaptures(source, /sendEvent\(\s*"(\w+)"/g))).toEqual(
        new Set(expectedEvents),
      );
    }
  },
);

test.each([
  ['.swift', /"(\w+)": /g, /^ {2}case (\w+)$/gm],
  ['.kt', /"(\w+)" to /g, /^ {4}[A-Z_]+\("(\w+)"\),$/gm],
])(
  'HrPeripheral in %s has the fields, statuses and UUIDs of TypeScript',
  (extension, fieldPattern, statusPattern) => {
    const source = readModuleSource('hr-peripheral', extension);
    const state = findDeclaration('services/broadcast.ts', 'PeripheralState');
    const problem = findDeclaration('services/broadcast.ts', 'PeripheralProblem');
    expect(listCaptures(source, fieldPattern)).toEqual(state.members.map(({ name }) => name.text));
    expect(listCaptures(source, statusPattern)).toEqual(
      listCaptures(state.getText() + problem.getText(), /'(\w+)'/g),
    );
    const uuids = listCaptures(source, /"(?:0000)?([\dA-F]{4})["-]/g).map((hex) =>
      parseInt(hex, 16),
    );
    expect(uuids).toEqual(expect.arrayContaining(Object.values(HEART_RATE_MEASUREMENT)));
  },
);

test('RideService has the record fields and the task name of TypeScript', () => {
  const source = readModuleSource('ride-service', '.kt');
  const content = findDeclaration('adapters/nativeModules.ts', 'NotificationContent');
  expect(listCaptures(source, /@Field (.*)/g).flatMap(convertNativeFields)).toEqual(
    content.members.map(formatField),
  );
  expect(source.match(/TASK_NAME = "(.+)"/)[1]).toBe(
    readAppSource('adapters/lock-screen/lockScreen.android.ts').match(/TASK_NAME = '(.+)'/)[1],
  );
});

test('WatchLink has the event fields and installations of TypeScript, and the payloadKey of the watch', () => {
  const source = readModuleSource('watch-link', '.swift');
  const event = findDeclaration('adapters/nativeModules.ts', 'WatchRequestEvent');
  const installation = findDeclaration('services/watch.ts', 'WatchInstallation');
  expect(listCaptures(source, /"(\w+)": /g)).toEqual(event.members.map(({ name }) => name.text));
  expect(listCaptures(source, /^ {2}case (\w+)$/gm)).toEqual(
    listCaptures(installation.getText(), /'(\w+)'/g),
  );
  expect(readAppSource('../targets/watch/PhoneLink.swift')).toContain(
    source.match(/let payloadKey = .+/)[0],
  );
});
