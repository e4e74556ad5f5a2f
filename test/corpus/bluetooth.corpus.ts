import { decodeBatteryPercent } from '@cycling/formats/gatt/battery';
import { MEASUREMENT_CHARACTERISTICS } from '@cycling/formats/gatt/characteristics';
import { decodePacket } from '@cycling/formats/gatt/fields';
import { decodeHeartRateMeasurement } from '@cycling/formats/gatt/heartRate';
import {
  CSC_LAYOUT,
  CYCLING_POWER_LAYOUT,
  INDOOR_BIKE_LAYOUT,
} from '@cycling/formats/gatt/layouts';
import { createMeasurementReader } from '@cycling/formats/gatt/measurementReader';
import { expect, test } from 'vitest';

import { readCorpusJson } from './corpusFiles';

const { conventions, vectors, sequences } = readCorpusJson('ble-packets.json');

const DECODERS = {
  '2A19': (bytes) => ({ batteryPercent: decodeBatteryPercent(bytes) }),
  '2A37': decodeHeartRateMeasurement,
  '2A5B': (bytes) => decodePacket(CSC_LAYOUT, bytes),
  '2A63'(bytes) {
    const { packedExtremeAngles: angles, ...values } = decodePacket(CYCLING_POWER_LAYOUT, bytes);
    return {
      ...values,
      ...(angles !== undefined && { maxAngleDeg: angles & 0xfff, minAngleDeg: angles >> 12 }),
    };
  },
  '2AD2'(bytes) {
    const values = decodePacket(INDOOR_BIKE_LAYOUT, bytes);
    // The vectors give null for an unavailable field, which the decoder omits.
    const unavailableValues = 'energyKcal' in values && {
      energyKcalPerHour: null,
      energyKcalPerMinute: null,
    };
    return { ...unavailableValues, ...values, moreData: values.speedKmh === undefined };
  },
};

const parseHex = (hex) => new Uint8Array(Buffer.from(hex, 'hex'));

// The Control Point's vectors are tested with the workouts.
test.each(vectors.filter(({ characteristic }) => characteristic !== '2AD9'))(
  'decodes $id',
  ({ characteristic, hex, expected }) => {
    const decodeVector = () => DECODERS[characteristic](parseHex(hex));
    if (expected.error) expect(decodeVector).toThrow(expected.error.replaceAll('_', ' '));
    else expect(decodeVector()).toEqual(expected);
  },
);

test.each(sequences)('derives the values of $id', ({ characteristic, packets }) => {
  const readMeasurement = createMeasurementReader(
    MEASUREMENT_CHARACTERISTICS.find(({ uuid }) => uuid === parseInt(characteristic, 16)),
    conventions.parameters.wheelCircumferenceM,
  );
  const currentValues = {};
  for (const { hex, receivedAtMs = 0, expected, derived } of packets) {
    const fields = DECODERS[characteristic](parseHex(hex));
    expect(fields).toEqual(expected);
    Object.assign(currentValues, fields, readMeasurement(parseHex(hex), receivedAtMs));
    for (const [name, value] of Object.entries(derived))
      expect(currentValues[name], `${name} after ${hex}`).toEqual(
        value && expect.closeTo(value, 2),
      );
  }
});
