import { expect, test } from 'vitest';
import {
  getHrZoneIndex,
  getHrZoneLowerBounds,
  getPowerZoneIndex,
  getPowerZoneRanges,
} from './zones';

test.each([
  [0, 0],
  [110, 0],
  [111, 1],
  [150, 1],
  [200, 3],
  [210, 3],
  [300, 5],
  [301, 6],
])('getPowerZoneIndex maps %d W at ftpW 200 to index %d', (powerW, expectedIndex) => {
  expect(getPowerZoneIndex(powerW, 200)).toBe(expectedIndex);
});

test('getPowerZoneRanges agrees with getPowerZoneIndex at every bound', () => {
  for (let ftpW = 50; ftpW <= 600; ftpW += 7) {
    getPowerZoneRanges(ftpW).forEach(({ min, max }, zoneIndex) => {
      expect(getPowerZoneIndex(min, ftpW)).toBe(zoneIndex);
      expect(getPowerZoneIndex(max ?? 2500, ftpW)).toBe(zoneIndex);
    });
  }
});

test.each([
  ['max', 170, [114, 133, 152, 171]],
  ['reserve', 170, [134, 148, 162, 176]],
  ['lthr', 170, [138, 153, 160, 170]],
  ['lthr', null, [137, 153, 159, 169]],
])('getHrZoneLowerBounds applies method %s with lthr %s', (hrZoneMethod, lthr, expected) => {
  expect(getHrZoneLowerBounds({ hrZoneMethod, maxHr: 190, restingHr: 50, lthr })).toEqual(expected);
});

test.each([
  [40, 0],
  [170, 3],
  [171, 4],
])('getHrZoneIndex maps %d bpm to index %d', (hr, expectedIndex) => {
  expect(getHrZoneIndex(hr, [114, 133, 152, 171])).toBe(expectedIndex);
});
