import { expect, test } from 'vitest';
import { getDirection, indexRollingBest } from './indexedSeries';

const createSamples = (...pairs) => pairs.map(([epochDay, value]) => ({ epochDay, value }));

test('indexRollingBest compares the best of the last 28 days with the best before the start', () => {
  const series = indexRollingBest(
    [createSamples([-40, 300], [-5, 250], [-2, 240], [50, 225], [57, 220])],
    0,
    60,
  );
  expect(series).toMatchObject({
    status: 'ready',
    values: { baseline: 250, current: 225 },
    sampleCount: 4,
  });
  expect(series.points).toEqual([
    [0, 100],
    [56, null],
    [57, 90],
  ]);
  expect(getDirection(series, 'performance')).toBe('down');
});

test.each([
  ['empty', 'no effort', []],
  [
    'stale',
    'no effort in 28 days',
    [
      [0, 250],
      [30, 230],
    ],
  ],
  [
    'unconfirmed',
    'a single lower effort',
    [
      [0, 250],
      [55, 200],
    ],
  ],
  [
    'waiting',
    'a baseline inside the current window',
    [
      [40, 250],
      [58, 240],
    ],
  ],
])('indexRollingBest is %s with %s, and gives no change', (status, _, pairs) => {
  expect(indexRollingBest([createSamples(...pairs)], 0, 60)).toMatchObject({
    status,
    changeFraction: null,
  });
});

test('indexRollingBest averages the ratios of the exercises that have a baseline', () => {
  const components = [
    createSamples([0, 100], [50, 110]),
    createSamples([0, 20], [50, 26]),
    createSamples([55, 200]),
  ];
  expect(indexRollingBest(components, 0, 60).changeFraction).toBeCloseTo(0.2);
});
