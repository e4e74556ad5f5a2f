import { expect, test } from 'vitest';
import { toLocationFix } from './locationFix';

test.each([
  { altitude: 520, altitudeAccuracy: -1, expectedAltitudeM: null },
  { altitude: 0, altitudeAccuracy: 0, expectedAltitudeM: null },
  { altitude: 0, altitudeAccuracy: 4, expectedAltitudeM: 0 },
  { altitude: 520, altitudeAccuracy: 0, expectedAltitudeM: 520 },
  { altitude: 520, altitudeAccuracy: null, expectedAltitudeM: 520 },
])(
  'toLocationFix reads altitude $altitude with accuracy $altitudeAccuracy as $expectedAltitudeM',
  ({ expectedAltitudeM, ...coords }) => {
    expect(toLocationFix({ timestamp: 0, coords }).altitudeM).toBe(expectedAltitudeM);
  },
);
