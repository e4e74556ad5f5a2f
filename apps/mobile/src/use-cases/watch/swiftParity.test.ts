import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  MAX_BATCH_SAMPLE_COUNT,
  MESSAGE_SCHEMAS,
  PROTOCOL_VERSION,
} from '@cycling/formats/watch/protocol';
import { WatchRideLog } from '@cycling/test/fakes/watchRideLog';
import { expect, test } from 'vitest';
import { ZONE_STYLES } from '../../ui/zones';

const readProjectFile = (path) =>
  readFileSync(join(import.meta.dirname, '../../../../..', path), 'utf8');
const readTargetFile = (path) => readProjectFile(`apps/mobile/targets/${path}`);
const swiftSource = ['watch/Messages.swift', '_shared/WidgetSnapshot.swift']
  .map(readTargetFile)
  .join('\n');

function listDeclarations(keyword) {
  const pattern = new RegExp(`^${keyword} (\\w+):[^{]*Codable[^{]*{([^]*?)^}`, 'gm');
  return [...swiftSource.matchAll(pattern)].map(([, name, body]) => [
    name,
    body.trim().split(/\s*\n\s*/),
  ]);
}

function getSwiftType(schema) {
  switch (schema.type) {
    case 'optional':
      return `${getSwiftType(schema.unwrap().unwrap())}?`;
    case 'array':
      return `[${getSwiftType(schema.element)}]`;
    case 'object':
      return Object.keys(MESSAGE_SCHEMAS).find((name) => MESSAGE_SCHEMAS[name] === schema);
    case 'enum':
      return listDeclarations('enum').find(
        ([, lines]) => lines.join() === `case ${schema.options.join(', ')}`,
      )?.[0];
    case 'number':
      return schema.safeParse(0.5).success ? 'Double' : 'Int64';
    default:
      return { string: 'String', boolean: 'Bool' }[schema.type];
  }
}

test('the Swift messages have the fields, types and enum cases of the TypeScript schemas', () => {
  const expectedStructs = Object.entries(MESSAGE_SCHEMAS).map(([name, { shape }]) => [
    name,
    Object.entries(shape).map(([field, schema]) => `let ${field}: ${getSwiftType(schema)}`),
  ]);
  expect(Object.fromEntries(listDeclarations('struct'))).toEqual(
    Object.fromEntries(expectedStructs),
  );
});

test('Swift has the same protocol version and batch size', () => {
  expect(swiftSource).toContain(`let protocolVersion: Int64 = ${PROTOCOL_VERSION}\n`);
  expect(swiftSource).toContain(`let maxBatchSampleCount = ${MAX_BATCH_SAMPLE_COUNT}\n`);
});

test.each(['hr', 'power'])('the watch has the %s zone colors of the phone', (kind) => {
  const colors = ZONE_STYLES[kind].map(({ color }) => color.replace('#', '0x'));
  expect(readTargetFile('watch/ZoneTile.swift')).toContain(
    `${kind}ZoneColors = [${colors.join(', ')}]`,
  );
});

test('the simulated watch sends the requests of the shared exchange', () => {
  const { exchange } = JSON.parse(readProjectFile('packages/formats/src/watch/vectors.json'));
  const log = new WatchRideLog();
  const requests = [];
  for (const { sample, command, request, reply } of exchange) {
    if (sample) log.addSample(sample);
    if (command) log.addCommand(command.action, command.atMs);
    if (request) requests.push(log.createRequest());
    if (reply) log.applyReply(reply, requests.at(-1), 0);
  }
  expect(requests).toEqual(exchange.flatMap(({ request }) => request ?? []));
});
