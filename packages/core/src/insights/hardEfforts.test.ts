import { expect, test } from 'vitest';
import { classifyEffort, findBestDayOffsets } from './hardEfforts';

test.each([
  [{ powerW: 190 }, 'maximal'],
  [{ powerW: 180 }, 'hard'],
  [{ powerW: 179 }, 'easy'],
  [{ powerW: 170, hrZone5Sec: 600 }, 'maximal'],
  [{ powerW: 170, rpe: 8 }, 'maximal'],
  [{ powerW: 140, rpe: 9 }, 'easy'],
  [{ powerW: 300, ftpW: null }, 'easy'],
  [{ powerW: 140, ftpW: null, rpe: 9 }, 'maximal'],
])('classifyEffort at ftpW 200 with %j is %s', (evidence, expected) => {
  expect(classifyEffort({ ftpW: 200, rpe: null, hrZone5Sec: 0, ...evidence })).toBe(expected);
});

test('findBestDayOffsets ranks only days with three rides', () => {
  const rankDays = (...pairs) =>
    findBestDayOffsets(
      pairs.map(([mean, sampleCount], dayOffset) => ({ dayOffset, mean, sampleCount })),
    );
  expect(rankDays([120, 2], [97, 3], [102, 4], [101.5, 3])).toEqual([2, 3]);
  expect(rankDays([100, 3], [100.5, 3])).toEqual([]);
  expect(rankDays([120, 2], [97, 3])).toBeNull();
});
