import { expect, test } from 'vitest';
import { MS_PER_HOUR } from '../time/localDate';
import { calculateLevelCurve, calculateLevelMg, calculateSteadyState } from './level';

const WEEK_MS = 168 * MS_PER_HOUR;

test('calculateLevelMg halves a dose in one half-life and ignores skipped and future doses', () => {
  const doses = [
    { atMs: 0, doseMg: 1, status: 'taken' },
    { atMs: 1, doseMg: 1, status: 'skipped' },
    { atMs: WEEK_MS + 1, doseMg: 1, status: 'taken' },
  ];
  expect(calculateLevelMg(doses, 168, WEEK_MS)).toBe(0.5);
});

test('5 mg weekly with halfLifeH 120 settles between 3.05 and 8.05 mg', () => {
  const doses = Array.from({ length: 20 }, (_, index) => ({
    atMs: index * WEEK_MS,
    doseMg: 5,
    status: 'taken',
  }));
  const levels = calculateLevelCurve(doses, 120, 15.3 * WEEK_MS, 19.3 * WEEK_MS).map(
    ({ levelMg }) => levelMg,
  );
  const expected = { troughMg: expect.closeTo(3.05, 2), peakMg: expect.closeTo(8.05, 2) };
  expect({ troughMg: Math.min(...levels), peakMg: Math.max(...levels) }).toEqual(expected);
  expect(calculateSteadyState(5, 7, 120)).toEqual(expected);
});
