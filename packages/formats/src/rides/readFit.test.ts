import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { expect, test } from 'vitest';

import { concatBytes } from '../bytes';
import { decodeRideFile } from './decodeRideFile';

const START_TIMESTAMP = 0x4000001e;
const RUNNING = 1;
const CYCLING = 2;

const createByteField = (number, value) => ({
  number,
  value,
  size: 1,
  baseType: FitBaseType.Uint8,
});
const createTimeField = (number, second) => ({
  number,
  value: START_TIMESTAMP + second,
  size: 4,
  baseType: FitBaseType.Uint32,
});
const createRecords = (...seconds) =>
  seconds.map((second) => [20, [createTimeField(253, second), createByteField(3, 100 + second)]]);
const createSession = (second, sport) => [
  18,
  [createTimeField(2, second), createByteField(5, sport)],
];
const createSport = (sport) => [12, [createByteField(0, sport)]];
const createTimerEvent = (second, eventType) => [
  21,
  [createTimeField(253, second), createByteField(0, 0), createByteField(1, eventType)],
];

function encodeMessages(...messages) {
  const encoder = new FitEncoder();
  for (const [messageNumber, fields] of messages) encoder.writeMessage(messageNumber, fields);
  return encoder.close();
}

const decodeHeartRates = (bytes) => [...decodeRideFile(bytes)[0].streams.channels.hr];

test('a multisport file yields its cycling session', () => {
  const bytes = encodeMessages(
    ...createRecords(0, 1, 2, 3, 4),
    createSession(0, RUNNING),
    createSession(2, CYCLING),
    createSession(4, RUNNING),
  );
  expect(decodeHeartRates(bytes)).toEqual([102, 103]);
});

test('sport messages delimit the legs of a file without sessions', () => {
  const bytes = encodeMessages(
    createSport(RUNNING),
    ...createRecords(0, 1),
    createSport(CYCLING),
    ...createRecords(2, 3),
  );
  expect(decodeHeartRates(bytes)).toEqual([102, 103]);
});

test('drops the records between a timer stop and the next start, and after the last stop', () => {
  const bytes = encodeMessages(
    ...createRecords(0, 1, 2, 3, 4, 5, 6),
    createTimerEvent(1, 4),
    createTimerEvent(4, 0),
    createTimerEvent(5, 1),
  );
  expect(decodeHeartRates(bytes)).toEqual([100, 101, 104, 105]);
});

test('keeps the ride when the start after an early stop is missing', () => {
  expect(
    decodeHeartRates(encodeMessages(createTimerEvent(0, 4), ...createRecords(0, 1, 2, 3))),
  ).toHaveLength(4);
});

test('reads chained files', () => {
  const files = [encodeMessages(...createRecords(0)), encodeMessages(...createRecords(1))];
  expect(decodeHeartRates(concatBytes(files))).toEqual([100, 101]);
});

test('reads big-endian values, developer fields and a compressed timestamp that rolls over', () => {
  const unfinishedHeader = '0c 10 0000 00000000 2e464954';
  const bigEndianDefinition = '60 00 01 0014 02 fd0486 030102 01 000200';
  const heartRateDefinition = '41 00 00 1400 01 030102';
  const hex = `${unfinishedHeader} ${bigEndianDefinition} 00 4000001e 78 abcd ${heartRateDefinition} a1 82`;
  expect(decodeHeartRates(Buffer.from(hex.replaceAll(' ', ''), 'hex'))).toEqual([
    120, 120, 120, 130,
  ]);
});

test('refuses a run and a course', () => {
  expect(() =>
    decodeRideFile(encodeMessages(...createRecords(0), createSession(0, RUNNING))),
  ).toThrow('received running');
  expect(() =>
    decodeRideFile(encodeMessages([0, [createByteField(0, 6)]], ...createRecords(0))),
  ).toThrow('is a course');
});
