import { expect, test } from 'vitest';
import { getSpeedBoundsMs } from './routeOverlay';

test.each([
  [
    [2, 4, 6, 8, 10],
    [4, 6, 8, 10],
  ],
  [
    [0, 0, 0, null, 9.1, 9.1, 9.2, 9.3, 9.4],
    [9, 9.5, 10, 10.5],
  ],
  [[0], [0.5, 1, 1.5, 2]],
])('getSpeedBoundsMs gives distinct whole bounds for %j', (speedsMs, expectedBoundsMs) => {
  const unit = { fromSi: (speedMs) => 2 * speedMs, toSi: (speed) => speed / 2 };
  const sections = speedsMs.map((speedMs) => ({ speedMs }));
  expect(getSpeedBoundsMs(sections, unit)).toEqual(expectedBoundsMs);
});
