import { expect, test } from 'vitest';
import { isShortRide } from './shortRide';

test.each([
  ['outdoor', 59, 500, true],
  ['outdoor', 60, 99, true],
  ['outdoor', 60, 100, false],
  ['outdoor', 60, null, false],
  ['indoor', 59, null, true],
  ['indoor', 60, 0, false],
])(
  'isShortRide of type %s with movingSec %d and distanceM %s returns %s',
  (type, movingSec, distanceM, expected) => {
    expect(isShortRide(type, { movingSec, distanceM })).toBe(expected);
  },
);
