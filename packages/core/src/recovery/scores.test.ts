import { expect, test } from 'vitest';
import { EMPTY_METRICS } from './dailyMetrics';
import { calculateReadiness, calculateRecovery, calculateStrain, calculateStress } from './scores';
import { suggestEffort } from './suggestion';

const NIGHT = {
  ...EMPTY_METRICS,
  sleepMin: 480,
  hrvMs: 60,
  hrvMethod: 'sdnn',
  hrvSource: 'Watch',
  restingHr: 50,
};
const MONTH = Array(30).fill(NIGHT);

test('baseline HRV and resting HR, 6 h of sleep and TSB −30 give recovery 75 and readiness 65', () => {
  const { score } = calculateRecovery({ ...NIGHT, sleepMin: 360 }, MONTH);
  expect(score).toBeCloseTo(75);
  expect(calculateReadiness(score, -30)).toBeCloseTo(65);
});

test.each([
  [80, -20, 80],
  [80, -70, 60],
  [10, -70, 0],
  [80, null, 80],
  [null, -30, null],
])('calculateReadiness(%s, %s) returns %s', (recovery, tsb, expected) =>
  expect(calculateReadiness(recovery, tsb)).toBe(expected),
);

test('calculateRecovery has no score on night 6 and one on night 7', () => {
  expect(calculateRecovery(NIGHT, MONTH.slice(0, 5))).toMatchObject({ score: null, nightCount: 6 });
  expect(calculateRecovery(NIGHT, MONTH.slice(0, 6)).score).toBeCloseTo(82.5);
});

test.each([{ hrvMethod: 'rmssd' }, { hrvSource: 'Ring' }])(
  '38 ms with %o after 30 nights of 60 ms starts a new baseline',
  (changes) => {
    const { score, components } = calculateRecovery({ ...NIGHT, ...changes, hrvMs: 38 }, MONTH);
    expect(components).toMatchObject([
      { score: null, weight: 0 },
      { weight: 0.5 },
      { weight: 0.5 },
    ]);
    expect(score).toBeCloseTo(87.5);
  },
);

test('calculateRecovery has no score with two inputs missing', () => {
  expect(calculateRecovery({ ...NIGHT, hrvMs: null, sleepMin: null }, MONTH).score).toBeNull();
});

test('a constant baseline uses the minimum deviations, and a varied one its own', () => {
  const day = { ...NIGHT, hrvMs: 60 * Math.exp(-0.1), restingHr: 54 };
  const getScores = (previousDays) =>
    calculateRecovery(day, previousDays).components.map(({ score }) => score);
  expect(getScores(MONTH)).toEqual([expect.closeTo(50), 25, 100]);
  const variedDays = [46, 46, 46, 50, 54, 54, 54].map((restingHr) => ({ ...NIGHT, restingHr }));
  expect(getScores(variedDays)[1]).toBeCloseTo(50);
});

test('calculateStrain adds 2 per working set to the ride load', () => {
  expect(calculateStrain(0, 0)).toBe(0);
  expect(calculateStrain(70, 15)).toBeCloseTo(63.21);
});

test('calculateStress is a percentile, and null with under 7 previous days', () => {
  const days = [60, 62, 64, 66, 68, 70, 72, 74].map((awakeHr) => ({ ...EMPTY_METRICS, awakeHr }));
  const today = { ...EMPTY_METRICS, awakeHr: 71 };
  expect(calculateStress(today, days)).toBe(75);
  expect(calculateStress(today, Array(7).fill(today))).toBe(50);
  expect(calculateStress(today, [...days.slice(2), EMPTY_METRICS])).toBeNull();
  expect(calculateStress(EMPTY_METRICS, days)).toBeNull();
});

test.each([
  [null, 0, 0, 'hard', 'form'],
  [null, -15, 0, 'moderate', 'form'],
  [null, -25, 0, 'easy', 'form'],
  [null, -31, 0, 'rest', 'form'],
  [77.5, -15, 0, 'hard', 'readiness'],
  [70, null, 0, 'moderate', 'readiness'],
  [50, 10, 0, 'easy', 'readiness'],
  [40, 10, 0, 'rest', 'readiness'],
  [80, -35, 0, 'easy', 'form'],
  [90, 10, 30, 'hard', 'readiness'],
  [90, 10, 45, 'rest', 'completed'],
])(
  'suggestEffort with readiness %s, tsb %s and todayLoad %s returns %s by %s',
  (readiness, tsb, todayLoad, effort, cause) => {
    expect(suggestEffort({ readiness, tsb, ctl: 60, todayLoad })).toEqual({ effort, cause });
  },
);
