import { assertSurvivesMutation } from '@cycling/test/support/mutations';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeBatteryPercent } from './battery';
import {
  CSC_MEASUREMENT,
  CYCLING_POWER_MEASUREMENT,
  HEART_RATE_MEASUREMENT,
  INDOOR_BIKE_DATA,
} from './characteristics';
import { decodePacket, encodePacket } from './fields';
import { decodeHeartRateMeasurement, encodeHeartRateMeasurement } from './heartRate';
import { CSC_LAYOUT, CYCLING_POWER_LAYOUT, INDOOR_BIKE_LAYOUT } from './layouts';
import { createMeasurementReader } from './measurementReader';

const parseHex = (hex) => Uint8Array.from(hex.split(' '), (digits) => parseInt(digits, 16));

function readAtOneHz(characteristic, packets) {
  const readMeasurement = createMeasurementReader(characteristic, 2.135);
  return packets.map((bytes, index) => readMeasurement(bytes, index * 1000));
}

test('heart rate is null without skin contact and at 0 bpm', () => {
  const values = readAtOneHz(
    HEART_RATE_MEASUREMENT,
    ['00 8C', '04 8C', '00 00', '16 3C 00 04'].map(parseHex),
  );
  expect(values).toEqual([
    { hr: 140 },
    { hr: null },
    { hr: null },
    { hr: 60, rrIntervalsMs: [1000] },
  ]);
});

test('cadence survives the wrap of both counters and the appearance of a balance byte', () => {
  const packets = ['20 00 C8 00 FF FF E8 FD', '21 00 C8 00 64 01 00 E8 03'].map(parseHex);
  expect(readAtOneHz(CYCLING_POWER_MEASUREMENT, packets)[1]).toEqual({
    powerW: 200,
    cadenceRpm: 80,
  });
});

test('a reset of the wheel count adds no distance', () => {
  const packets = [457_371, 0, 4].map((wheelRevolutions, index) =>
    encodePacket(CSC_LAYOUT, { wheelRevolutions, wheelEventTicks: index * 1024 }),
  );
  expect(readAtOneHz(CSC_MEASUREMENT, packets).map(({ odometerM }) => odometerM)).toEqual([
    0, 0, 8.54,
  ]);
});

test('the first revolution after a stop that outlasts the event time gives no speed spike', () => {
  const encodeWheelEvent = (wheelRevolutions, eventSec) =>
    encodePacket(CSC_LAYOUT, { wheelRevolutions, wheelEventTicks: eventSec * 1024 });
  const packets = [
    ...Array(65).fill(encodeWheelEvent(10, 0)),
    encodeWheelEvent(11, 64.1),
    encodeWheelEvent(13, 65.1),
  ];
  expect(readAtOneHz(CSC_MEASUREMENT, packets).slice(-2)).toEqual([
    { speedMs: expect.closeTo(2.135 / 64.1), odometerM: 2.135 },
    { speedMs: expect.closeTo(4.27), odometerM: expect.closeTo(6.405) },
  ]);
});

test('decodeBatteryPercent rejects a value above 100', () => {
  expect(decodeBatteryPercent(Uint8Array.of(100))).toBe(100);
  expect(() => decodeBatteryPercent(Uint8Array.of(101))).toThrow('received 101');
});

test('decodeHeartRateMeasurement reads back any encoded measurement', () => {
  const measurementArbitrary = fc.record(
    {
      heartRateBpm: fc.nat(400),
      contactDetected: fc.constantFrom(true, false, null),
      energyKj: fc.nat(65_535),
      rrIntervalTicks: fc.array(fc.nat(65_535), { minLength: 1 }),
    },
    { requiredKeys: ['heartRateBpm', 'contactDetected'] },
  );
  fc.assert(
    fc.property(measurementArbitrary, (measurement) => {
      expect(decodeHeartRateMeasurement(encodeHeartRateMeasurement(measurement))).toEqual(
        measurement,
      );
    }),
  );
});

test.each(Object.entries({ CSC_LAYOUT, CYCLING_POWER_LAYOUT, INDOOR_BIKE_LAYOUT }))(
  '%s round-trips the fields of any packet',
  (_, layout) => {
    // A byte of 255 could mark a field as unavailable.
    const bytesArbitrary = fc.uint8Array({ minLength: 34, max: 254 });
    fc.assert(
      fc.property(bytesArbitrary, (bytes) => {
        const values = decodePacket(layout, bytes);
        expect(decodePacket(layout, encodePacket(layout, values))).toEqual(values);
      }),
    );
  },
);

test.each([
  ['1E 8C 10 00 00 02', HEART_RATE_MEASUREMENT],
  ['30 00 C8 00 05 00 00 00 00 08 02 00 00 04', CYCLING_POWER_MEASUREMENT],
  ['03 05 00 00 00 00 04 02 00 00 04', CSC_MEASUREMENT],
  ['44 02 AA 05 2E 00 18 00 46', INDOOR_BIKE_DATA],
])(
  'mutations of %s give finite, non-negative values or a clear error',
  async (hex, characteristic) => {
    const readMeasurement = createMeasurementReader(characteristic, 2.105);
    await assertSurvivesMutation(parseHex(hex), (bytes) => {
      const values = Object.values(readMeasurement(bytes, 0)).flatMap((value) => value ?? []);
      expect(values.filter((value) => !(value >= 0 && value < Infinity))).toEqual([]);
    });
  },
);
