import { fromEpochDay, toEpochDay } from '@cycling/core/time/localDate';
import { expect, test } from 'vitest';
import { createXScale, createYScale, findNearestPoint } from './scales';

const createSpec = (series, kind = 'number') => ({ series, xAxis: { kind }, yAxis: { unit: '' } });
const createDateSpec = (...dates) =>
  createSpec([{ type: 'line', points: dates.map((date) => [toEpochDay(date), 1]) }], 'date');

test('createXScale puts date ticks on Mondays for a month and on quarter starts for a year', () => {
  expect(createXScale(createDateSpec('2026-06-03', '2026-07-02')).ticks.map(fromEpochDay)).toEqual([
    '2026-06-08',
    '2026-06-15',
    '2026-06-22',
    '2026-06-29',
  ]);
  expect(createXScale(createDateSpec('2026-01-15', '2027-03-15')).ticks.map(fromEpochDay)).toEqual([
    '2026-04-01',
    '2026-07-01',
    '2026-10-01',
    '2027-01-01',
  ]);
});

test('createYScale covers zero and the total of stacked bars', () => {
  const bar = { type: 'bar', stack: 'zones', points: [[0, 70]] };
  expect(createYScale(createSpec([bar, bar]), false)).toMatchObject({ min: 0, max: 150 });
});

test('createYScale has a non-empty range for constant and for missing values', () => {
  for (const y of [80, 0, null]) {
    const { min, max } = createYScale(createSpec([{ type: 'line', points: [[0, y]] }]), false);
    expect(max).toBeGreaterThan(min);
  }
});

test('findNearestPoint returns the closest point, also outside the range', () => {
  const points = [0, 10, 30].map((x) => [x, 1]);
  expect([-5, 6, 19, 21, 99].map((x) => findNearestPoint(points, x)[0])).toEqual([
    0, 10, 10, 30, 30,
  ]);
});
