import { assertSurvivesMutation } from '@cycling/test/support/mutations';
import { expect, test } from 'vitest';

import { decodeText, encodeText } from '../text';
import { readStravaIndex, toManualActivity } from './stravaIndex';

const createIndex = (movingSec) =>
  `Activity ID,Activity Date,Activity Name,Activity Type,Elapsed Time,Distance,Filename,Moving Time
1,"Jan 13, 2026, 7:00:00 AM",Spin,Ride,${movingSec},20.5,,${movingSec}\n`;
const readActivities = (csvText) => readStravaIndex(csvText)?.map(toManualActivity) ?? [];

test('a mutated index gives storable activities or a UserFacingError', () => {
  expect(readActivities(createIndex(3600))).toMatchObject([{ movingSec: 3600 }]);
  return assertSurvivesMutation(encodeText(createIndex(3600)), (bytes) => {
    for (const { startAtMs, movingSec, distanceM } of readActivities(decodeText(bytes))) {
      expect([startAtMs, movingSec].filter(Number.isInteger)).toHaveLength(2);
      expect(movingSec).toBeGreaterThan(0);
      expect(distanceM ?? 0).toBeGreaterThanOrEqual(0);
    }
  });
});

test('toManualActivity refuses a duration above the sample limit', () => {
  expect(() => readActivities(createIndex(500_001))).toThrow(
    expect.objectContaining({ name: 'UserFacingError' }),
  );
});
