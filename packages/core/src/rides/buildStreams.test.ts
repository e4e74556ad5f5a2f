import { expect, test } from 'vitest';

import { buildRideStreams, buildWorkoutStreams } from './buildStreams';

const START_MS = Date.UTC(2026, 0, 10);
const toTimeMs = (second) => START_MS + second * 1000;
const createRecord = (second, values = {}) => ({ atMs: toTimeMs(second), ...values });
const createInterval = (startSec, endSec) => ({
  startAtMs: toTimeMs(startSec),
  endAtMs: toTimeMs(endSec),
});
const createRecords = (count, getValues) =>
  Array.from({ length: count }, (_, second) => createRecord(second, getValues(second)));
const createPosition = (northM) => ({ latitudeDeg: 47 + northM / 111_195.08, longitudeDeg: 8 });

test.each([
  [5, 105],
  [6, 101],
])('a %i s interval in a 1 Hz file gives %i samples', (intervalSec, expectedCount) => {
  const records = [...createRecords(100, () => ({ hr: 120 })), createRecord(99 + intervalSec)];
  expect(buildRideStreams({ records }).offsetsSec).toHaveLength(expectedCount);
});

test('values hold for up to 30 s in an irregular file', () => {
  const records = [0, 30, 61].map((second) => createRecord(second, { hr: 100 + second }));
  const { offsetsSec, channels } = buildRideStreams({ records });
  expect([...offsetsSec.slice(-3)]).toEqual([29, 30, 61]);
  expect([...channels.hr.slice(-3)]).toEqual([100, 130, 161]);
});

test('records are sorted and merged by second, and gaps stay gaps', () => {
  const { channels } = buildRideStreams({
    records: [
      createRecord(1, { hr: 121 }),
      createRecord(0, { hr: 120 }),
      createRecord(0.4, { powerW: 200, hr: null }),
    ],
  });
  expect([[...channels.hr], [...channels.powerW]]).toEqual([
    [120, 121],
    [200, NaN],
  ]);
});

test('a ferry crossing in a pause adds no time or distance', () => {
  const { offsetsSec, channels } = buildRideStreams({
    records: createRecords(876, (second) => createPosition(8 * second)),
    pauses: [createInterval(125, 750)],
  });
  expect(offsetsSec).toHaveLength(252);
  expect(channels.distanceM.at(-1)).toBeCloseTo(2000, 0);
});

test('a 500 m outlier adds no distance or speed', () => {
  const records = createRecords(101, (second) =>
    createPosition(8 * second + (second === 50 ? 500 : 0)),
  );
  const { channels } = buildRideStreams({ records });
  expect(channels.distanceM.at(-1)).toBeCloseTo(800, 0);
  expect(Math.max(...channels.speedMs)).toBeCloseTo(8, 1);
});

test('recorded distance takes precedence over positions and survives an odometer reset', () => {
  const records = createRecords(200, (second) => ({
    ...createPosition(second),
    distanceM: 10 * (second % 100),
  }));
  expect(buildRideStreams({ records }).channels.distanceM.at(-1)).toBe(1980);
});

test('an odometer that runs 100 m ahead every few seconds counts each metre once', () => {
  const records = createRecords(101, (second) => ({
    distanceM: 10 * second + (second % 7 === 3 ? 100 : 0),
  }));
  expect(buildRideStreams({ records }).channels.distanceM.at(-1)).toBe(1040);
});

test('all-zero channels and the position 0, 0 are absent', () => {
  const records = createRecords(5, () => ({
    hr: 0,
    powerW: 0,
    latitudeDeg: 0,
    longitudeDeg: 0,
    cadenceRpm: 80,
  }));
  expect(Object.keys(buildRideStreams({ records }).channels)).toEqual(['cadenceRpm']);
});

test('refuses no records, and records that expand past 500,000 samples', () => {
  expect(() => buildRideStreams({ records: [] })).toThrow('samples is empty');
  const records = Array.from({ length: 20_000 }, (_, index) => createRecord(30 * index));
  expect(() => buildRideStreams({ records })).toThrow('sampleCount must be at most 500000');
});

test('buildWorkoutStreams holds each channel independently and covers the whole interval', () => {
  const records = [
    ...createRecords(60, () => ({ powerW: 200 })),
    createRecord(-2, { hr: 120 }),
    createRecord(5, { hr: 130 }),
  ];
  const { offsetsSec, channels } = buildWorkoutStreams(createInterval(0, 120), { records });
  expect(offsetsSec).toHaveLength(120);
  expect([0, 4, 5, 34, 35].map((index) => channels.hr[index])).toEqual([120, 120, 130, 130, NaN]);
});
