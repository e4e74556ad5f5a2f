import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateGoalProgress } from './goal';
import { calculateTrendChange, calculateWeeklyRate, calculateWeightTrend } from './trend';

const createDailyTrend = (weights) =>
  calculateWeightTrend(weights.map((meanKg, epochDay) => ({ epochDay, meanKg })));

test("calculateWeightTrend reproduces the example of The Hacker's Diet", () => {
  const trend = createDailyTrend([173.6, 172.5, 171.5, 172, 171.5]);
  expect(trend.map(({ trendKg }) => trendKg.toFixed(1))).toEqual([
    '173.6',
    '173.5',
    '173.3',
    '173.2',
    '173.0',
  ]);
});

test('calculateWeightTrend gives 90.2 for 90, 90 and 92 kg in any order', () => {
  const days = [90, 90, 92].map((meanKg, epochDay) => ({ epochDay, meanKg }));
  fc.assert(
    fc.property(fc.shuffledSubarray(days, { minLength: 3 }), (shuffledDays) => {
      expect(calculateWeightTrend(shuffledDays).at(-1).trendKg).toBeCloseTo(90.2, 9);
    }),
  );
});

test('calculateWeightTrend weights a value after a 7-day gap by 1 − 0.9^7', () => {
  const trend = calculateWeightTrend([
    { epochDay: 0, meanKg: 90 },
    { epochDay: 7, meanKg: 80 },
  ]);
  expect(trend[1].trendKg).toBeCloseTo(84.783, 3);
});

test('calculateWeeklyRate recovers a steady loss, and is null for short or stale data', () => {
  const trend = createDailyTrend(Array.from({ length: 100 }, (_, day) => 100 - 0.1 * day));
  expect(calculateWeeklyRate(trend, 99)).toMatchObject({
    kgPerWeek: expect.closeTo(-0.7, 2),
    sampleCount: 28,
  });
  expect(calculateWeeklyRate(trend, 6)).toBeNull();
  expect(calculateWeeklyRate(trend, 114)).toBeNull();
});

test('calculateTrendChange ignores a stale starting point and needs two points', () => {
  const trend = [
    [0, 99],
    [50, 90],
    [64, 88],
  ].map(([epochDay, trendKg]) => ({ epochDay, trendKg }));
  expect(calculateTrendChange(trend, 40, 70)).toEqual({
    startKg: 90,
    endKg: 88,
    changeKg: -2,
    kgPerWeek: -1,
  });
  expect(calculateTrendChange(trend, 40, 60)).toBeNull();
});

test.each([
  [80, 85, -0.5, { fraction: 0.5, remainingKg: 5, projectedDate: '2026-03-12' }],
  [80, 85, 0.5, { fraction: 0.5, remainingKg: 5, projectedDate: null }],
  [80, 85, -0.01, { fraction: 0.5, remainingKg: 5, projectedDate: null }],
  [80, 92, null, { fraction: 0, remainingKg: 12, projectedDate: null }],
  [80, 79, -0.5, { fraction: 1, remainingKg: 0, projectedDate: null }],
  [94, 93, 0.5, { fraction: 0.75, remainingKg: 1, projectedDate: '2026-01-15' }],
])(
  'calculateGoalProgress from 90 to %d kg at %d kg and %s kg a week',
  (targetKg, trendKg, kgPerWeek, expected) => {
    expect(
      calculateGoalProgress({ startKg: 90, targetKg }, trendKg, kgPerWeek, '2026-01-01'),
    ).toEqual(expected);
  },
);
